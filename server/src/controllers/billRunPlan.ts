import {
  discountOn,
  foldText,
  totalAmount,
  type BillRunLine,
  type BillRunOutcome,
  type BillTerms,
} from '@pondok/core';
import { matching } from '../models/filters';
import { inClass } from '../models/finance';
import type { Db } from '../models/store';

export type RunOrder = BillTerms & { studentId: string | null; classGroup: string | null };

export interface RunPlan {
  order: RunOrder;
  lines: BillRunLine[];
}

async function studentsAlreadyBilled(db: Db, order: RunOrder): Promise<Set<string>> {
  const isTuition = order.category === 'tuition';
  const bills = await db
    .selectFrom('bills')
    .select(['studentId', 'title'])
    .where('month', '=', order.month)
    .where('voidedAt', 'is', null)
    .where(matching(['studentId', '=', order.studentId ?? undefined]))
    .where(inClass(order.classGroup ?? undefined))
    .$if(isTuition, (query) => query.where('category', '=', 'tuition'))
    .execute();
  const titles = [...new Set(bills.map(({ title }) => title))];
  const alike = new Set(
    titles.filter((title) => isTuition || foldText(title) === foldText(order.title)),
  );
  return new Set(bills.filter(({ title }) => alike.has(title)).map(({ studentId }) => studentId));
}

async function linesOf(db: Db, order: RunOrder): Promise<BillRunLine[]> {
  const billed = await studentsAlreadyBilled(db, order);
  const students = await db
    .selectFrom('students')
    .leftJoin('discounts', (join) =>
      join.onRef('discounts.studentId', '=', 'students.id').on('endedAt', 'is', null),
    )
    .select(['students.id', 'fullName', 'classGroup', 'kind', 'value'])
    .where('active', '=', 1)
    .where(
      matching(
        ['students.id', '=', order.studentId ?? undefined],
        ['classGroup', '=', order.classGroup ?? undefined],
      ),
    )
    .orderBy('searchText')
    .orderBy('students.id')
    .execute();
  return students.map(({ id, fullName, classGroup, kind, value }) => {
    const standing = order.category === 'tuition' && kind ? { kind, value: value! } : undefined;
    const discount = discountOn(order.amount, standing);
    const amount = order.amount - discount;
    const skip = billed.has(id) ? 'already_billed' : amount === 0 ? 'exempt' : null;
    return { studentId: id, studentName: fullName, classGroup, amount, discount, skip };
  });
}

/** Who each run would bill. A student whom several reach belongs to the first. */
export async function planRuns(db: Db, orders: RunOrder[]): Promise<RunPlan[]> {
  const reached = new Set<string>();
  const plans: RunPlan[] = [];
  for (const order of orders) {
    const lines = (await linesOf(db, order)).filter(({ studentId }) => !reached.has(studentId));
    for (const { studentId } of lines) reached.add(studentId);
    if (lines.length > 0) plans.push({ order, lines });
  }
  return plans;
}

export function countsOf(
  lines: BillRunLine[],
): Pick<BillRunOutcome, 'created' | 'skipped' | 'total'> {
  const billed = lines.filter(({ skip }) => !skip);
  return {
    created: billed.length,
    skipped: lines.length - billed.length,
    total: totalAmount(billed),
  };
}

export function outcomeOf(plans: RunPlan[]): BillRunOutcome {
  const lines = plans.flatMap((plan) => plan.lines);
  return {
    ...countsOf(lines),
    month: plans[0]!.order.month,
    runs: plans.map((plan) => ({ ...plan.order, ...countsOf(plan.lines) })),
    lines,
  };
}
