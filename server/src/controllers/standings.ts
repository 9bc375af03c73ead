import {
  foldRecitation,
  followsOn,
  JUZ_NUMBERS,
  juzAt,
  openingOf,
  type ProgressBasis,
  type Recitation,
  type Standing,
} from '@pondok/core';
import type { Services } from '../lib/call';
import { mapInSlices } from '../lib/chunks';
import { notify, retract, type Notice } from '../models/notifications';
import { readSchool } from '../models/school';
import { basisKey, replayHistory, saveStanding, standingOf } from '../models/standings';
import type { Tx } from '../models/store';
import { lockStudent, type LockedStudent } from '../models/students';

function juzNotice(studentId: string, juz: number): Notice & { studentId: string } {
  return { kind: 'juz_completed', studentId, subjectId: studentId, detail: { juz } };
}

function completeOnlyIn(standing: Standing, other: Standing): number[] {
  return JUZ_NUMBERS.filter((juz) => standing.completedAt[juz] && !other.completedAt[juz]);
}

/** Gives a student's deposits the juz numbers of the school's present table. */
async function renumberDeposits(tx: Tx, basis: ProgressBasis, studentId: string): Promise<void> {
  const deposits = await tx
    .selectFrom('deposits')
    .select(['id', 'juz', 'surah', 'ayahStart', 'ayahEnd'])
    .where('studentId', '=', studentId)
    .execute();
  for (const deposit of deposits) {
    const juz = juzAt(basis.juzTable, openingOf(deposit));
    if (juz === deposit.juz) continue;
    await tx.updateTable('deposits').set({ juz }).where('id', '=', deposit.id).execute();
  }
}

/**
 * Brings a locked student's progress up to date with their records. `added` is a new deposit where
 * that is the only change; `announceAt` asks for newly completed juz to be announced.
 */
export async function settleStanding(
  tx: Tx,
  basis: ProgressBasis,
  student: LockedStudent,
  { added, announceAt }: { added?: Recitation; announceAt?: string } = {},
): Promise<void> {
  const before = standingOf(student);
  const isStale = student.standingBasis !== basisKey(basis);
  if (isStale) await renumberDeposits(tx, basis, student.id);
  const after =
    added && !isStale && followsOn(before, added)
      ? foldRecitation(basis, before, added)
      : await replayHistory(tx, basis, student.id);
  await saveStanding(tx, basis, student, after);
  if (after.completedAt === before.completedAt) return;
  for (const juz of completeOnlyIn(before, after)) await retract(tx, juzNotice(student.id, juz));
  if (!announceAt) return;
  const notices = completeOnlyIn(after, before).map((juz) => juzNotice(student.id, juz));
  await notify(tx, notices, { to: ['admin', 'family'], now: announceAt });
}

/** After a change of juz table or time zone. Each student commits alone, so it resumes after a crash. */
export async function refreshStaleStandings({ store }: Pick<Services, 'store'>): Promise<void> {
  const school = await readSchool(store.db);
  const stale = await store.db
    .selectFrom('students')
    .select('id')
    .where('standingBasis', '!=', basisKey(school))
    .execute();
  await mapInSlices(stale, 8, (students) =>
    Promise.all(
      students.map(({ id }) =>
        store.write(async (tx) =>
          settleStanding(tx, await readSchool(tx), await lockStudent(tx, id)),
        ),
      ),
    ),
  );
}
