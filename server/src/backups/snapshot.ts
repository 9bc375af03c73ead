import { sql } from 'kysely';
import { copyFromPostgres } from '../models/copyRows';
import { appliedMigrations, migrate, schemaAge } from '../models/migrate';
import { withStore } from '../models/openStore';
import { runApart } from '../models/sqliteApart';
import { openSqliteStore } from '../models/sqliteStore';
import type { Store } from '../models/store';

// Unlike a copy of the pages, this reads every row: a damaged database fails its backup instead of
// quietly replacing the good ones.
function snapshotOfSqlite({ db }: Store, file: string): Promise<void> {
  return runApart(db, 'read', [sql`vacuum into ${file}`.compile(db)]);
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
