/** Days and months are the school's. A phone cannot be relied on for zone rules, so it gets the offset. */
export interface SchoolZone {
  utcOffsetMinutes: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Indonesia's three zones, with the label people write after a time. */
export const ZONE_LABELS: Record<string, string> = {
  'Asia/Jakarta': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

export function shiftInstant(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** The school's wall clock at an instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClockAt(zone: SchoolZone, instant: string): string {
  return shiftInstant(instant, zone.utcOffsetMinutes * MINUTE_MS).slice(0, 16);
}

export function dateAt(zone: SchoolZone, instant: string): string {
  return wallClockAt(zone, instant).slice(0, 10);
}

export function monthAt(zone: SchoolZone, instant: string): string {
  return wallClockAt(zone, instant).slice(0, 7);
}

export function instantOf(zone: SchoolZone, date: string, time = '00:00'): string {
  return shiftInstant(`${date}T${time}:00Z`, -zone.utcOffsetMinutes * MINUTE_MS);
}

export function shiftDate(date: string, days: number): string {
  return shiftInstant(date, days * DAY_MS).slice(0, 10);
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export function daysBetween(earlier: string, later: string): number {
  return Math.round((Date.parse(later) - Date.parse(earlier)) / DAY_MS);
}

/** The date of the Monday that begins an instant's week. */
export function mondayAt(zone: SchoolZone, instant: string): string {
  const day = new Date(Date.parse(instant) + zone.utcOffsetMinutes * MINUTE_MS);
  return new Date(day.getTime() - ((day.getUTCDay() + 6) % 7) * DAY_MS).toISOString().slice(0, 10);
}

export function mondayOf(date: string): string {
  return mondayAt({ utcOffsetMinutes: 0 }, date);
}

/** The first instant after a date: the exclusive end of a `to` filter. */
export function instantAfter(zone: SchoolZone, date: string): string {
  return instantOf(zone, shiftDate(date, 1));
}

export function monthBounds(zone: SchoolZone, month: string): { start: string; end: string } {
  return {
    start: instantOf(zone, `${month}-01`),
    end: instantOf(zone, `${shiftMonth(month, 1)}-01`),
  };
}
