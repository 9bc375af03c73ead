import {
  dateAt,
  instantOf,
  LAPSE_DAYS,
  progressInJuz,
  shiftDate,
  type api,
  type Attention,
  type SchoolZone,
} from '@pondok/core';
import { sql, type RawBuilder } from 'kysely';
import type { Answer, Call } from '../lib/call';
import { found } from '../lib/refusal';
import { backupAttention } from '../models/backupAttention';
import { billsAttention, billsDueFrom } from '../models/billFigures';
import { erasureAttention } from '../models/erasureAttention';
import { permitsAttention } from '../models/permitFigures';
import { balanceOf } from '../models/pocket';
import { standingOf } from '../models/standings';
import type { Db } from '../models/store';
import { selectProgress } from './memorisation';

export async function getStudentHome({
  store: { db },
  school,
  params: { id },
}: Call<typeof api.getStudentHome>): Answer<typeof api.getStudentHome> {
  const student = found((await selectProgress(db, { id }))[0]);
  return {
    balance: await balanceOf(db, id),
    ...(await billsDueFrom(db, id)),
    currentJuz: progressInJuz(school.juzTable, id, standingOf(student), student.currentJuz),
  };
}

function recitationAttention(
  db: Db,
  zone: SchoolZone,
  now: string,
): Promise<Attention['recitation']> {
  const today = dateAt(zone, now);
  const silentSince = (date: string): RawBuilder<number> =>
    sql`count(*) filter (where coalesce("lastRecitedAt", '') < ${instantOf(zone, date)})`;
  return db
    .selectFrom('students')
    .select((row) => [
      row.fn.countAll<number>().as('students'),
      silentSince(today).as('notToday'),
      silentSince(shiftDate(today, 1 - LAPSE_DAYS)).as('lapsed'),
    ])
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
}

export async function getAttention(
  call: Call<typeof api.getAttention>,
): Answer<typeof api.getAttention> {
  const { store, school, now } = call;
  return {
    recitation: await recitationAttention(store.db, school, now),
    bills: await billsAttention(store.db, school, now),
    permits: await permitsAttention(store.db, school, now),
    erasure: await erasureAttention(store.db),
    backup: await backupAttention(call, now),
  };
}
