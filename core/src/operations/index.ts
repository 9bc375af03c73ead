import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { endpoint } from '../contract/endpoint';
import { dateAt, DAY_MS, instantOf, shiftDate, shiftInstant, type SchoolZone } from '../time';

export const operationsProblems = {
  https_required: [403, 'This server only answers over HTTPS'],
} as const satisfies ProblemTable;

export const operationsApi = {
  getApiDescription: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API, described in OpenAPI 3.1',
    roles: 'public',
    reply: z.looseObject({ openapi: z.string() }),
  }),
};

/** On the school's clock, while everyone sleeps. */
const BACKUP_TIME = '02:00';
const BACKUP_STALE_MS = 2 * DAY_MS;

export const backupAttentionSchema = z.object({
  warning: z.enum(['failed', 'stale']).nullable(),
  lastBackupAt: z.string().nullable(),
});
export type BackupAttention = z.output<typeof backupAttentionSchema>;

/** A server that was off at the hour catches up when it starts. */
export function isBackupDue(zone: SchoolZone, lastBackupAt: string | null, now: string): boolean {
  const today = dateAt(zone, now);
  const day = instantOf(zone, today, BACKUP_TIME) <= now ? today : shiftDate(today, -1);
  return lastBackupAt === null || lastBackupAt < instantOf(zone, day, BACKUP_TIME);
}

/** `safeUntil` is the last backup, or the school's set-up while there has been none. */
export function backupWarning(
  { lastFailed, safeUntil }: { lastFailed: boolean; safeUntil: string },
  now: string,
): BackupAttention['warning'] {
  if (lastFailed) return 'failed';
  return safeUntil < shiftInstant(now, -BACKUP_STALE_MS) ? 'stale' : null;
}
