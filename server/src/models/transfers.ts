import type { Payment, Transfer, TransferWarning } from '@pondok/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { groupBy } from '../lib/chunks';
import { selectPayments } from './payments';
import type { Db } from './store';

/** Picks one payment from each transfer. */
export const IS_FIRST_PART = sql<SqlBool>`id = "transferId"`;

/** How a transfer's payments are listed, and their receipts numbered. */
export const ORDER_OF_PARTS = sql`students."searchText", bills."dueDate", payments.id`;

const WARNINGS_OF_A_KIND = 3;

// The empty suffix keeps SQLite on the student's index, off the one that holds a whole day's payments.
const LIKENESSES = {
  same_image: sql<SqlBool>`own."proofHash" = payments."proofHash"`,
  same_details: sql<SqlBool>`own."studentId" = payments."studentId"
    and own."transferDate" = payments."transferDate" || ''
    and own."claimedAmount" in (payments."claimedAmount", payments.amount)`,
};

/** Payments like those of these transfers that were sent before them, or confirmed since. */
function readLookalikes(
  db: Db,
  transferIds: string[],
  isAlike: Expression<SqlBool>,
): Promise<(Payment & { warns: string })[]> {
  const pairs = db
    .selectFrom('payments as own')
    .innerJoin('payments', (join) => join.on(isAlike))
    .select(['own.transferId as warns', 'payments.id as alikeId'])
    .where('own.transferId', 'in', transferIds)
    .whereRef('payments.transferId', '<>', 'own.transferId')
    .where(
      sql<SqlBool>`(payments.status = 'confirmed'
        or (payments."submittedAt", payments."transferId") < (own."submittedAt", own."transferId"))`,
    )
    .distinct();
  return selectPayments(db)
    .innerJoin(pairs.as('pairs'), 'pairs.alikeId', 'payments.id')
    .select('pairs.warns')
    .orderBy('status')
    .orderBy('submittedAt', 'desc')
    .orderBy('payments.id')
    .execute();
}

async function readWarnings(
  db: Db,
  transferIds: string[],
): Promise<Map<string, TransferWarning[]>> {
  const warnings = new Map(transferIds.map((id) => [id, [] as TransferWarning[]]));
  if (transferIds.length === 0) return warnings;
  for (const kind of ['same_image', 'same_details'] as const) {
    for (const { warns, ...payment } of await readLookalikes(db, transferIds, LIKENESSES[kind])) {
      const ofKind = warnings.get(warns)!.filter((warning) => warning.kind === kind);
      const isNamed = ofKind.some((warning) => warning.payment.transferId === payment.transferId);
      if (!isNamed && ofKind.length < WARNINGS_OF_A_KIND)
        warnings.get(warns)!.push({ kind, payment });
    }
  }
  return warnings;
}

export async function readTransfers(db: Db, ids: string[]): Promise<Transfer[]> {
  if (ids.length === 0) return [];
  const payments = await selectPayments(db)
    .select('bills.outstanding as billOutstanding')
    .where('transferId', 'in', ids)
    .orderBy(ORDER_OF_PARTS)
    .execute();
  const partsOf = groupBy(payments, ({ transferId }) => transferId);
  const warningsOf = await readWarnings(
    db,
    ids.filter((id) => partsOf.get(id)?.[0]!.status === 'pending'),
  );
  return ids.flatMap((id) => {
    const parts = partsOf.get(id);
    if (!parts) return [];
    const paidMeanwhile = parts
      .filter(({ status, billOutstanding }) => status === 'pending' && billOutstanding === 0)
      .map((payment) => ({ kind: 'bill_paid' as const, payment }));
    return { id, parts, warnings: [...(warningsOf.get(id) ?? []), ...paidMeanwhile] };
  });
}

export async function countWaitingTransfers(db: Db): Promise<number> {
  const { waiting } = await db
    .selectFrom('payments')
    .select((row) => row.fn.countAll<number>().as('waiting'))
    .where('status', '=', 'pending')
    .where(IS_FIRST_PART)
    .executeTakeFirstOrThrow();
  return waiting;
}
