import { dateAt, type Attention, type SchoolZone, type StudentHome } from '@pondok/core';
import { sql } from 'kysely';
import { IS_OWED } from './bills';
import { prepared } from './prepared';
import type { Db } from './store';
import { countWaitingTransfers } from './transfers';

const TOTAL_OUTSTANDING = sql<number>`coalesce(sum(outstanding), 0)`;

const selectDue = prepared((db: Db, args: { studentId: string }) =>
  db
    .selectFrom('bills')
    .select((row) => [row.fn.countAll<number>().as('count'), TOTAL_OUTSTANDING.as('totalDue')])
    .select(sql<number>`count(*) filter (where "pendingAmount" > 0)`.as('waiting'))
    .where('studentId', '=', args.studentId)
    .where(IS_OWED),
);

export async function billsDueFrom(
  db: Db,
  studentId: string,
): Promise<Pick<StudentHome, 'bills' | 'billsWaiting'>> {
  const { waiting, ...bills } = (await selectDue(db, { studentId }))[0]!;
  return { bills, billsWaiting: waiting };
}

export async function billsAttention(
  db: Db,
  zone: SchoolZone,
  now: string,
): Promise<Attention['bills']> {
  const arrears = await db
    .selectFrom('bills')
    .select((row) => [
      row.fn.count<number>('studentId').distinct().as('studentsInArrears'),
      TOTAL_OUTSTANDING.as('arrears'),
    ])
    .where(IS_OWED)
    .where('dueDate', '<', dateAt(zone, now))
    .executeTakeFirstOrThrow();
  return { proofsWaiting: await countWaitingTransfers(db), ...arrears };
}
