import {
  CalculationMethod,
  CalculationParameters,
  Coordinates,
  PolarCircleResolution,
  PrayerTimes,
  Rounding,
} from 'adhan';
import { PRAYERS, type Prayer, type School } from '../school';
import { dateAt, shiftDate, type SchoolZone } from '../time';

export type PrayerPlace = Pick<School, 'latitude' | 'longitude' | 'calcMethod'> &
  Partial<Pick<School, 'highland' | 'prayerOffsets' | 'timezone'>>;

export type DayOfPrayers = Record<Prayer, Date>;

export interface PrayerMoment {
  prayer: Prayer;
  at: Date;
}

/** The two angles and two minutes are Kemenag's criteria; the rest is fitted to its tables. */
function kemenagParameters(highland: boolean): CalculationParameters {
  const parameters = new CalculationParameters('Other', 20, 18, 0, highland ? 2 : 1);
  parameters.methodAdjustments = { fajr: 2, sunrise: 0, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 };
  parameters.rounding = Rounding.Up;
  return parameters;
}

function parametersFor({
  calcMethod,
  highland = false,
  prayerOffsets,
}: PrayerPlace): CalculationParameters {
  const parameters =
    calcMethod === 'kemenag' ? kemenagParameters(highland) : CalculationMethod[calcMethod]();
  parameters.adjustments = { ...parameters.adjustments, ...prayerOffsets };
  parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
  return parameters;
}

/** The five prayers of a `YYYY-MM-DD` date at the school, or null while it has no location. */
export function prayerTimesOn(school: PrayerPlace, date: string): DayOfPrayers | null {
  if (school.latitude === null || school.longitude === null) return null;
  // adhan reads the day in the device's zone, so it gets the device's own noon of that date.
  const { fajr, dhuhr, asr, maghrib, isha } = new PrayerTimes(
    new Coordinates(school.latitude, school.longitude),
    new Date(`${date}T12:00:00`),
    parametersFor(school),
  );
  return { fajr, dhuhr, asr, maghrib, isha };
}

/** The next `count` prayers after an instant, soonest first. */
export function upcomingPrayers(
  school: PrayerPlace & SchoolZone,
  now: string,
  count: number,
): PrayerMoment[] {
  const today = dateAt(school, now);
  // From yesterday, whose Isha can fall after midnight, to the day that completes the count.
  const dates = Array.from({ length: Math.ceil(count / PRAYERS.length) + 2 }, (_, index) =>
    shiftDate(today, index - 1),
  );
  return dates
    .flatMap((date) => {
      const times = prayerTimesOn(school, date);
      return times ? PRAYERS.map((prayer) => ({ prayer, at: times[prayer] })) : [];
    })
    .filter(({ at }) => at > new Date(now))
    .slice(0, count);
}

export function nextPrayer(school: PrayerPlace & SchoolZone, now: string): PrayerMoment | null {
  return upcomingPrayers(school, now, 1)[0] ?? null;
}
