import { backupWarning, type BackupAttention } from '@pondok/core';
import type { Services } from '../lib/call';

export async function backupAttention(
  { store: { db }, isDemo }: Services,
  now: string,
): Promise<BackupAttention> {
  if (isDemo) return { warning: null, lastBackupAt: null };
  const { lastBackupAt, lastFailed, setUpAt } = await db
    .selectFrom('backupState')
    .select(['lastBackupAt', 'lastFailed'])
    .select((state) =>
      state
        .selectFrom('users')
        .select((users) => users.fn.min('createdAt').as('first'))
        .where('role', '=', 'admin')
        .as('setUpAt'),
    )
    .executeTakeFirstOrThrow();
  const safeUntil = lastBackupAt ?? setUpAt ?? now;
  return { warning: backupWarning({ lastFailed: lastFailed === 1, safeUntil }, now), lastBackupAt };
}
