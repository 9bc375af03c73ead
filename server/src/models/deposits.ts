import {
  DEPOSIT_TYPES,
  JUZ_NUMBERS,
  RECENT_DEPOSITS,
  type Deposit,
  type DepositType,
} from '@pondok/core';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { found } from '../lib/refusal';
import { matching } from './filters';
import { prepared } from './prepared';
import type { Db } from './store';
import type { Tables } from './tables';
import type { DepositRow } from './tables/foundation';
import { nameOfStudent, nameOfUser } from './userNames';

export function selectDeposits(db: Db): SelectQueryBuilder<Tables, 'deposits', Deposit> {
  return db
    .selectFrom('deposits')
    .select([
      'id',
      'studentId',
      'type',
      'juz',
      'surah',
      'ayahStart',
      'endSurah',
      'ayahEnd',
      'grade',
    ])
    .select(['recordedBy', 'recordedAt', 'replacesId', 'voidedAt', 'voidedBy'])
    .select([
      // The student's index answers both conditions, so only a deposit with text costs a visit to its row.
      sql<string>`case when length(note) > 0 then note else '' end`.as('note'),
      sql<string | null>`case when "voidedAt" is not null then "voidReason" end`.as('voidReason'),
      nameOfStudent('deposits.studentId').$notNull().as('studentName'),
      nameOfUser('deposits.recordedBy').$notNull().as('recordedByName'),
      nameOfUser('deposits.voidedBy').as('voidedByName'),
    ]);
}

/** Where this filter `leads`, both columns are spelled out, so that one index serves either or both. */
export function ofKind(
  { juz, type }: { juz?: number | undefined; type?: DepositType | undefined },
  leads: boolean,
): Expression<SqlBool> {
  if (!leads || (!juz && !type)) return matching([sql`juz + 0`, '=', juz], ['type', '=', type]);
  const juzNumbers = sql.join(juz ? [juz] : JUZ_NUMBERS);
  return sql`juz in (${juzNumbers}) and type in (${sql.join(type ? [type] : DEPOSIT_TYPES)})`;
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
