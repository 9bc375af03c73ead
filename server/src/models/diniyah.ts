import { tallyAttendance, type AttendanceTally } from '@pondok/core';
import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import { Refusal } from '../lib/refusal';
import { matching } from './filters';
import type { Db } from './store';
import type { Tables } from './tables';

interface Classmate {
  studentId: string;
  nis: string;
  fullName: string;
}

/** Students by name, as a roll or a grade sheet lists them. */
export function selectClassmates(db: Db): SelectQueryBuilder<Tables, 'students', Classmate> {
  return db
    .selectFrom('students')
    .select(['students.id as studentId', 'nis', 'fullName'])
    .orderBy('searchText')
    .orderBy('students.id');
}

export function selectActiveClass(
  db: Db,
  classGroup: string,
): SelectQueryBuilder<Tables, 'students', Classmate> {
  return selectClassmates(db).where('classGroup', '=', classGroup).where('active', '=', 1);
}

/** Refuses the first entry of a body's list whose student is not among those allowed. */
export async function requireAmong(
  db: Db,
  allowed: readonly { studentId: string }[],
  field: string,
  entries: readonly { studentId: string }[],
): Promise<void> {
  const ids = new Set(allowed.map(({ studentId }) => studentId));
  const index = entries.findIndex(({ studentId }) => !ids.has(studentId));
  if (index < 0) return;
  const stranger = selectClassmates(db).where('id', '=', entries[index]!.studentId);
  const problem = (await stranger.executeTakeFirst()) ? 'not_in_class' : 'unknown_student';
  throw Refusal.ofField(`${field}.${index}.studentId`, problem);
}

/** A student named twice in one save gets the later value. */
export function lastForEachStudent<Entry extends { studentId: string }>(entries: Entry[]): Entry[] {
  return [...new Map(entries.map((entry) => [entry.studentId, entry])).values()];
}

export function sessionsIn(month: string | undefined): Expression<SqlBool> {
  return matching(['date', '>=', month && `${month}-01`], ['date', '<=', month && `${month}-31`]);
}

export async function attendanceOf(
  db: Db,
  studentId: string,
  month?: string,
): Promise<AttendanceTally> {
  const counts = await db
    .selectFrom('attendance')
    .select((row) => ['mark', row.fn.countAll<number>().as('times')])
    .where('studentId', '=', studentId)
    .where(sessionsIn(month))
    .groupBy('mark')
    .execute();
  return tallyAttendance(counts);
}
