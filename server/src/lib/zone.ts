const offsets = new Map<string, number>();

function offsetIn(timeZone: string, month: number): number {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const label = format.format(Date.UTC(new Date().getUTCFullYear(), month));
  const [, sign, hours, minutes] = /GMT([+-])(\d\d):(\d\d)/.exec(label) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : 0;
}

/** Dates are worked out from one offset, which is only right where the clocks never change. */
export function isSteadyZone(timeZone: string): boolean {
  try {
    return offsetIn(timeZone, 0) === offsetIn(timeZone, 6);
  } catch {
    return false;
  }
}

export function utcOffsetOf(timeZone: string): number {
  if (!offsets.has(timeZone)) offsets.set(timeZone, offsetIn(timeZone, 0));
  return offsets.get(timeZone)!;
}
