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
import { containsWords, matching, visibleTo } from './filters';
import { readPage, type PageOrder, type PageRequest } from './paging';
import { isPending, isRunning, lastsUntil } from './permitConditions';
import { readPermits } from './permits';
import type { Db } from './store';

const FEW_STUDENTS = 200;
const HISTORY: PageOrder = { by: ['startAt', 'id'], direction: 'desc' };
const QUEUE: PageOrder = { by: ['requestedAt', 'id'], direction: 'asc' };
const BOARD: PageOrder = { by: ['expectedReturnAt', 'id'], direction: 'asc' };

type StudentFilters = Pick<PermitFilters, 'q' | 'classGroup'>;

/** A few students' permits are fetched and sorted; for many it is quicker to walk them in order. */
async function ofStudents(db: Db, { q, classGroup }: StudentFilters): Promise<Expression<SqlBool>> {
  if (!q && !classGroup) return matching();
  const students = db
    .selectFrom('students')
    .select('students.id')
    .where(matching(['classGroup', '=', classGroup]))
    .where(containsWords('searchText', q));
  const some = await students.limit(FEW_STUDENTS + 1).execute();
  if (some.length > FEW_STUDENTS) {
    return sql`exists ${students.where(sql<SqlBool>`students.id = permits."studentId"`)}`;
  }
  return visibleTo({ studentIds: some.map(({ id }) => id) }, 'studentId');
}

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
  const keys = db
    .selectFrom('permits')
    .select(['id', isQueue ? 'requestedAt' : 'startAt'])
    .where(visibleTo(actor, 'studentId', filters.studentId))
    .where(await ofStudents(db, filters))
    .where(isQueue ? isPending : matching(['status', '=', status]))
    .where(matching(['type', '=', type], ['startAt', '<', to && instantAfter(school, to)]))
    .where(from ? await stillRunningAt(db, instantOf(school, from)) : matching());
  return named(db, await readPage(keys, isQueue ? QUEUE : HISTORY, filters));
}

/** The earliest deadline first, which puts the late before those due today. */
export async function searchAway(
  db: Db,
  now: string,
  filters: StudentFilters & PageRequest,
): Promise<Page<Permit>> {
  const keys = db
    .selectFrom('permits')
    .select(['id', 'expectedReturnAt'])
    .where(isRunning)
    .where('startAt', '<=', now)
    .where(await ofStudents(db, filters));
  return named(db, await readPage(keys, BOARD, filters));
}
