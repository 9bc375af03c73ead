import {
  instantAfter,
  instantOf,
  isTooFarAhead,
  juzAt,
  juzTouchedBy,
  openingOf,
  passageOf,
  type api,
  type Deposit,
  type NewDeposit,
} from '@pondok/core';
import { Repeated, type Answer, type Call, type SignedInContext } from '../lib/call';
import { newId } from '../lib/ids';
import { Refusal } from '../lib/refusal';
import {
  insertDeposit,
  ofKind,
  readDeposit,
  selectDeposits,
  type NewDepositRow,
} from '../models/deposits';
import { matching } from '../models/filters';
import { readPage } from '../models/paging';
import { isRepeat } from '../models/repeats';
import type { Tx } from '../models/store';
import { lockStudent, requireActive } from '../models/students';
import { studentScope } from '../models/studentScope';
import { settleStanding } from './standings';

type Context = SignedInContext & { now: string };

function rowFor(
  { actor, school, now }: Context,
  deposit: NewDeposit,
  replaced?: Deposit,
): NewDepositRow {
  if (deposit.juz && !juzTouchedBy(school.juzTable, deposit).includes(deposit.juz)) {
    throw Refusal.ofField('juz', 'juz_not_touched');
  }
  const recordedAt = deposit.recordedAt ?? replaced?.recordedAt ?? now;
  if (isTooFarAhead(recordedAt, now)) throw Refusal.ofField('recordedAt', 'too_far_ahead');
  return {
    id: deposit.id ?? newId(),
    studentId: deposit.studentId,
    type: deposit.type,
    juz: juzAt(school.juzTable, openingOf(deposit)),
    surah: deposit.surah,
    ayahStart: deposit.ayahStart,
    endSurah: passageOf(deposit).endSurah ?? null,
    ayahEnd: deposit.ayahEnd,
    grade: deposit.grade,
    note: deposit.note,
    recordedBy: actor.id,
    recordedAt,
    replacesId: replaced?.id ?? null,
  };
}

async function strikeOut(
  tx: Tx,
  { actor, now }: Context,
  id: string,
  reason: string,
): Promise<void> {
  const struck = await tx
    .updateTable('deposits')
    .set({ voidedAt: now, voidedBy: actor.id, voidReason: reason })
    .where('id', '=', id)
    .where('voidedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!struck) throw new Refusal('already_voided');
}

export function recordDeposit(
  call: Call<typeof api.recordDeposit>,
): Answer<typeof api.recordDeposit> {
  const { store, actor, school, body, now } = call;
  return store.write(async (tx) => {
    const student = await lockStudent(tx, body.studentId, 'studentId');
    if (await isRepeat(tx, 'deposits', 'recordedBy', body.id, actor.id)) {
      return new Repeated(await readDeposit(tx, body.id!));
    }
    requireActive(student);
    const row = rowFor(call, body);
    await insertDeposit(tx, row);
    await settleStanding(tx, school, student, { added: row, announceAt: now });
    return readDeposit(tx, row.id);
  });
}

export function voidDeposit(call: Call<typeof api.voidDeposit>): Answer<typeof api.voidDeposit> {
  const { store, school, params, body } = call;
  return store.write(async (tx) => {
    const student = await lockStudent(tx, (await readDeposit(tx, params.id)).studentId);
    await strikeOut(tx, call, params.id, body.reason);
    await settleStanding(tx, school, student);
    return readDeposit(tx, params.id);
  });
}

/** The replacement may belong to another student: hearing the wrong name is a common slip. */
export function correctDeposit(
  call: Call<typeof api.correctDeposit>,
): Answer<typeof api.correctDeposit> {
  const { store, actor, school, params, body, now } = call;
  return store.write(async (tx) => {
    const mistaken = await readDeposit(tx, params.id);
    const students = [];
    for (const id of [...new Set([mistaken.studentId, body.studentId])].sort()) {
      students.push(await lockStudent(tx, id, 'studentId'));
    }
    if (await isRepeat(tx, 'deposits', 'recordedBy', body.id, actor.id))
      return readDeposit(tx, body.id!);
    const row = rowFor(call, body, mistaken);
    await strikeOut(tx, call, mistaken.id, body.reason);
    await insertDeposit(tx, row);
    for (const student of students) await settleStanding(tx, school, student, { announceAt: now });
    return readDeposit(tx, row.id);
  });
}

export function getDeposit({
  store,
  params,
}: Call<typeof api.getDeposit>): Answer<typeof api.getDeposit> {
  return readDeposit(store.db, params.id);
}

export async function listDeposits({
  store,
  actor,
  school,
  query,
}: Call<typeof api.listDeposits>): Answer<typeof api.listDeposits> {
  const { condition, isFew } = await studentScope(store.db, actor, 'studentId', query);
  const deposits = selectDeposits(store.db)
    .where(condition)
    .where(ofKind(query, !isFew))
    .where(
      matching(
        ['recordedAt', '>=', query.from && instantOf(school, query.from)],
        ['recordedAt', '<', query.to && instantAfter(school, query.to)],
      ),
    );
  return readPage(deposits, { by: ['recordedAt', 'id'], direction: 'desc' }, query);
}
