import {
  billBalance,
  billStatusOn,
  type Bill,
  type BillDetail,
  type BillStatus,
  type BillTerms,
} from '@pondok/core';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../lib/call';
import { newId } from '../lib/ids';
import { found } from '../lib/refusal';
import { visibleTo } from './filters';
import { notify } from './notifications';
import { selectPayments } from './payments';
import type { Db, Tx } from './store';
import type { Tables } from './tables';
import type { BillRow } from './tables/bills';
import { nameOfUser } from './userNames';

type ListedBill = Omit<Bill, 'status' | 'overpaid'>;

export function selectBills(db: Db): SelectQueryBuilder<Tables, 'bills' | 'students', ListedBill> {
  return db
    .selectFrom('bills')
    .innerJoin('students', 'students.id', 'bills.studentId')
    .selectAll('bills')
    .select([
      'students.fullName as studentName',
      'students.classGroup',
      nameOfUser('bills.createdBy').as('createdByName'),
      nameOfUser('bills.voidedBy').as('voidedByName'),
    ]);
}

export function toBill(row: ListedBill, today: string): Bill {
  return { ...row, status: billStatusOn(today, row), overpaid: Math.max(0, row.paid - row.amount) };
}

// Written without parameters, so that both engines match them to the partial indexes.
export const IS_OWED = sql<SqlBool>`outstanding > 0`;
export const IS_SETTLED = sql<SqlBool>`outstanding = 0`;

/** `billStatusOn`, as a filter. A voided bill is stored with nothing outstanding. */
export function hasStatus(status: BillStatus, today: string): Expression<SqlBool> {
  const awaitingPayment = sql`${IS_OWED} and "pendingAmount" = 0`;
  return {
    void: sql<SqlBool>`"voidedAt" is not null`,
    paid: sql<SqlBool>`${IS_SETTLED} and "voidedAt" is null`,
    pending: sql<SqlBool>`"pendingAmount" > 0 and paid < amount`,
    overdue: sql<SqlBool>`${awaitingPayment} and "dueDate" < ${today}`,
    unpaid: sql<SqlBool>`${awaitingPayment} and "dueDate" >= ${today}`,
  }[status];
}

/** A bill moved from another student shows a family nothing of that student. */
export async function readBill(
  db: Db,
  actor: Actor,
  id: string,
  today: string,
): Promise<BillDetail> {
  const bill = found(await selectBills(db).where('bills.id', '=', id).executeTakeFirst());
  const payments = await selectPayments(db)
    .where('billId', '=', id)
    .where(visibleTo(actor, 'payments.studentId'))
    .orderBy('submittedAt', 'desc')
    .orderBy('payments.id', 'desc')
    .execute();
  const edits = await db
    .selectFrom('billEdits')
    .innerJoin('students', 'students.id', 'billEdits.studentId')
    .selectAll('billEdits')
    .select(['students.fullName as studentName', nameOfUser('editedBy').as('editedByName')])
    .where('billId', '=', id)
    .where(visibleTo(actor, 'studentId'))
    .orderBy('billEdits.id', 'desc')
    .execute();
  return { ...toBill(bill, today), payments, edits };
}

/** Begins any write to a bill or its payments. Locking in one order keeps two writes from deadlock. */
export function lockBills(tx: Tx, ids: string[]): Promise<BillRow[]> {
  return tx
    .selectFrom('bills')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Works the balances of locked bills out afresh from their payments. */
export async function settleBills(tx: Tx, bills: BillRow[]): Promise<void> {
  for (const { id, amount } of bills) {
    const payments = await tx
      .selectFrom('payments')
      .select(['amount', 'status'])
      .where('billId', '=', id)
      .execute();
    await tx.updateTable('bills').set(billBalance(amount, payments)).where('id', '=', id).execute();
  }
}

type AnnouncedBill = Pick<BillRow, 'id' | 'studentId' | 'amount' | 'dueDate'>;

export type NewBill = BillTerms &
  Pick<BillRow, 'studentId'> &
  Partial<Pick<BillRow, 'runId' | 'discount'>> & { id?: string | null };

export async function insertBills(
  tx: Tx,
  bills: NewBill[],
  { actor, now }: { actor: Actor; now: string },
): Promise<AnnouncedBill[]> {
  const rows = bills.map((bill) => ({
    discount: 0,
    ...bill,
    id: bill.id ?? newId(),
    ...billBalance(bill.amount, []),
    createdBy: actor.id,
    createdAt: now,
  }));
  await tx.insertInto('bills').values(rows).execute();
  return rows;
}

export function announceBills(tx: Tx, bills: AnnouncedBill[], now: string): Promise<void> {
  const notices = bills.map(({ id, studentId, amount, dueDate }) => ({
    kind: 'bill_issued' as const,
    studentId,
    subjectId: id,
    detail: { amount, dueDate },
  }));
  return notify(tx, notices, { to: ['family'], now });
}

export function voidedColumns(
  { actor, now }: { actor: Actor; now: string },
  reason: string,
): Pick<BillRow, 'outstanding' | 'voidedAt' | 'voidedBy' | 'voidReason'> {
  return { outstanding: 0, voidedAt: now, voidedBy: actor.id, voidReason: reason };
}
