import { existsSync } from 'node:fs';
import path from 'node:path';
import { moveIntoPlace, unpackBackup, withScratchIn } from '../backups/archive';
import type { Settings } from '../config/settings';
import { OperatorError } from '../lib/operatorError';
import { forgetBackups } from '../models/backupState';
import { migrate, schemaAge } from '../models/migrate';
import { databaseFileIn, withStore } from '../models/openStore';
import { readSchool } from '../models/school';
import { openSqliteStore } from '../models/sqliteStore';
import { loadIntoPostgres } from './moveToPostgres';
import { typedPath } from './typedPath';

function requireNoDatabaseIn(dataDir: string): void {
  const database = databaseFileIn(dataDir);
  // SQLite would replay a log left behind by the old database over the restored one.
  const found = [database, `${database}-wal`].find(existsSync);
  if (!found) return;
  throw new OperatorError(
    `${found} exists, and a restore never overwrites a school. Stop the server and move that whole folder aside, or set DATA_DIR to an empty one.`,
  );
}

export async function restore(settings: Settings, typed: string): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl) requireNoDatabaseIn(dataDir);
  await withScratchIn(dataDir, async (scratch) => {
    const unpacked = path.join(scratch, 'unpacked');
    await unpackBackup(typedPath(typed), unpacked);
    const { name } = await withStore(openSqliteStore(unpacked), async (store) => {
      if ((await schemaAge(store.db)) !== 'current') await migrate(store);
      await store.write(forgetBackups);
      return readSchool(store.db);
    });
    if (databaseUrl) {
      await loadIntoPostgres(settings, unpacked);
    } else {
      requireNoDatabaseIn(dataDir);
      await moveIntoPlace(unpacked, databaseFileIn(dataDir));
    }
    console.log(`Restored ${name} into ${databaseUrl ? 'PostgreSQL' : dataDir}`);
  });
}
