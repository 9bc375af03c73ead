import { RECENT_DEPOSITS, type Deposit } from '@pondok/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { found } from '../lib/refusal';
import { prepared } from './prepared';
import type { Db } from './store';
import type { Tables } from './tables';
import type { DepositRow } from './tables/foundation';
import { nameOfStudent, nameOfUser } from './userNames';

export function selectDeposits(db: Db): SelectQueryBuilder<Tables, 'deposits', Deposit> {
  return db
    .selectFrom('deposits')
    .selectAll()
    .select([
      nameOfStudent('deposits.studentId').$notNull().as('studentName'),
      nameOfUser('deposits.recordedBy').$notNull().as('recordedByName'),
      nameOfUser('deposits.voidedBy').as('voidedByName'),
    ]);
}

const selectOne = prepared((db: Db, args: { id: string }) =>
  selectDeposits(db).where('id', '=', args.id),
);

export async function readDeposit(db: Db, id: string): Promise<Deposit> {
  return found((await selectOne(db, { id }))[0]);
}

export const readRecentDeposits = prepared((db: Db, args: { studentId: string }) =>
  selectDeposits(db)
    .where('studentId', '=', args.studentId)
    .orderBy('recordedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(RECENT_DEPOSITS)),
);

export type NewDepositRow = Omit<DepositRow, 'voidedAt' | 'voidedBy' | 'voidReason'>;

export const insertDeposit = prepared((db: Db, row: NewDepositRow) =>
  db.insertInto('deposits').values({
    id: row.id,
    studentId: row.studentId,
    type: row.type,
    juz: row.juz,
    surah: row.surah,
    ayahStart: row.ayahStart,
    endSurah: row.endSurah,
    ayahEnd: row.ayahEnd,
    grade: row.grade,
    note: row.note,
    recordedBy: row.recordedBy,
    recordedAt: row.recordedAt,
    replacesId: row.replacesId,
  }),
);
