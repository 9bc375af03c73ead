import {
  billBalance,
  billTermsOf,
  dateAt,
  hasLivePayments,
  monthSetApart,
  type api,
  type BillDetail,
} from '@pondok/core';
import { Repeated, type Answer, type Call, type SignedInContext } from '../lib/call';
import { newId } from '../lib/ids';
import { found, Refusal } from '../lib/refusal';
import {
  announceBills,
  hasStatus,
  insertBills,
  IS_OWED,
  IS_SETTLED,
  lockBills,
  readBill,
  selectBills,
  toBill,
  voidedColumns,
} from '../models/bills';
import { indexedIf, matching } from '../models/filters';
import { mapPage, readPage } from '../models/paging';
import { isRepeat } from '../models/repeats';
import type { Db, Tx } from '../models/store';
import { studentScope } from '../models/studentScope';
import { lockStudent, requireActive } from '../models/students';
import type { BillRow } from '../models/tables/bills';

function detailOf(
  db: Db,
  { actor, school, now }: SignedInContext & { now: string },
  id: string,
): Promise<BillDetail> {
  return readBill(db, actor, id, dateAt(school, now));
}

async function lockLiveBill(tx: Tx, id: string): Promise<BillRow> {
  const bill = found((await lockBills(tx, [id]))[0]);
  if (bill.voidedAt) throw new Refusal('bill_voided');
  return bill;
}

export function addBill(call: Call<typeof api.addBill>): Answer<typeof api.addBill> {
  const { store, actor, body } = call;
  return store.write(async (tx) => {
    const student = await lockStudent(tx, body.studentId, 'studentId');
    if (await isRepeat(tx, 'bills', 'createdBy', body.id, actor.id)) {
      return new Repeated(await detailOf(tx, call, body.id!));
    }
    requireActive(student);
    const bill = { ...billTermsOf(body), id: body.id, studentId: student.id };
    const inserted = await insertBills(tx, [bill], call);
    await announceBills(tx, inserted, call.now);
    return detailOf(tx, call, inserted[0]!.id);
  });
}

async function moveBill(
  tx: Tx,
  bill: BillRow,
  formerStudentId: string,
  now: string,
): Promise<void> {
  requireActive(await lockStudent(tx, bill.studentId, 'studentId'));
  await tx
    .deleteFrom('notifications')
    .where('studentId', '=', formerStudentId)
    .where('subjectId', '=', bill.id)
    .execute();
  await announceBills(tx, [bill], now);
}

export function editBill(call: Call<typeof api.editBill>): Answer<typeof api.editBill> {
  const { store, actor, params, body, now } = call;
  return store.write(async (tx) => {
    const bill = await lockLiveBill(tx, params.id);
    const before = { ...billTermsOf(bill), studentId: bill.studentId };
    const after = {
      ...billTermsOf({ ...before, month: monthSetApart(bill), ...body }),
      studentId: body.studentId ?? bill.studentId,
    };
    const changed = (Object.keys(after) as (keyof typeof after)[]).filter(
      (field) => after[field] !== before[field],
    );
    if (changed.length === 0) return detailOf(tx, call, bill.id);
    const fixed = changed.find((field) => field === 'amount' || field === 'studentId');
    if (fixed && hasLivePayments(bill)) throw Refusal.ofField(fixed, 'bill_has_payments');
    if (changed.includes('studentId'))
      await moveBill(tx, { ...bill, ...after }, bill.studentId, now);
    await tx
      .insertInto('billEdits')
      .values({ ...before, id: newId(), billId: bill.id, editedBy: actor.id, editedAt: now })
      .execute();
    await tx
      .updateTable('bills')
      .set({ ...after, ...(fixed && { ...billBalance(after.amount, []), discount: 0 }) })
      .where('id', '=', bill.id)
      .execute();
    return detailOf(tx, call, bill.id);
  });
}

export function voidBill(call: Call<typeof api.voidBill>): Answer<typeof api.voidBill> {
  const { store, params, body } = call;
  return store.write(async (tx) => {
    const bill = await lockLiveBill(tx, params.id);
    if (hasLivePayments(bill)) throw new Refusal('bill_has_payments');
    await tx
      .updateTable('bills')
      .set(voidedColumns(call, body.reason))
      .where('id', '=', bill.id)
      .execute();
    return detailOf(tx, call, bill.id);
  });
}

export function getBill(call: Call<typeof api.getBill>): Answer<typeof api.getBill> {
  return detailOf(call.store.db, call, call.params.id);
}

export async function listBills({
  store,
  actor,
  school,
  query,
  now,
}: Call<typeof api.listBills>): Answer<typeof api.listBills> {
  const today = dateAt(school, now);
  const students = await studentScope(store.db, actor, 'bills.studentId', query);
  let bills = selectBills(store.db)
    .where(students.condition)
    .where(matching([indexedIf(!students.isFew, 'month'), '=', query.month]));
  if (query.status) bills = bills.where(hasStatus(query.status, today));
  if (query.open !== undefined) bills = bills.where(query.open ? IS_OWED : IS_SETTLED);
  const direction = query.open || query.status === 'pending' ? 'asc' : 'desc';
  const page = await readPage(bills, { by: ['bills.createdAt', 'bills.id'], direction }, query);
  return mapPage(page, (row) => toBill(row, today));
}
