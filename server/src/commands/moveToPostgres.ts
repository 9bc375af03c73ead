import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { upgradeDatabase } from '../backups/upgrade';
import type { Settings } from '../config/settings';
import { OperatorError } from '../lib/operatorError';
import { copyToPostgres } from '../models/copyRows';
import { migrate, schemaAge } from '../models/migrate';
import { databaseFileIn, openStore, withExistingStore, withStore } from '../models/openStore';
import type { Db } from '../models/store';
import { hasAnyUser } from '../models/users';
import { createServices } from '../services';

/** A server that still had the file would go on taking writes that the copy lacks. */
function openExclusively(file: string): Sqlite.Database {
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    return database.exec('begin exclusive');
  } catch (error) {
    database.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`${file} is in use. Stop the server first.`);
  }
}

async function requireNoSchool(db: Db): Promise<void> {
  if (!(await hasAnyUser(db))) return;
  throw new OperatorError(
    'DATABASE_URL already holds a school, which is never overwritten. Name an empty database.',
  );
}

/** All or nothing: one transaction copies every table of an up-to-date SQLite file. */
export async function loadIntoPostgres(settings: Settings, file: string): Promise<void> {
  const source = openExclusively(file);
  await withStore(await openStore(settings), async (store) => {
    if ((await schemaAge(store.db)) !== 'empty') await requireNoSchool(store.db);
    await migrate(store);
    await store.alone((db) =>
      db.transaction().execute(async (target) => {
        await sql`lock table users`.execute(target);
        await requireNoSchool(target);
        await copyToPostgres(source, target);
      }),
    );
  }).finally(() => source.close());
}

export async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) {
    throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move into.');
  }
  const file = databaseFileIn(settings.dataDir);
  await withExistingStore({ ...settings, databaseUrl: undefined }, (store) =>
    upgradeDatabase(createServices(settings, store)),
  );
  await loadIntoPostgres(settings, file);
  console.log(`The school is now in PostgreSQL. Keep DATABASE_URL set from now on.
${file} is no longer used: delete it once you have checked the move.`);
}
