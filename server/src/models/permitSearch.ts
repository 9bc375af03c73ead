import {
  instantAfter,
  instantOf,
  shiftMonth,
  type Page,
  type Permit,
  type PermitFilters,
  type SchoolZone,
} from '@pondok/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '../lib/call';
import { indexedIf, matching } from './filters';
import { readPage, type PageOrder, type PageRequest } from './paging';
import { isPending, isRunning, lastsUntil } from './permitConditions';
import { readPermits } from './permits';
import type { Db } from './store';
import { studentScope, type StudentFilters } from './studentScope';

const HISTORY: PageOrder = { by: ['startAt', 'id'], direction: 'desc' };
const QUEUE: PageOrder = { by: ['requestedAt', 'id'], direction: 'asc' };
const BOARD: PageOrder = { by: ['expectedReturnAt', 'id'], direction: 'asc' };

// The expression of the index permits_by_months_spanned.
const MONTHS_SPANNED = sql<number | null>`
  cast(substr(coalesce("returnedAt", "expectedReturnAt"), 1, 4) as integer) * 12
  + cast(substr(coalesce("returnedAt", "expectedReturnAt"), 6, 2) as integer)
  - cast(substr("startAt", 1, 4) as integer) * 12 - cast(substr("startAt", 6, 2) as integer)`;

/** The longest permit and the oldest late one tell how far back to look, which spares the years before. */
async function stillRunningAt(db: Db, instant: string): Promise<Expression<SqlBool>> {
  const permits = db.selectFrom('permits');
  const { months, oldestLate } = await db
    .selectNoFrom([
      permits.select(sql<number | null>`max(${MONTHS_SPANNED})`.as('most')).as('months'),
      permits
        .select('startAt')
        .where('status', '=', 'late')
        .orderBy('startAt')
        .limit(1)
        .as('oldestLate'),
    ])
    .executeTakeFirstOrThrow();
  const month = shiftMonth(instant.slice(0, 7), -(months ?? 0));
  const earliest = oldestLate && oldestLate.slice(0, 7) < month ? oldestLate : `${month}-01`;
  return sql`"startAt" >= ${earliest} and ${lastsUntil(instant)}`;
}

async function named(db: Db, page: Page<{ id: string }>): Promise<Page<Permit>> {
  return { ...page, items: await readPermits(db, page.items) };
}

export async function searchPermits(
  db: Db,
  { actor, school }: { actor: Actor; school: SchoolZone },
  filters: PermitFilters & PageRequest,
): Promise<Page<Permit>> {
  const { status, type, from, to } = filters;
  const isQueue = status === 'pending';
  const students = await studentScope(db, actor, 'permits.studentId', filters);
  // Nearly every permit ends as returned, so any type narrows more than that status does.
  const typeLeads = !students.isFew && type !== undefined && (!status || status === 'returned');
  const statusLeads = !students.isFew && !typeLeads;
  const keys = db
    .selectFrom('permits')
    .select(['id', isQueue ? 'requestedAt' : 'startAt'])
    .where(students.condition)
    .where(
      isQueue && statusLeads
        ? isPending
        : matching([indexedIf(statusLeads, 'status'), '=', status]),
    )
    .where(matching([indexedIf(typeLeads, 'type'), '=', type]))
    .where(matching(['startAt', '<', to && instantAfter(school, to)]))
    .where(from ? await stillRunningAt(db, instantOf(school, from)) : matching());
  return named(db, await readPage(keys, isQueue ? QUEUE : HISTORY, filters));
}

/** The earliest deadline first, which puts the late before those due today. */
export async function searchAway(
  db: Db,
  now: string,
  filters: StudentFilters & PageRequest,
): Promise<Page<Permit>> {
  const students = await studentScope(db, { studentIds: null }, 'permits.studentId', filters);
  const keys = db
    .selectFrom('permits')
    .select(['id', 'expectedReturnAt'])
    .where(isRunning)
    .where('startAt', '<=', now)
    .where(students.condition);
  return named(db, await readPage(keys, BOARD, filters));
}
