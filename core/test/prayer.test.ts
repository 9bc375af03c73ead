import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  CALC_METHODS,
  nextPrayer,
  PRAYERS,
  prayerTimesOn,
  upcomingPrayers,
  wallClockAt,
} from '../src';

const wib = { calcMethod: 'kemenag', highland: false, utcOffsetMinutes: 420 };
const jakarta = { ...wib, latitude: -6.1702, longitude: 106.831 };
const bandung = { ...wib, latitude: -6.9217, longitude: 107.606, highland: true };
const ambon = { ...wib, latitude: -3.6967, longitude: 128.1773, utcOffsetMinutes: 540 };

function clocksOn(school, date) {
  const times = Object.values(prayerTimesOn(school, date));
  return times.map((at) => wallClockAt(school, at.toISOString()).replace(`${date}T`, '')).join(' ');
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Jakarta', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in %s', (zone) => {
  test.each([
    ['Jakarta', jakarta, '2024-03-12', '04:43 12:06 15:11 18:10 19:19'],
    ['Bandung', bandung, '2024-06-21', '04:39 11:55 15:15 17:51 19:01'],
    ['Ambon', ambon, '2024-12-31', '04:58 12:34 16:00 18:44 19:58'],
  ])('a phone shows Kemenag’s published times for %s', (_, school, date, published) => {
    vi.stubEnv('TZ', zone);
    expect(clocksOn(school, date)).toBe(published);
  });
});

test('leaving highland off makes only Maghrib early', () => {
  expect(clocksOn({ ...bandung, highland: false }, '2024-06-21')).toBe(
    '04:39 11:55 15:15 17:46 19:01',
  );
});

test('an offset moves its own prayer', () => {
  const school = { ...jakarta, prayerOffsets: { fajr: -3, isha: 10 } };
  expect(clocksOn(school, '2024-03-12')).toBe('04:40 12:06 15:11 18:10 19:29');
});

test.each(CALC_METHODS)('%s gives five prayers in order', (calcMethod) => {
  const times = Object.values(prayerTimesOn({ ...jakarta, calcMethod }, '2024-03-12')).map(Number);
  expect(new Set(times).size).toBe(5);
  expect(times).toEqual(times.toSorted((earlier, later) => earlier - later));
});

test.each([
  ['2024-03-12T00:30+07:00', 'fajr', '2024-03-12T04:43'],
  ['2024-03-12T04:43+07:00', 'dhuhr', '2024-03-12T12:06'],
  ['2024-03-12T19:18+07:00', 'isha', '2024-03-12T19:19'],
  ['2024-03-11T19:30+07:00', 'fajr', '2024-03-12T04:43'],
])('at %s the next prayer is %s', (now, prayer, clock) => {
  expect(nextPrayer(jakarta, now)).toEqual({ prayer, at: new Date(`${clock}+07:00`) });
});

test('a week ahead holds each prayer seven times, also when counted from after Isha', () => {
  const week = upcomingPrayers(jakarta, '2024-03-12T23:00+07:00', 35);
  expect(week.map(({ prayer }) => prayer)).toEqual(Array(7).fill(PRAYERS).flat());
});

test('a school without a location has no times', () => {
  const nowhere = { ...wib, latitude: null, longitude: null };
  expect(prayerTimesOn(nowhere, '2024-03-12')).toBeNull();
  expect(nextPrayer(nowhere, '2024-03-12T00:00Z')).toBeNull();
});

test('every place on earth has five valid times, in both solstices', () => {
  for (const date of ['2024-06-21', '2024-12-21']) {
    for (let latitude = -90; latitude <= 90; latitude += 1) {
      const times = prayerTimesOn({ ...jakarta, latitude }, date);
      expect(Object.values(times).map(Number), `${latitude}° on ${date}`).not.toContain(NaN);
    }
  }
});
