import { dateAt, isFutureTransfer, totalAmount, type api, type NewTransfer } from '@pondok/core';
import { Repeated, type Answer, type Call, type SignedInContext } from '../lib/call';
import { newId } from '../lib/ids';
import { Refusal } from '../lib/refusal';
import { isLinked } from '../middleware/access';
import { lockBills, settleBills } from '../models/bills';
import { attachMedia } from '../models/media';
import { notify } from '../models/notifications';
import { readPayment, selectPayments } from '../models/payments';
import { isRepeat } from '../models/repeats';
import type { Tx } from '../models/store';
import type { BillRow } from '../models/tables/bills';
import { confirmTransfer } from './reviewing';

type Context = SignedInContext & { now: string };

/** Names the body's field that holds the nth part's bill. */
type BillField = (index: number) => string;

function requirePayable({ actor }: Context, bill: BillRow | undefined, field: string): BillRow {
  if (!bill) throw Refusal.ofField(field, 'unknown_bill');
  // Asked again under the lock, since a bill can be moved to another student.
  if (actor.role === 'student' && !isLinked(actor, bill.studentId)) throw new Refusal('forbidden');
  if (bill.voidedAt) throw Refusal.ofField(field, 'bill_voided');
  if (bill.outstanding === 0) throw Refusal.ofField(field, 'bill_paid');
  return bill;
}

async function recordTransfer(
  tx: Tx,
  call: Context,
  { id, parts, transferDate, proofUrl }: NewTransfer,
  billField: BillField,
): Promise<{ transferId: string; isNew: boolean }> {
  const { actor, school, now } = call;
  const locked = await lockBills(
    tx,
    parts.map(({ billId }) => billId),
  );
  if (await isRepeat(tx, 'payments', 'submittedBy', id, actor.id))
    return { transferId: id!, isNew: false };
  if (!proofUrl && actor.role !== 'admin') throw Refusal.ofField('proofUrl', 'required');
  if (isFutureTransfer(transferDate, dateAt(school, now)))
    throw Refusal.ofField('transferDate', 'in_future');
  const bills = parts.map(({ billId }, index) =>
    requirePayable(
      call,
      locked.find((bill) => bill.id === billId),
      billField(index),
    ),
  );
  const transferId = id ?? newId();
  for (const [index, { billId, amount }] of parts.entries()) {
    const { studentId } = bills[index]!;
    const proof = proofUrl
      ? await attachMedia(tx, { actor, url: proofUrl, studentId, field: 'proofUrl' })
      : undefined;
    await tx
      .insertInto('payments')
      .values({
        id: index === 0 ? transferId : newId(),
        transferId,
        billId,
        studentId,
        method: proof ? 'transfer' : 'cash',
        amount,
        claimedAmount: amount,
        transferDate,
        proofUrl,
        proofHash: proof?.hash,
        status: 'pending',
        submittedBy: actor.id,
        submittedAt: now,
      })
      .execute();
  }
  if (proofUrl) {
    await settleBills(tx, bills);
    const notice = {
      kind: 'payment_submitted' as const,
      studentId: bills[0]!.studentId,
      subjectId: transferId,
      detail: { amount: totalAmount(parts) },
    };
    await notify(tx, [notice], { to: ['admin'], now, except: actor.id });
  } else {
    await confirmTransfer(tx, call, transferId, []);
  }
  return { transferId, isNew: true };
}

export function sendPayment(call: Call<typeof api.sendPayment>): Answer<typeof api.sendPayment> {
  const { billId, amount, ...proof } = call.body;
  return call.store.write(async (tx) => {
    const transfer = { ...proof, parts: [{ billId, amount }] };
    const { transferId, isNew } = await recordTransfer(tx, call, transfer, () => 'billId');
    const payment = await readPayment(tx, transferId);
    return isNew ? payment : new Repeated(payment);
  });
}

export function sendTransfer(call: Call<typeof api.sendTransfer>): Answer<typeof api.sendTransfer> {
  return call.store.write(async (tx) => {
    const { transferId, isNew } = await recordTransfer(
      tx,
      call,
      call.body,
      (index) => `parts.${index}.billId`,
    );
    const parts = await selectPayments(tx)
      .where('transferId', '=', transferId)
      .orderBy('payments.id')
      .execute();
    return isNew ? { id: transferId, parts } : new Repeated({ id: transferId, parts });
  });
}
