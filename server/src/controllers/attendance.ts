import {
  instantAfter,
  instantOf,
  startingMarkFor,
  type api,
  type AttendanceMark,
  type DiniyahSession,
  type ReplyOf,
  type Roll,
} from '@pondok/core';
import type { SelectQueryBuilder } from 'kysely';
import { Repeated, type Actor, type Answer, type Call } from '../lib/call';
import { chunksOf } from '../lib/chunks';
import { newId } from '../lib/ids';
import { found } from '../lib/refusal';
import { spellClass } from '../models/classNames';
import {
  lastForEachStudent,
  requireAmong,
  selectActiveClass,
  selectClassmates,
} from '../models/diniyah';
import { matching, visibleTo } from '../models/filters';
import { readPage } from '../models/paging';
import { awayDuring } from '../models/permitFigures';
import { isRepeat } from '../models/repeats';
import type { Db } from '../models/store';
import type { Tables } from '../models/tables';

const ROWS_PER_INSERT = 500;

function selectSession(
  db: Db,
  id: string,
): SelectQueryBuilder<Tables, 'diniyahSessions', DiniyahSession> {
  return db.selectFrom('diniyahSessions').selectAll().where('id', '=', id);
}

/** Until attendance is taken, the roll is the class as it stands; from then on it is fixed. */
async function readRoll(
  db: Db,
  session: DiniyahSession,
): Promise<Omit<Roll['items'][number], 'startingMark'>[]> {
  if (!session.takenAt) {
    const students = await selectActiveClass(db, session.classGroup).execute();
    return students.map((student) => ({ ...student, mark: null }));
  }
  return selectClassmates(db)
    .innerJoin('attendance', 'attendance.studentId', 'students.id')
    .select('mark')
    .where('sessionId', '=', session.id)
    .execute();
}

async function readMarks(
  db: Db,
  actor: Actor,
  sessionId: string,
): Promise<ReplyOf<typeof api.getAttendance>> {
  const items = await db
    .selectFrom('attendance')
    .select(['sessionId', 'studentId', 'mark'])
    .where('sessionId', '=', sessionId)
    .where('mark', 'is not', null)
    .where(visibleTo(actor, 'studentId'))
    .orderBy('studentId')
    .$narrowType<{ mark: AttendanceMark }>()
    .execute();
  return { items, nextCursor: null };
}

export function listSessions({
  store: { db },
  actor,
  query,
}: Call<typeof api.listSessions>): Answer<typeof api.listSessions> {
  const ownClasses = db.selectFrom('students').select('classGroup').where(visibleTo(actor, 'id'));
  const sessions = db
    .selectFrom('diniyahSessions')
    .selectAll()
    .$if(actor.role === 'student', (all) => all.where('classGroup', 'in', ownClasses))
    .where(
      matching(
        ['classGroup', '=', query.classGroup],
        ['date', '>=', query.from],
        ['date', '<=', query.to],
      ),
    );
  return readPage(sessions, { by: ['date', 'id'], direction: 'desc' }, query);
}

export function addSession({
  store,
  actor,
  body,
  now,
}: Call<typeof api.addSession>): Answer<typeof api.addSession> {
  const id = body.id ?? newId();
  return store.write(async (tx) => {
    const classGroup = await spellClass(tx, body.classGroup);
    const inserted = await tx
      .insertInto('diniyahSessions')
      .values({ ...body, classGroup, id, createdBy: actor.id, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (inserted) return inserted;
    await isRepeat(tx, 'diniyahSessions', 'createdBy', id, actor.id);
    return new Repeated(await selectSession(tx, id).executeTakeFirstOrThrow());
  });
}

export async function getRoll({
  store: { db },
  school,
  params,
  now,
}: Call<typeof api.getRoll>): Answer<typeof api.getRoll> {
  const session = found(await selectSession(db, params.id).executeTakeFirst());
  const roll = await readRoll(db, session);
  const day = { from: instantOf(school, session.date), to: instantAfter(school, session.date) };
  // A session has no hour. Today's is being taken now, so a student already back is not away.
  const span = day.from <= now && now < day.to ? { from: now, to: now } : day;
  const studentIds = roll.map(({ studentId }) => studentId);
  const away = await awayDuring(db, studentIds, span);
  return {
    session,
    items: roll.map((entry) => ({
      ...entry,
      startingMark: startingMarkFor(away.get(entry.studentId)),
    })),
  };
}

export async function getAttendance({
  store,
  actor,
  params,
}: Call<typeof api.getAttendance>): Answer<typeof api.getAttendance> {
  found(await selectSession(store.db, params.id).executeTakeFirst());
  return readMarks(store.db, actor, params.id);
}

export function markAttendance({
  store,
  actor,
  params,
  body,
  now,
}: Call<typeof api.markAttendance>): Answer<typeof api.markAttendance> {
  return store.write(async (tx) => {
    const session = found(await selectSession(tx, params.id).forNoKeyUpdate().executeTakeFirst());
    const inClass = await selectActiveClass(tx, session.classGroup).execute();
    const onRoll = session.takenAt ? await readRoll(tx, session) : [];
    await requireAmong(tx, [...inClass, ...onRoll], 'marks', body.marks);
    // The first save puts the whole class on the roll, so the session counts for each of them.
    const unmarked = session.takenAt
      ? []
      : inClass.map(({ studentId }) => ({ studentId, mark: null }));
    const stamp = { sessionId: session.id, date: session.date, markedBy: actor.id, markedAt: now };
    const rows = lastForEachStudent([...unmarked, ...body.marks]);
    for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
      await tx
        .insertInto('attendance')
        .values(chunk.map((entry) => ({ ...entry, ...stamp })))
        .onConflict((conflict) =>
          conflict.columns(['sessionId', 'studentId']).doUpdateSet((row) => ({
            mark: row.ref('excluded.mark'),
            markedBy: actor.id,
            markedAt: now,
          })),
        )
        .execute();
    }
    await tx
      .updateTable('diniyahSessions')
      .set({ takenAt: session.takenAt ?? now })
      .where('id', '=', session.id)
      .execute();
    return readMarks(tx, actor, session.id);
  });
}
