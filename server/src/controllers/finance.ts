import {
  ARREARS_AGES,
  arrearsAgeOf,
  dateAt,
  daysBetween,
  FINANCE_CHART_MONTHS,
  monthAt,
  shiftMonth,
  totalAmount,
  type api,
} from '@pondok/core';
import { sql } from 'kysely';
import type { Answer, Call } from '../lib/call';
import { mapInSlices } from '../lib/chunks';
import { IS_OWED } from '../models/bills';
import { figuresOf, inClass, readFinanceRows, totalsOf } from '../models/finance';
import { mapPage, readPage } from '../models/paging';

export async function getFinanceRecap({
  store: { db },
  actor,
  query,
}: Call<typeof api.getFinanceRecap>): Answer<typeof api.getFinanceRecap> {
  return {
    ...(await readFinanceRows(db, actor, query, query)),
    totals: await totalsOf(db, actor, query),
  };
}

export async function getFinanceMonths({
  store,
  actor,
  school,
  query,
  now,
}: Call<typeof api.getFinanceMonths>): Answer<typeof api.getFinanceMonths> {
  const last = query.month ?? monthAt(school, now);
  const months = Array.from({ length: FINANCE_CHART_MONTHS }, (_, index) =>
    shiftMonth(last, index + 1 - FINANCE_CHART_MONTHS),
  );
  const items = await mapInSlices(months, 1, async ([month]) => [
    { month: month!, ...(await figuresOf(store.db, actor, { ...query, month })) },
  ]);
  return { items };
}

export async function listArrears({
  store: { db },
  school,
  query,
  now,
}: Call<typeof api.listArrears>): Answer<typeof api.listArrears> {
  const today = dateAt(school, now);
  const overdue = db
    .selectFrom('bills')
    .select([sql<number>`sum(outstanding)`.as('amount'), sql<number>`count(*)`.as('bills')])
    .where(IS_OWED)
    .where('dueDate', '<', today)
    .where(inClass(query.classGroup));
  const debts = overdue
    .select(['studentId', sql<string>`min("dueDate")`.as('oldestDueDate')])
    .groupBy('studentId');
  const debtors = db
    .selectFrom(debts.as('debts'))
    .innerJoin('students', 'students.id', 'debts.studentId')
    .selectAll('debts')
    .select(['fullName as studentName', 'nis', 'classGroup', 'active']);
  const page = await readPage(
    debtors,
    { by: ['oldestDueDate', 'studentId'], direction: 'asc' },
    query,
  );
  const byDueDate = await overdue.select('dueDate').groupBy('dueDate').execute();
  return {
    ...mapPage(page, (row) => ({
      ...row,
      active: row.active === 1,
      daysOverdue: daysBetween(row.oldestDueDate, today),
    })),
    ages: ARREARS_AGES.map((fromDays) => {
      const days = byDueDate.filter(({ dueDate }) => arrearsAgeOf(dueDate, today) === fromDays);
      return {
        fromDays,
        amount: totalAmount(days),
        bills: days.reduce((sum, { bills }) => sum + bills, 0),
      };
    }),
  };
}
