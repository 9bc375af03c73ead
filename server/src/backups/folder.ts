import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, shiftInstant } from '@pondok/core';
import type { Services } from '../lib/call';
import { SCRATCH_PREFIX, writeBackup } from './archive';

const OUR_BACKUP = /^pondok-\d{4}-\d\d-\d\dT\d{6}Z(-before-upgrade)?\.sqlite\.gz$/;

/** Names sort by time. */
function nameAt(instant: string): string {
  return `pondok-${instant.slice(0, 19).replaceAll(':', '')}Z`;
}

export async function addToBackupFolder(
  { store, settings, clock }: Services,
  suffix: '' | '-before-upgrade' = '',
): Promise<string> {
  const file = path.join(settings.backupDir, `${nameAt(clock())}${suffix}.sqlite.gz`);
  await writeBackup(store, file);
  return file;
}

/** The newest backup stays however old it is, and files with other names are never touched. */
export async function pruneBackupFolder({ settings, clock }: Services): Promise<void> {
  const { backupDir, backupKeepDays } = settings;
  if (!existsSync(backupDir)) return;
  const names = (await readdir(backupDir)).sort();
  const oldestKept = nameAt(shiftInstant(clock(), -backupKeepDays * DAY_MS));
  for (const name of names.filter((name) => OUR_BACKUP.test(name)).slice(0, -1)) {
    if (name < oldestKept) await rm(path.join(backupDir, name), { force: true });
  }
  // Left by a server that was killed in mid-backup.
  for (const name of names.filter((name) => name.startsWith(SCRATCH_PREFIX))) {
    const scratch = path.join(backupDir, name);
    const { mtimeMs } = await stat(scratch);
    if (mtimeMs < Date.now() - DAY_MS) await rm(scratch, { recursive: true, force: true });
  }
}
