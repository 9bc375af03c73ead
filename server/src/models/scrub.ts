import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { PERSONAL_TABLES, type PersonalTable } from './personalText';
import type { Db, Store } from './store';

/** A table of up to this many rows is rewritten in a fraction of a second. */
export const QUICK_REWRITE_ROWS = 20_000;

async function rewriteOnSqlite(db: Db, name: PersonalTable): Promise<void> {
  const table = sql.table(name);
  await sql`pragma foreign_keys = off`.execute(db);
  try {
    await db.transaction().execute(async (tx) => {
      await sql`create table rewriting as select * from ${table}`.execute(tx);
      await sql`delete from ${table}`.execute(tx);
      await sql`insert into ${table} select * from rewriting`.execute(tx);
      await sql`drop table rewriting`.execute(tx);
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

/** `analyze` replaces the sample values in the planner's statistics. A busy table is left for later. */
async function rewriteOnPostgres(db: Db, name: PersonalTable): Promise<void> {
  await sql`vacuum (full, analyze, skip_locked) ${sql.table(name)}`.execute(db);
}

async function isLongerThan(db: Db, name: PersonalTable, rows: number): Promise<boolean> {
  if (rows === Infinity) return false;
  const beyond = await sql`select 1 from ${sql.table(name)} limit 1 offset ${rows}`.execute(db);
  return beyond.rows.length > 0;
}

/** SQLite's write-ahead log keeps earlier versions of pages until it is cut. */
export async function emptyWriteAheadLog(store: Store): Promise<void> {
  if (store.engine !== 'sqlite') return;
  await store.alone((db) => sql`pragma wal_checkpoint(truncate)`.execute(db));
}

/**
 * Rewrites the tables that hold personal text. SQLite's secure_delete zeroes a row where it lies,
 * but not the copy that an earlier page split left behind; PostgreSQL zeroes nothing.
 */
export async function scrubFiles(store: Store, maxRows: number): Promise<void> {
  const rewrite = store.engine === 'sqlite' ? rewriteOnSqlite : rewriteOnPostgres;
  for (const name of PERSONAL_TABLES) {
    if (await isLongerThan(store.db, name, maxRows)) continue;
    await store.alone((db) => rewrite(db, name));
    await setImmediate();
  }
  await emptyWriteAheadLog(store);
}
