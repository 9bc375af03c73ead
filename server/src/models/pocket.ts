import type { PocketTransaction } from '@pondok/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { found } from '../lib/refusal';
import { prepared } from './prepared';
import type { Db } from './store';
import type { Tables } from './tables';
import { nameOfUser } from './userNames';

const selectBalance = prepared((db: Db, args: { studentId: string }) =>
  db
    .selectFrom('pocketTransactions')
    .select(
      sql<number>`coalesce(sum(case direction when 'in' then amount else -amount end), 0)`.as(
        'balance',
      ),
    )
    .where('studentId', '=', args.studentId),
);

export async function balanceOf(db: Db, studentId: string): Promise<number> {
  return (await selectBalance(db, { studentId }))[0]!.balance;
}

export function selectPocketTransactions(
  db: Db,
): SelectQueryBuilder<Tables, 'pocketTransactions' | 'students', PocketTransaction> {
  return db
    .selectFrom('pocketTransactions')
    .innerJoin('students', 'students.id', 'pocketTransactions.studentId')
    .selectAll('pocketTransactions')
    .select((entry) => [
      'students.fullName as studentName',
      nameOfUser('pocketTransactions.createdBy').$notNull().as('createdByName'),
      entry
        .selectFrom('pocketTransactions as opposite')
        .select('opposite.createdAt')
        .whereRef('opposite.reversesId', '=', 'pocketTransactions.id')
        .as('reversedAt'),
    ]);
}

export async function readPocketTransaction(db: Db, id: string): Promise<PocketTransaction> {
  const query = selectPocketTransactions(db).where('pocketTransactions.id', '=', id);
  return found(await query.executeTakeFirst());
}
