import { setImmediate } from 'node:timers/promises';
import {
  billTermsOf,
  shiftMonth,
  termsForNextMonth,
  type api,
  type BillRunOutcome,
} from '@pondok/core';
import { Repeated, type Actor, type Answer, type Call } from '../lib/call';
import { chunksOf } from '../lib/chunks';
import { newId } from '../lib/ids';
import { found, Refusal } from '../lib/refusal';
import { insertBills, voidedColumns } from '../models/bills';
import { readPage } from '../models/paging';
import { isRepeat } from '../models/repeats';
import { lockSchool } from '../models/school';
import type { Db, Tx } from '../models/store';
import { nameOfUser } from '../models/userNames';
import { writeThenAnnounce } from './billNotices';
import { countsOf, outcomeOf, planRuns, type RunOrder, type RunPlan } from './billRunPlan';

const BILLS_PER_INSERT = 250;

async function issue(
  tx: Tx,
  call: { actor: Actor; now: string },
  plans: RunPlan[],
  id?: string | null,
): Promise<BillRunOutcome> {
  for (const { order, lines } of plans) {
    const runId = id ?? newId();
    await tx
      .insertInto('billRuns')
      .values({
        ...order,
        ...countsOf(lines),
        id: runId,
        createdBy: call.actor.id,
        createdAt: call.now,
      })
      .execute();
    const bills = lines
      .filter(({ skip }) => !skip)
      .map(({ studentId, amount, discount }) => ({
        ...billTermsOf(order),
        studentId,
        amount,
        discount,
        runId,
      }));
    for (const chunk of chunksOf(bills, BILLS_PER_INSERT)) {
      const inserted = await insertBills(tx, chunk, call);
      await tx
        .insertInto('unannouncedBills')
        .values(inserted.map(({ id: billId }) => ({ billId })))
        .execute();
      // Other writes wait for the whole run, but reads get their turn.
      await setImmediate();
    }
  }
  return { ...outcomeOf(plans), lines: [] };
}

async function planOne(db: Db, order: RunOrder): Promise<RunPlan[]> {
  const plans = await planRuns(db, [order]);
  if (plans.length > 0) return plans;
  throw Refusal.ofField(order.studentId ? 'studentId' : 'classGroup', 'nobody_to_bill');
}

async function storedOutcome(db: Db, id: string): Promise<BillRunOutcome> {
  const run = await db
    .selectFrom('billRuns')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const { created, skipped, total, month } = run;
  return { created, skipped, total, month, runs: [run], lines: [] };
}

export async function runBills(call: Call<typeof api.runBills>): Answer<typeof api.runBills> {
  const { store, actor, body } = call;
  const order = {
    ...billTermsOf(body),
    studentId: body.studentId ?? null,
    classGroup: body.classGroup ?? null,
  };
  // A preview creates nothing, so like a repeat it answers 200.
  if (body.preview) return new Repeated(outcomeOf(await planOne(store.db, order)));
  return writeThenAnnounce(call, async (tx) => {
    await lockSchool(tx);
    if (await isRepeat(tx, 'billRuns', 'createdBy', body.id, actor.id)) {
      return new Repeated(await storedOutcome(tx, body.id!));
    }
    return issue(tx, call, await planOne(tx, order), body.id);
  });
}

/** Last month's tuition runs that still stand, in the order they were made, each a month on. */
async function planRepeat(db: Db, month: string): Promise<RunPlan[]> {
  const runs = await db
    .selectFrom('billRuns')
    .selectAll()
    .where('month', '=', shiftMonth(month, -1))
    .where('category', '=', 'tuition')
    .where('voidedAt', 'is', null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('bills')
          .select('id')
          .whereRef('runId', '=', 'billRuns.id')
          .where('voidedAt', 'is', null),
      ),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const plans = await planRuns(
    db,
    runs.map((run) => ({
      ...termsForNextMonth(run),
      studentId: run.studentId,
      classGroup: run.classGroup,
    })),
  );
  if (plans.length === 0) throw new Refusal('no_tuition_to_repeat');
  return plans;
}

export async function repeatTuition(
  call: Call<typeof api.repeatTuition>,
): Answer<typeof api.repeatTuition> {
  const { store, body } = call;
  if (body.preview) return new Repeated(outcomeOf(await planRepeat(store.db, body.month)));
  return writeThenAnnounce(call, async (tx) => {
    await lockSchool(tx);
    return issue(tx, call, await planRepeat(tx, body.month));
  });
}

export function voidBillRun(call: Call<typeof api.voidBillRun>): Answer<typeof api.voidBillRun> {
  const { store, params, body, now } = call;
  return store.write(async (tx) => {
    await lockSchool(tx);
    const run = found(
      await tx
        .selectFrom('billRuns')
        .select('voidedAt')
        .where('id', '=', params.id)
        .executeTakeFirst(),
    );
    if (run.voidedAt) throw new Refusal('bill_run_voided');
    await tx.updateTable('billRuns').set({ voidedAt: now }).where('id', '=', params.id).execute();
    const { numUpdatedRows } = await tx
      .updateTable('bills')
      .set(voidedColumns(call, body.reason))
      .where('runId', '=', params.id)
      .where('voidedAt', 'is', null)
      .where('paid', '=', 0)
      .where('pendingAmount', '=', 0)
      .executeTakeFirstOrThrow();
    const { kept } = await tx
      .selectFrom('bills')
      .select((row) => row.fn.countAll<number>().as('kept'))
      .where('runId', '=', params.id)
      .where('voidedAt', 'is', null)
      .executeTakeFirstOrThrow();
    return { voided: Number(numUpdatedRows), kept };
  });
}

export function listBillRuns({
  store,
  query,
}: Call<typeof api.listBillRuns>): Answer<typeof api.listBillRuns> {
  const runs = store.db
    .selectFrom('billRuns')
    .leftJoin('students', 'students.id', 'billRuns.studentId')
    .selectAll('billRuns')
    .select([
      'students.fullName as studentName',
      nameOfUser('billRuns.createdBy').as('createdByName'),
    ])
    .where('created', '>', 0);
  return readPage(runs, { by: ['billRuns.createdAt', 'billRuns.id'], direction: 'desc' }, query);
}
