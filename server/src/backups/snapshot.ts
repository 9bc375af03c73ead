import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import { copyFromPostgres } from '../models/copyRows';
import { appliedMigrations, migrate, schemaAge } from '../models/migrate';
import { withStore } from '../models/openStore';
import { openSqliteStore } from '../models/sqliteStore';
import type { Store } from '../models/store';

// SQLite's calls block, so the copy gets a thread of its own. Unlike a copy of the pages, it reads
// every row: a damaged database fails its backup instead of quietly replacing the good ones.
const VACUUM_INTO = `
  const { driver, source, file } = require('node:worker_threads').workerData;
  try {
    const database = new (require(driver))(source, { readonly: true });
    database.prepare('vacuum into ?').run(file);
    database.close();
  } catch ({ message, code }) {
    throw Object.assign(new Error(message), { code });
  }`;

async function snapshotOfSqlite({ db }: Store, file: string): Promise<void> {
  const { rows } = await sql<{ file: string }>`
    select file from pragma_database_list where name = 'main'`.execute(db);
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const workerData = { driver, source: rows[0]!.file, file };
  await once(new Worker(VACUUM_INTO, { eval: true, workerData }), 'exit');
}

function snapshotOfPostgres(store: Store, file: string): Promise<void> {
  return store.alone((db) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (source) => {
        await schemaAge(source);
        const version = (await appliedMigrations(source)).at(-1);
        await withStore(openSqliteStore(file), (copy) => migrate(copy, version));
        await copyFromPostgres(source, file);
      }),
  );
}

/** Writes the school as it is at one instant to a new SQLite file, while it goes on serving. */
export function takeSnapshot(store: Store, file: string): Promise<void> {
  return (store.engine === 'sqlite' ? snapshotOfSqlite : snapshotOfPostgres)(store, file);
}

export async function databaseBytes({ engine, db }: Store): Promise<number> {
  const size =
    engine === 'sqlite'
      ? sql`select page_count * page_size from pragma_page_count, pragma_page_size`
      : sql`select pg_database_size(current_database())`;
  const { rows } = await sql<{ bytes: number }>`select (${size}) as bytes`.execute(db);
  return rows[0]!.bytes;
}
