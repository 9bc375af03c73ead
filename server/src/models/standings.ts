import {
  currentJuzOf,
  lastRecitedAtOf,
  sizeOf,
  standingFrom,
  type ProgressBasis,
  type Standing,
} from '@pondok/core';
import { prepared } from './prepared';
import type { Db, Tx } from './store';
import type { StudentRow } from './tables/foundation';

type StandingColumns = Pick<
  StudentRow,
  'standing' | 'standingBasis' | 'currentJuz' | 'ayahsMemorised' | 'lastRecitedAt'
>;

export function basisKey({ juzTable, utcOffsetMinutes }: ProgressBasis): string {
  return `${juzTable} ${utcOffsetMinutes}`;
}

export function standingOf(row: Pick<StudentRow, 'standing'>): Standing {
  return JSON.parse(row.standing);
}

export function standingColumns(
  basis: ProgressBasis,
  standing: Standing,
  startingJuz: number,
): StandingColumns {
  return {
    standing: JSON.stringify(standing),
    standingBasis: basisKey(basis),
    currentJuz: currentJuzOf(basis.juzTable, standing.bookmark, startingJuz),
    ayahsMemorised: sizeOf(standing.bookmark.memorised),
    lastRecitedAt: lastRecitedAtOf(standing.bookmark),
  };
}

const updateStanding = prepared(
  (db: Db, args: StandingColumns & Pick<StudentRow, 'id' | 'startingJuz'>) =>
    db
      .updateTable('students')
      .set((row) => ({
        standing: args.standing,
        standingBasis: args.standingBasis,
        startingJuz: args.startingJuz,
        currentJuz: args.currentJuz,
        ayahsMemorised: args.ayahsMemorised,
        lastRecitedAt: args.lastRecitedAt,
        revision: row('revision', '+', 1),
      }))
      .where('id', '=', args.id),
);

export async function saveStanding(
  tx: Tx,
  basis: ProgressBasis,
  { id, startingJuz }: Pick<StudentRow, 'id' | 'startingJuz'>,
  standing: Standing,
): Promise<void> {
  await updateStanding(tx, { id, startingJuz, ...standingColumns(basis, standing, startingJuz) });
}

const selectRecitations = prepared((db: Db, args: { studentId: string }) =>
  db
    .selectFrom('deposits')
    .select(['id', 'type', 'surah', 'ayahStart', 'endSurah', 'ayahEnd', 'grade', 'recordedAt'])
    .where('studentId', '=', args.studentId)
    .where('voidedAt', 'is', null),
);

const selectBroughtIn = prepared((db: Db, args: { studentId: string }) =>
  db
    .selectFrom('broughtInJuz')
    .select(['juz', 'recordedAt'])
    .where('studentId', '=', args.studentId)
    .where('voidedAt', 'is', null)
    .orderBy('juz'),
);

export async function replayHistory(
  db: Db,
  basis: ProgressBasis,
  studentId: string,
): Promise<Standing> {
  const broughtIn = await selectBroughtIn(db, { studentId });
  return standingFrom(basis, broughtIn, await selectRecitations(db, { studentId }));
}
