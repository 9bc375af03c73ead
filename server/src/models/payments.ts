import type { Payment } from '@pondok/core';
import type { SelectQueryBuilder } from 'kysely';
import { found } from '../lib/refusal';
import type { Db, Tx } from './store';
import type { Tables } from './tables';
import { nameOfUser } from './userNames';

export function selectPayments(
  db: Db,
): SelectQueryBuilder<Tables, 'payments' | 'bills' | 'students', Payment> {
  return db
    .selectFrom('payments')
    .innerJoin('bills', 'bills.id', 'payments.billId')
    .innerJoin('students', 'students.id', 'payments.studentId')
    .select([
      'payments.id',
      'transferId',
      'billId',
      'bills.title as billTitle',
      'payments.studentId',
      'students.fullName as studentName',
      'students.classGroup',
      'method',
      'payments.amount',
      'claimedAmount',
      'transferDate',
      'proofUrl',
      'status',
      'submittedBy',
      nameOfUser('submittedBy').as('submittedByName'),
      'submittedAt',
      'reviewedBy',
      nameOfUser('reviewedBy').as('reviewedByName'),
      'reviewedAt',
      'rejectReason',
      'reversedBy',
      nameOfUser('reversedBy').as('reversedByName'),
      'reversedAt',
      'receiptNumber',
    ]);
}

export async function readPayment(db: Db, id: string): Promise<Payment> {
  return found(await selectPayments(db).where('payments.id', '=', id).executeTakeFirst());
}

/** A counter rolls back with its transaction, as a sequence would not, so no number is skipped. */
export async function nextReceiptNumber(tx: Tx): Promise<number> {
  const { last } = await tx
    .updateTable('receiptCounter')
    .set((row) => ({ last: row('last', '+', 1) }))
    .returning('last')
    .executeTakeFirstOrThrow();
  return last;
}
