import type { api, PaymentStatus } from '@pondok/core';
import type { Actor, Answer, Call } from '../lib/call';
import { found, Refusal } from '../lib/refusal';
import { lockBills, settleBills } from '../models/bills';
import { indexedIf, matching } from '../models/filters';
import { notify } from '../models/notifications';
import { readPage } from '../models/paging';
import { nextReceiptNumber, readPayment, selectPayments } from '../models/payments';
import type { Tx } from '../models/store';
import { studentScope } from '../models/studentScope';
import type { PaymentRow } from '../models/tables/bills';
import {
  countWaitingTransfers,
  IS_FIRST_PART,
  ORDER_OF_PARTS,
  readTransfers,
} from '../models/transfers';

interface Context {
  actor: Actor;
  now: string;
}

interface Decision {
  from: 'pending' | 'confirmed';
  to: 'confirmed' | 'rejected';
  columnsFor: (part: PaymentRow) => Promise<Partial<PaymentRow>>;
}

/** Moves every payment of a transfer together. Of two decisions at once, the second finds it moved. */
async function decide(
  tx: Tx,
  { now }: Context,
  paymentId: string,
  { from, to, columnsFor }: Decision,
): Promise<PaymentRow[]> {
  const { transferId } = await readPayment(tx, paymentId);
  const selectParts = tx
    .selectFrom('payments')
    .innerJoin('bills', 'bills.id', 'payments.billId')
    .innerJoin('students', 'students.id', 'payments.studentId')
    .selectAll('payments')
    .where('transferId', '=', transferId)
    .orderBy(ORDER_OF_PARTS);
  const bills = await lockBills(
    tx,
    (await selectParts.execute()).map(({ billId }) => billId),
  );
  if ((await selectParts.executeTakeFirstOrThrow()).status !== from) {
    throw new Refusal(from === 'pending' ? 'payment_decided' : 'payment_not_confirmed');
  }
  for (const part of await selectParts.execute()) {
    const columns = { ...(await columnsFor(part)), status: to };
    await tx.updateTable('payments').set(columns).where('id', '=', part.id).execute();
  }
  await settleBills(tx, bills);
  const parts = await selectParts.execute();
  const notices = parts.map(({ studentId, billId, amount }) => ({
    kind: `payment_${to}` as const,
    studentId,
    subjectId: billId,
    detail: { amount },
  }));
  await notify(tx, notices, { to: ['family'], now });
  return parts;
}

export async function confirmTransfer(
  tx: Tx,
  call: Context,
  paymentId: string,
  corrections: { id: string; amount: number }[],
): Promise<void> {
  const parts = await decide(tx, call, paymentId, {
    from: 'pending',
    to: 'confirmed',
    columnsFor: async (part) => ({
      amount: (corrections.find(({ id }) => id === part.id) ?? part).amount,
      reviewedBy: call.actor.id,
      reviewedAt: call.now,
      receiptNumber: await nextReceiptNumber(tx),
    }),
  });
  if (corrections.some(({ id }) => !parts.some((part) => part.id === id))) {
    throw Refusal.ofField('parts', 'not_in_transfer');
  }
}

export function confirmPayment(
  call: Call<typeof api.confirmPayment>,
): Answer<typeof api.confirmPayment> {
  const {
    store,
    params: { id },
    body: { amount, parts },
  } = call;
  return store.write(async (tx) => {
    await confirmTransfer(tx, call, id, [...(amount ? [{ id, amount }] : []), ...(parts ?? [])]);
    return readPayment(tx, id);
  });
}

export function rejectPayment(
  call: Call<typeof api.rejectPayment>,
): Answer<typeof api.rejectPayment> {
  const { store, actor, params, body, now } = call;
  return store.write(async (tx) => {
    await decide(tx, call, params.id, {
      from: 'pending',
      to: 'rejected',
      columnsFor: async () => ({
        reviewedBy: actor.id,
        reviewedAt: now,
        rejectReason: body.reason,
      }),
    });
    return readPayment(tx, params.id);
  });
}

/** The confirmation and the receipt's number stay on record; the number is never used again. */
export function reversePayment(
  call: Call<typeof api.reversePayment>,
): Answer<typeof api.reversePayment> {
  const { store, actor, params, body, now } = call;
  return store.write(async (tx) => {
    await decide(tx, call, params.id, {
      from: 'confirmed',
      to: 'rejected',
      columnsFor: async () => ({
        reversedBy: actor.id,
        reversedAt: now,
        rejectReason: body.reason,
      }),
    });
    return readPayment(tx, params.id);
  });
}

function directionFor(status: PaymentStatus | undefined): 'asc' | 'desc' {
  return status === 'pending' ? 'asc' : 'desc';
}

export async function listPayments({
  store,
  actor,
  query,
}: Call<typeof api.listPayments>): Answer<typeof api.listPayments> {
  const { condition, isFew } = await studentScope(store.db, actor, 'payments.studentId', query);
  const payments = selectPayments(store.db)
    .where(condition)
    .where(
      matching(
        [indexedIf(!isFew, 'status'), '=', query.status],
        [indexedIf(!isFew, 'transferDate'), '>=', query.from],
        [indexedIf(!isFew, 'transferDate'), '<=', query.to],
      ),
    );
  return readPage(
    payments,
    {
      by: [query.from || query.to ? 'transferDate' : 'submittedAt', 'payments.id'],
      direction: directionFor(query.status),
    },
    query,
  );
}

export function getPayment({
  store,
  params,
}: Call<typeof api.getPayment>): Answer<typeof api.getPayment> {
  return readPayment(store.db, params.id);
}

export async function listTransfers({
  store: { db },
  query,
}: Call<typeof api.listTransfers>): Answer<typeof api.listTransfers> {
  const firstParts = db
    .selectFrom('payments')
    .select(['id', 'submittedAt'])
    .where(IS_FIRST_PART)
    .where(matching(['status', '=', query.status]));
  const page = await readPage(
    firstParts,
    { by: ['submittedAt', 'id'], direction: directionFor(query.status) },
    query,
  );
  return {
    items: await readTransfers(
      db,
      page.items.map(({ id }) => id),
    ),
    nextCursor: page.nextCursor,
    waiting: await countWaitingTransfers(db),
  };
}

export async function getTransfer({
  store,
  params,
}: Call<typeof api.getTransfer>): Answer<typeof api.getTransfer> {
  return found((await readTransfers(store.db, [params.id]))[0]);
}
