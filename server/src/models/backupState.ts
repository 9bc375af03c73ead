import { HOUR_MS, isBackupDue, shiftInstant } from '@pondok/core';
import { readSchool } from './school';
import type { Db, Tx } from './store';
import { hasAnyUser } from './users';

/** A claim this old belongs to a server that died holding it. */
const CLAIM_LASTS_MS = HOUR_MS;

export async function isBackupWanted(db: Db, now: string): Promise<boolean> {
  const { lastBackupAt, lastFailed, claimedAt } = await db
    .selectFrom('backupState')
    .selectAll()
    .executeTakeFirstOrThrow();
  if (claimedAt && claimedAt > shiftInstant(now, -CLAIM_LASTS_MS)) return false;
  if (!(await hasAnyUser(db))) return false;
  return lastFailed === 1 || isBackupDue(await readSchool(db), lastBackupAt, now);
}

/** Of several servers, one gets true. */
export async function claimBackup(tx: Tx, now: string): Promise<boolean> {
  await tx.selectFrom('backupState').select('id').forUpdate().execute();
  if (!(await isBackupWanted(tx, now))) return false;
  await tx.updateTable('backupState').set({ claimedAt: now }).execute();
  return true;
}

export async function recordBackup(tx: Tx, takenAt: string): Promise<void> {
  await tx
    .updateTable('backupState')
    .set({ lastBackupAt: takenAt, lastFailed: 0, claimedAt: null })
    .execute();
}

export async function recordFailedBackup(tx: Tx): Promise<void> {
  await tx.updateTable('backupState').set({ lastFailed: 1, claimedAt: null }).execute();
}

/** A school that has moved has no backups in its new home yet. */
export async function forgetBackups(db: Db): Promise<void> {
  await db
    .updateTable('backupState')
    .set({ lastBackupAt: null, lastFailed: 0, claimedAt: null })
    .execute();
}
