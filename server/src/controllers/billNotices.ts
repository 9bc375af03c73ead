import { chunksOf } from '../lib/chunks';
import { announceBills } from '../models/bills';
import type { Store, Tx } from '../models/store';

const BILLS_A_WRITE = 200;

/** Taking a bill off the list and telling its family are one write, so each is told once. */
async function announce(tx: Tx, billIds: string[], now: string): Promise<void> {
  const taken = await tx
    .deleteFrom('unannouncedBills')
    .where('billId', 'in', billIds)
    .returning('billId')
    .execute();
  if (taken.length === 0) return;
  const bills = await tx
    .selectFrom('bills')
    .select(['id', 'studentId', 'amount', 'dueDate', 'voidedAt'])
    .where(
      'id',
      'in',
      taken.map(({ billId }) => billId),
    )
    .execute();
  await announceBills(
    tx,
    bills.filter(({ voidedAt }) => !voidedAt),
    now,
  );
}

export async function announceWaitingBills(store: Store, now: string): Promise<void> {
  // Students enrolled together lie together in the database, so in this order a write touches fewer pages.
  const waiting = await store.db
    .selectFrom('unannouncedBills')
    .select('billId')
    .orderBy(({ selectFrom }) =>
      selectFrom('bills').select('studentId').whereRef('id', '=', 'billId'),
    )
    .execute();
  const billIds = waiting.map(({ billId }) => billId);
  for (const some of chunksOf(billIds, BILLS_A_WRITE)) {
    await store.write((tx) => announce(tx, some, now));
  }
}

/** A run holds other writes while it lasts, so its notices follow in short writes of their own. */
export async function writeThenAnnounce<Result>(
  { store, now }: { store: Store; now: string },
  run: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const result = await store.write(run);
  // The run stands even if this fails or the server dies: a job finishes it.
  await announceWaitingBills(store, now).catch(() => {});
  return result;
}
