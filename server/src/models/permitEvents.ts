import { PERMIT_STATUS_AFTER, type PermitEventAction } from '@pondok/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Tx } from './store';
import type { Tables } from './tables';
import type { PermitRow } from './tables/permits';

export interface Happening {
  action: PermitEventAction;
  at: string;
  by: string | null;
  note?: string | null;
  expectedReturnAt?: string;
  returnedAt?: string;
}

export type NewPermitRow = Omit<
  PermitRow,
  'status' | 'decidedBy' | 'decidedAt' | 'returnedAt' | 'eventCount'
>;

async function appendEvents(tx: Tx, permits: PermitRow[], happening: Happening): Promise<void> {
  if (permits.length === 0) return;
  const { action, at, by, note = null } = happening;
  const events = permits.map(({ id, eventCount, expectedReturnAt }) => ({
    permitId: id,
    position: eventCount,
    action,
    at,
    by,
    note,
    expectedReturnAt,
  }));
  await tx.insertInto('permitEvents').values(events).execute();
}

/** Stores requests made together, and gives back those that no open permit stood in the way of. */
export async function insertRequests(tx: Tx, rows: NewPermitRow[]): Promise<PermitRow[]> {
  if (!rows[0]) return [];
  const stored = await tx
    .insertInto('permits')
    .values(rows.map((row) => ({ ...row, status: PERMIT_STATUS_AFTER.requested, eventCount: 1 })))
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  const { requestedAt: at, requestedBy: by } = rows[0];
  await appendEvents(tx, stored, { action: 'requested', at, by });
  return stored;
}

/** Of two writes to one permit, the second waits here and then sees what the first did. */
export function lockPermits(tx: Tx): SelectQueryBuilder<Tables, 'permits', PermitRow> {
  return tx.selectFrom('permits').selectAll().forNoKeyUpdate();
}

/** The one way that locked permits change, so that no change is missing from a timeline. */
export async function advancePermits(
  tx: Tx,
  permits: readonly PermitRow[],
  happening: Happening,
): Promise<void> {
  if (permits.length === 0) return;
  const { action, at, by, expectedReturnAt, returnedAt } = happening;
  const isDecision = action === 'approved' || action === 'rejected';
  const ids = permits.map(({ id }) => id);
  const changed = await tx
    .updateTable('permits')
    .set((row) => ({
      status: PERMIT_STATUS_AFTER[action],
      eventCount: row('eventCount', '+', 1),
      expectedReturnAt,
      returnedAt,
      ...(isDecision && { decidedBy: by, decidedAt: at }),
    }))
    .where('id', 'in', ids)
    .returningAll()
    .execute();
  await appendEvents(tx, changed, happening);
}
