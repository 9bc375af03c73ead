import { DAY_MS, dateAt, instantOf, MINUTE_MS, shiftDate, type SchoolZone } from '../time';
import { isAwayOn, type PermitState, type PermitType } from './states';

export interface PermitTimes extends PermitState {
  expectedReturnAt: string;
  returnedAt: string | null;
}

/** The queue shows this many days of a student's record beside a request. */
export const RECENT_PERMIT_DAYS = 90;
const GATE_CLOSES = '17:00';

/** Minutes past the latest deadline, a part counting as one: at the return, or now while still out. */
export function minutesLateAt(permit: PermitTimes, now: string): number {
  const end = permit.returnedAt ?? (isAwayOn(permit, now) ? now : permit.expectedReturnAt);
  return Math.max(
    0,
    Math.ceil((Date.parse(end) - Date.parse(permit.expectedReturnAt)) / MINUTE_MS),
  );
}

export function permitWasLate({ status, expectedReturnAt, returnedAt }: PermitTimes): boolean {
  return status === 'late' || (returnedAt !== null && returnedAt > expectedReturnAt);
}

export function returnTimeProblem(
  permit: Pick<PermitState, 'startAt'>,
  returnedAt: string,
  now: string,
): 'in_future' | 'returned_before_start' | undefined {
  if (returnedAt > now) return 'in_future';
  return returnedAt < permit.startAt ? 'returned_before_start' : undefined;
}

export function extensionProblem(
  permit: Pick<PermitTimes, 'expectedReturnAt'>,
  deadline: string,
): 'extension_not_later' | undefined {
  return deadline > permit.expectedReturnAt ? undefined : 'extension_not_later';
}

export type PermitTally = Record<PermitType | 'daysAway' | 'timesLate', number>;

/** Counts the permits that a student really left on. Days are the time away, to a tenth. */
export function tallyPermits(
  permits: readonly (PermitTimes & { type: PermitType })[],
  now: string,
): PermitTally {
  const tally = { leave: 0, home: 0, sick: 0, timesLate: 0 };
  let awayMs = 0;
  for (const permit of permits) {
    if (permit.status !== 'returned' && !isAwayOn(permit, now)) continue;
    tally[permit.type] += 1;
    tally.timesLate += Number(permitWasLate(permit));
    awayMs += Date.parse(permit.returnedAt ?? now) - Date.parse(permit.startAt);
  }
  return { ...tally, daysAway: Math.round((awayMs / DAY_MS) * 10) / 10 };
}

export type AwayGroup = 'late' | 'dueToday' | 'dueLater';

export function awayGroupOf(zone: SchoolZone, permit: PermitTimes, now: string): AwayGroup {
  if (permit.status === 'late' || permit.expectedReturnAt < now) return 'late';
  return dateAt(zone, permit.expectedReturnAt) === dateAt(zone, now) ? 'dueToday' : 'dueLater';
}

/** The usual deadlines after an instant: the gate's closing that day and on days to come. */
export function usualDeadlines(zone: SchoolZone, after: string): string[] {
  return [0, 1, 3]
    .map((days) => instantOf(zone, shiftDate(dateAt(zone, after), days), GATE_CLOSES))
    .filter((deadline) => deadline > after);
}
