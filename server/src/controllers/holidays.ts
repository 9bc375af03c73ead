import { compareClasses, type api, type HolidayOutcome } from '@pondok/core';
import { Repeated, type Answer, type Call } from '../lib/call';
import { groupBy, mapInSlices } from '../lib/chunks';
import { newId } from '../lib/ids';
import { found, Refusal } from '../lib/refusal';
import { matching } from '../models/filters';
import { isRunning } from '../models/permitConditions';
import { insertRequests, lockPermits } from '../models/permitEvents';
import { openPermitsOf } from '../models/permits';
import type { Db, Tx } from '../models/store';
import { advanceAndAnnounce } from './permitNotices';

const STUDENTS_A_WRITE = 100;

type HolidayCall = Call<typeof api.issueHoliday>;

/** By class and name. Ids grow with time, so the board lists a holiday's permits in this order. */
async function studentsLeaving(db: Db, classGroup: string | undefined): Promise<string[]> {
  const students = await db
    .selectFrom('students')
    .select(['id', 'classGroup'])
    .where(matching(['active', '=', true], ['classGroup', '=', classGroup]))
    .orderBy('classGroup')
    .orderBy('searchText')
    .execute();
  if (students.length === 0) throw Refusal.ofField('classGroup', 'holiday_without_students');
  const byClass = groupBy(students, (student) => student.classGroup);
  return [...byClass.keys()]
    .sort(compareClasses)
    .flatMap((name) => byClass.get(name)!.map(({ id }) => id));
}

async function notYetIssued(db: Db, holidayId: string, studentIds: string[]): Promise<string[]> {
  const issued = await db
    .selectFrom('permits')
    .select('studentId')
    .where('holidayId', '=', holidayId)
    .where('studentId', 'in', studentIds)
    .execute();
  const done = new Set(issued.map(({ studentId }) => studentId));
  return studentIds.filter((id) => !done.has(id));
}

async function skippedAmong(db: Db, studentIds: string[]): Promise<HolidayOutcome['skipped']> {
  const open = studentIds.length ? await openPermitsOf(db, studentIds) : [];
  return open
    .sort((left, right) => studentIds.indexOf(left.studentId) - studentIds.indexOf(right.studentId))
    .map(({ id, studentId, studentName, classGroup, status }) => ({
      permitId: id,
      studentId,
      studentName,
      classGroup,
      status,
    }));
}

async function issueTo(
  tx: Tx,
  { actor, body, now }: HolidayCall,
  holidayId: string,
  studentIds: string[],
): Promise<HolidayOutcome> {
  const rows = (await notYetIssued(tx, holidayId, studentIds)).map((studentId) => ({
    id: newId(),
    studentId,
    type: 'home' as const,
    startAt: body.startAt,
    expectedReturnAt: body.expectedReturnAt,
    reason: body.reason,
    collectorName: null,
    collectorPhone: null,
    requestedBy: actor.id,
    requestedAt: now,
    holidayId,
  }));
  const stored = await insertRequests(tx, rows);
  await advanceAndAnnounce(tx, stored, { action: 'approved', at: now, by: actor.id });
  const passedOver = await notYetIssued(tx, holidayId, studentIds);
  return {
    created: studentIds.length - passedOver.length,
    skipped: await skippedAmong(tx, passedOver),
  };
}

async function previewFor(db: Db, studentIds: string[]): Promise<HolidayOutcome> {
  const skipped = await skippedAmong(db, studentIds);
  return { created: studentIds.length - skipped.length, skipped };
}

function permitOfHoliday(db: Db, id: string): Promise<{ requestedBy: string } | undefined> {
  const permits = db.selectFrom('permits').select('requestedBy').where('holidayId', '=', id);
  return permits.limit(1).executeTakeFirst();
}

/** Written in slices. Sending the same id again finishes a run that was cut short. */
export async function issueHoliday(call: HolidayCall): Answer<typeof api.issueHoliday> {
  const { store, actor, body } = call;
  const holidayId = body.id ?? newId();
  const earlier = await permitOfHoliday(store.db, holidayId);
  if (earlier && earlier.requestedBy !== actor.id) throw new Refusal('id_taken');
  const students = await studentsLeaving(store.db, body.classGroup ?? undefined);
  const slices = await mapInSlices(students, STUDENTS_A_WRITE, async (some) => [
    await (body.preview
      ? previewFor(store.db, some)
      : store.write((tx) => issueTo(tx, call, holidayId, some))),
  ]);
  const outcome = {
    created: slices.reduce((sum, { created }) => sum + created, 0),
    skipped: slices.flatMap(({ skipped }) => skipped),
  };
  return body.preview || earlier ? new Repeated(outcome) : outcome;
}

/** For a holiday issued with the wrong dates. Once students are out, each needs its own word. */
export async function cancelHoliday({
  store,
  actor,
  params,
  body,
  now,
}: Call<typeof api.cancelHoliday>): Answer<typeof api.cancelHoliday> {
  found(await permitOfHoliday(store.db, params.id));
  const waiting = await store.db
    .selectFrom('permits')
    .select('id')
    .where('holidayId', '=', params.id)
    .where('startAt', '>', now)
    .execute();
  const happening = { action: 'cancelled', note: body.reason, at: now, by: actor.id } as const;
  const cancelled = await mapInSlices(
    waiting.map(({ id }) => id),
    STUDENTS_A_WRITE,
    (ids) =>
      store.write(async (tx) => {
        const permits = await lockPermits(tx).where('id', 'in', ids).where(isRunning).execute();
        await advanceAndAnnounce(tx, permits, happening);
        return permits;
      }),
  );
  if (cancelled.length === 0) throw new Refusal('permit_state');
  return { cancelled: cancelled.length };
}
