import type { FinanceFigures, FinanceRow, FinanceScope, Page } from '@pondok/core';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../lib/call';
import { mapInSlices } from '../lib/chunks';
import { containsWords, matching, visibleTo } from './filters';
import { mapPage, readPage, type PageRequest } from './paging';
import type { Db } from './store';
import type { Tables } from './tables';

const NOTHING: FinanceFigures = { billed: 0, paid: 0, outstanding: 0, overpaid: 0 };

function selectFigures(
  db: Db,
  month: string | undefined,
): SelectQueryBuilder<Tables, 'bills', FinanceFigures> {
  return db
    .selectFrom('bills')
    .select([
      sql<number>`coalesce(sum(amount), 0)`.as('billed'),
      sql<number>`coalesce(sum(paid), 0)`.as('paid'),
      sql<number>`coalesce(sum(outstanding), 0)`.as('outstanding'),
      sql<number>`coalesce(sum(paid + outstanding - amount), 0)`.as('overpaid'),
    ])
    .where('voidedAt', 'is', null)
    .where(matching(['month', '=', month]));
}

/** Keeps bills to the students who are in a class today. */
export function inClass(classGroup: string | undefined): Expression<SqlBool> {
  if (classGroup === undefined) return matching();
  return sql`"studentId" in (select id from students where "classGroup" = ${classGroup})`;
}

export function figuresOf(
  db: Db,
  actor: Actor,
  { month, studentId, classGroup }: FinanceScope,
): Promise<FinanceFigures> {
  return selectFigures(db, month)
    .where(visibleTo(actor, 'studentId', studentId))
    .where(inClass(classGroup))
    .executeTakeFirstOrThrow();
}

function sumOfFigures(all: FinanceFigures[]): FinanceFigures {
  return all.reduce(
    (sum, figures) => ({
      billed: sum.billed + figures.billed,
      paid: sum.paid + figures.paid,
      outstanding: sum.outstanding + figures.outstanding,
      overpaid: sum.overpaid + figures.overpaid,
    }),
    NOTHING,
  );
}

/** Steps through the index from month to month, where `distinct` would read every bill. */
async function billedMonths(db: Db): Promise<string[]> {
  const { rows } = await sql<{ month: string }>`
    with recursive months (month) as (
      select min(month) from bills
      union all
      select (select min(month) from bills where bills.month > months.month)
      from months where months.month is not null
    )
    select month from months where month is not null`.execute(db);
  return rows.map(({ month }) => month);
}

/** The whole school's whole history is added up a month at a time, letting other requests in. */
export async function totalsOf(db: Db, actor: Actor, scope: FinanceScope): Promise<FinanceFigures> {
  if (scope.month || scope.studentId || scope.classGroup || actor.studentIds)
    return figuresOf(db, actor, scope);
  const months = await billedMonths(db);
  return sumOfFigures(
    await mapInSlices(months, 1, async ([month]) => [await figuresOf(db, actor, { month })]),
  );
}

/** Every active student, and those who have left where they have bills in the scope. */
export async function readFinanceRows(
  db: Db,
  actor: Actor,
  { month, studentId, classGroup, q }: FinanceScope & { q?: string | undefined },
  request: PageRequest,
): Promise<Page<FinanceRow>> {
  const students = db
    .selectFrom('students')
    .select(['id', 'fullName', 'nis', 'classGroup', 'active', 'searchText'])
    .where(visibleTo(actor, 'id', studentId))
    .where(matching(['classGroup', '=', classGroup]))
    .where(containsWords('searchText', q))
    .where(({ or, eb, exists, selectFrom }) =>
      or([
        eb('active', '=', 1),
        exists(
          selectFrom('bills')
            .select('studentId')
            .whereRef('studentId', '=', 'students.id')
            .where('voidedAt', 'is', null)
            .where(matching(['month', '=', month])),
        ),
      ]),
    );
  const page = await readPage(students, { by: ['searchText', 'id'], direction: 'asc' }, request);
  if (page.items.length === 0) return { items: [], nextCursor: null };
  const sums = await selectFigures(db, month)
    .select('studentId')
    .where(
      'studentId',
      'in',
      page.items.map(({ id }) => id),
    )
    .groupBy('studentId')
    .execute();
  const sumsOf = new Map(sums.map((figures) => [figures.studentId, figures]));
  return mapPage(page, ({ id, fullName, nis, classGroup, active }) => ({
    studentId: id,
    studentName: fullName,
    nis,
    classGroup,
    active: active === 1,
    ...(sumsOf.get(id) ?? NOTHING),
  }));
}
