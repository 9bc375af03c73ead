import { MINUTE_MS } from '@pondok/core';
import { addToBackupFolder, pruneBackupFolder } from '../backups/folder';
import type { Services } from '../lib/call';
import {
  claimBackup,
  isBackupWanted,
  recordBackup,
  recordFailedBackup,
} from '../models/backupState';
import type { Job } from './schedule';

async function backUpIfDue(services: Services): Promise<void> {
  const { store, clock, log } = services;
  const now = clock();
  if (!(await isBackupWanted(store.db, now))) return;
  if (!(await store.write((tx) => claimBackup(tx, now)))) return;
  try {
    const file = await addToBackupFolder(services);
    await store.write((tx) => recordBackup(tx, now));
    log(`backed up to ${file}`);
  } catch (error) {
    // These messages name files and tables, never a row's contents.
    log(`the backup failed: ${(error as Error).message}`);
    await store.write(recordFailedBackup);
  }
}

export const backupJob: Job = {
  name: 'backup',
  everyMs: 10 * MINUTE_MS,
  async run(services) {
    if (services.isDemo) return;
    await backUpIfDue(services).finally(() => pruneBackupFolder(services));
  },
};

export const operationsJobs: Job[] = [backupJob];
