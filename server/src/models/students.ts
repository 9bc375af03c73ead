import {
  DEFAULT_STARTING_JUZ,
  standingFrom,
  studentSearchText,
  type ProgressBasis,
  type Student,
  type StudentFields,
} from '@pondok/core';
import { newId } from '../lib/ids';
import { found, Refusal } from '../lib/refusal';
import { prepared } from './prepared';
import { standingColumns } from './standings';
import type { Db, Tx } from './store';
import type { StudentRow } from './tables/foundation';

export const STUDENT_COLUMNS = [
  'id',
  'nis',
  'fullName',
  'searchText',
  'gender',
  'classGroup',
  'active',
  'currentJuz',
  'startingJuz',
  'ayahsMemorised',
  'lastRecitedAt',
] as const;

type ListedRow = Pick<StudentRow, (typeof STUDENT_COLUMNS)[number]>;

export function toStudent({ searchText: _, ...row }: ListedRow): Student {
  return { ...row, active: row.active === 1 };
}

export async function readStudent(db: Db, id: string): Promise<Student> {
  const query = db.selectFrom('students').select(STUDENT_COLUMNS).where('id', '=', id);
  return toStudent(found(await query.executeTakeFirst()));
}

const selectLocked = prepared((db: Db, args: { id: string }) =>
  db
    .selectFrom('students')
    .select(['id', 'active', 'classGroup', 'startingJuz', 'standing', 'standingBasis'])
    .where('id', '=', args.id)
    .forNoKeyUpdate(),
);
export type LockedStudent = Awaited<ReturnType<typeof selectLocked>>[number];

/**
 * Begins any write whose rule reads a student's other records, so that two at once take turns.
 * An unknown id is 422 where it came in the body's `field`, else 404.
 */
export async function lockStudent(tx: Tx, id: string, field?: string): Promise<LockedStudent> {
  const [student] = await selectLocked(tx, { id });
  if (!student && field) throw Refusal.ofField(field, 'unknown_student');
  return found(student);
}

export function requireActive(student: Pick<StudentRow, 'active'>): void {
  if (!student.active) throw Refusal.ofField('studentId', 'student_inactive');
}

export function newStudentRow(
  basis: ProgressBasis,
  fields: StudentFields & { id?: string | null },
  createdBy: string | null,
  now: string,
): StudentRow {
  const startingJuz = fields.currentJuz ?? DEFAULT_STARTING_JUZ;
  return {
    id: fields.id ?? newId(),
    nis: fields.nis,
    fullName: fields.fullName,
    searchText: studentSearchText(fields.fullName, fields.nis),
    gender: fields.gender,
    classGroup: fields.classGroup,
    active: Number(fields.active ?? true),
    startingJuz,
    ...standingColumns(basis, standingFrom(basis, [], []), startingJuz),
    revision: 1,
    createdBy,
    createdAt: now,
  };
}

/** Writes a student's own details. The row is locked, and the NIS known to be free. */
export async function updateStudent(
  tx: Tx,
  id: string,
  details: Pick<Student, 'nis' | 'fullName' | 'gender' | 'classGroup' | 'active'>,
): Promise<void> {
  const { nis, fullName, gender, classGroup } = details;
  await tx
    .updateTable('students')
    .set((row) => ({
      nis,
      fullName,
      gender,
      classGroup,
      active: Number(details.active),
      searchText: studentSearchText(fullName, nis),
      revision: row('revision', '+', 1),
    }))
    .where('id', '=', id)
    .execute();
}
