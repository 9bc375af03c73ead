import { announceBills } from '../models/bills';
import type { Store, Tx } from '../models/store';

const BILLS_A_WRITE = 200;

/** Taking a bill off the list and telling its family are one write, so each is told once. */
export async function announceWaitingBills(store: Store, now: string): Promise<void> {
  while (
    await store.db.selectFrom('unannouncedBills').select('billId').limit(1).executeTakeFirst()
  ) {
    await store.write(async (tx) => {
      const next = tx
        .selectFrom('unannouncedBills')
        .select('billId')
        .orderBy('billId')
        .limit(BILLS_A_WRITE);
      const taken = await tx
        .deleteFrom('unannouncedBills')
        .where('billId', 'in', next)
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
    });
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
