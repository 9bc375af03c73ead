import { OPEN_PERMIT_STATUSES, RUNNING_PERMIT_STATUSES, type PermitStatus } from '@pondok/core';
import { sql, type Expression, type SqlBool } from 'kysely';

// Written out, not bound: a partial index serves only a query that repeats its condition.
function statusIn(statuses: readonly PermitStatus[]): Expression<SqlBool> {
  return sql`permits.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
}

export const isOpen = statusIn(OPEN_PERMIT_STATUSES);
export const isRunning = statusIn(RUNNING_PERMIT_STATUSES);
export const isPending = sql<SqlBool>`permits.status = 'pending'`;
export const hasContact = sql<SqlBool>`permits."collectorPhone" <> ''`;
// As a negation it tempts no index on status, which would beat the student's own.
export const wasGranted = sql<SqlBool>`not ${statusIn(['pending', 'rejected', 'cancelled'])}`;

/** A permit's period ends at the return, or else at its deadline. A late one has not ended. */
export function lastsUntil(instant: string): Expression<SqlBool> {
  return sql`(permits.status = 'late'
    or coalesce(permits."returnedAt", permits."expectedReturnAt") >= ${instant})`;
}

/** Past its deadline and not yet marked late. */
export function isOverdueAt(now: string): Expression<SqlBool> {
  return sql`${isRunning} and permits.status <> 'late' and permits."expectedReturnAt" < ${now}`;
}
