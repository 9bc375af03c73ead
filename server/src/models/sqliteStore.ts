import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { groupCommit } from './groupCommit';
import { sqliteDialect } from './sqliteDialect';
import type { Store, Tx } from './store';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';

/** SQLite goes on writing to a file that has been deleted or replaced, and those writes are lost. */
function requireSameFile(file: string): () => void {
  const opened = statSync(file).ino;
  return () => {
    if (statSync(file, { throwIfNoEntry: false })?.ino === opened) return;
    throw new Sqlite.SqliteError('The database file is gone', 'SQLITE_READONLY_DBMOVED');
  };
}

export function openSqliteStore(file: string): Store {
  const writing = new Sqlite(file);
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // Erased text must not linger in freed pages.
  writing.pragma('secure_delete = ON');
  // Savepoint journals stay off the disk.
  writing.pragma('temp_store = MEMORY');
  // A second connection sees only what is committed; a database in memory can have just one.
  const reading = file === IN_MEMORY ? writing : new Sqlite(file, { readonly: true });
  const dialects = [sqliteDialect(writing), sqliteDialect(reading)] as const;
  const writer = new Kysely<Tables>({ dialect: dialects[0] });
  const queue = groupCommit(writing, file === IN_MEMORY ? () => {} : requireSameFile(file));
  return {
    engine: 'sqlite',
    db: new Kysely<Tables>({ dialect: dialects[1] }),
    write: (work) => queue.inTransaction(() => work(writer as Tx)),
    // This is where the schema changes, and a cached statement would keep its old column names.
    alone: (work) =>
      queue.alone(() =>
        work(writer).finally(() => dialects.forEach((each) => each.forgetStatements())),
      ),
    close: () =>
      queue.alone(async () => {
        reading.close();
        writing.close();
      }),
  };
}
