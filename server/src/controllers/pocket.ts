import { isUndoable, type api, type PocketTransaction } from '@pondok/core';
import { Repeated, type Answer, type Call } from '../lib/call';
import { newId } from '../lib/ids';
import { Refusal } from '../lib/refusal';
import { visibleTo } from '../models/filters';
import { readPage } from '../models/paging';
import { balanceOf, readPocketTransaction, selectPocketTransactions } from '../models/pocket';
import { isRepeat } from '../models/repeats';
import type { Tx } from '../models/store';
import { lockStudent, readStudent } from '../models/students';
import type { PocketTransactionRow } from '../models/tables/pocket';

/** The student is locked, so the balance read here is the balance at commit. */
async function post(tx: Tx, entry: PocketTransactionRow): Promise<PocketTransaction> {
  if (entry.direction === 'out') {
    const balance = await balanceOf(tx, entry.studentId);
    if (entry.amount > balance) {
      throw Refusal.ofField('amount', 'insufficient_balance', { balance });
    }
  }
  await tx.insertInto('pocketTransactions').values(entry).execute();
  return readPocketTransaction(tx, entry.id);
}

/** A student who has left may still be paid out, so an inactive one is not refused. */
export function addPocketTransaction({
  store,
  actor,
  body,
  now,
}: Call<typeof api.addPocketTransaction>): Answer<typeof api.addPocketTransaction> {
  return store.write(async (tx) => {
    await lockStudent(tx, body.studentId, 'studentId');
    if (await isRepeat(tx, 'pocketTransactions', 'createdBy', body.id, actor.id)) {
      return new Repeated(await readPocketTransaction(tx, body.id!));
    }
    const id = body.id ?? newId();
    return post(tx, { ...body, id, reversesId: null, createdBy: actor.id, createdAt: now });
  });
}

export function undoPocketTransaction({
  store,
  actor,
  params,
  body,
  now,
}: Call<typeof api.undoPocketTransaction>): Answer<typeof api.undoPocketTransaction> {
  return store.write(async (tx) => {
    await lockStudent(tx, (await readPocketTransaction(tx, params.id)).studentId);
    const mistaken = await readPocketTransaction(tx, params.id);
    if (!isUndoable(mistaken)) throw new Refusal('pocket_entry_undone');
    return post(tx, {
      id: newId(),
      studentId: mistaken.studentId,
      direction: mistaken.direction === 'in' ? 'out' : 'in',
      amount: mistaken.amount,
      note: body.reason,
      reversesId: mistaken.id,
      createdBy: actor.id,
      createdAt: now,
    });
  });
}

export async function getPocket({
  store,
  params,
}: Call<typeof api.getPocket>): Answer<typeof api.getPocket> {
  const { fullName, classGroup } = await readStudent(store.db, params.id);
  return { studentName: fullName, classGroup, balance: await balanceOf(store.db, params.id) };
}

export function listPocketTransactions({
  store,
  actor,
  query,
}: Call<typeof api.listPocketTransactions>): Answer<typeof api.listPocketTransactions> {
  return readPage(
    selectPocketTransactions(store.db).where(visibleTo(actor, 'studentId', query.studentId)),
    { by: ['pocketTransactions.createdAt', 'pocketTransactions.id'], direction: 'desc' },
    query,
  );
}
