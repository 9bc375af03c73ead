import type { School } from '@pondok/core';
import { utcOffsetOf } from '../lib/zone';
import type { Db, Tx } from './store';

export async function readSchool(db: Db): Promise<School> {
  const {
    id: _,
    namesRevision: __,
    ...row
  } = await db.selectFrom('school').selectAll().executeTakeFirstOrThrow();
  return {
    ...row,
    highland: row.highland === 1,
    prayerOffsets: JSON.parse(row.prayerOffsets),
    bankAccounts: JSON.parse(row.bankAccounts),
    utcOffsetMinutes: utcOffsetOf(row.timezone),
  };
}

/** Makes rules about the whole school, such as "one admin stays", hold between servers. */
export async function lockSchool(tx: Tx): Promise<void> {
  await tx.selectFrom('school').select('id').forNoKeyUpdate().execute();
}

export async function saveSchool(
  tx: Tx,
  { utcOffsetMinutes: _, ...school }: School,
): Promise<void> {
  await tx
    .updateTable('school')
    .set({
      ...school,
      highland: Number(school.highland),
      prayerOffsets: JSON.stringify(school.prayerOffsets),
      bankAccounts: JSON.stringify(school.bankAccounts),
    })
    .execute();
}

export async function noteNamesChanged(tx: Tx): Promise<void> {
  await tx
    .updateTable('school')
    .set((row) => ({ namesRevision: row('namesRevision', '+', 1) }))
    .execute();
}
