import {
  instantAfter,
  instantOf,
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
    .where(from ? lastsUntil(instantOf(school, from)) : matching());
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
