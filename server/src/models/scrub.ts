import { sql, type RawBuilder } from 'kysely';
import { PERSONAL_TABLES, type PersonalTable } from './personalText';
import { runApart } from './sqliteApart';
import type { Db, Store } from './store';

/** A table of up to this many rows is rewritten in a fraction of a second. */
export const QUICK_REWRITE_ROWS = 20_000;

/** The indexes are built afresh, which is many times quicker than filling them row by row. */
async function rewriteOf(db: Db, name: PersonalTable): Promise<RawBuilder<unknown>[]> {
  const table = sql.table(name);
  const { rows: indexes } = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_master
    where type = 'index' and tbl_name = ${name} and sql is not null`.execute(db);
  return [
    sql`begin immediate`,
    ...indexes.map((index) => sql`drop index ${sql.id(index.name)}`),
    sql`create table rewriting as select * from ${table}`,
    sql`delete from ${table}`,
    sql`insert into ${table} select * from rewriting`,
    sql`drop table rewriting`,
    ...indexes.map((index) => sql.raw(index.sql)),
    sql`commit`,
  ];
}

/** Other writes wait for it, and reads go on. The log keeps earlier versions of pages until it is cut. */
async function scrubOnSqlite(db: Db, names: PersonalTable[]): Promise<void> {
  const rewrites = await Promise.all(names.map((name) => rewriteOf(db, name)));
  const statements = [
    sql`pragma synchronous = full`,
    sql`pragma secure_delete = on`,
    sql`pragma foreign_keys = off`,
    ...rewrites.flat(),
    sql`pragma wal_checkpoint(truncate)`,
  ];
  return runApart(
    db,
    'write',
    statements.map((statement) => statement.compile(db)),
  );
}

/** `analyze` replaces the sample values in the planner's statistics. A busy table is left for later. */
async function scrubOnPostgres(db: Db, names: PersonalTable[]): Promise<void> {
  for (const name of names) {
    await sql`vacuum (full, analyze, skip_locked) ${sql.table(name)}`.execute(db);
  }
}

async function isLongerThan(db: Db, name: PersonalTable, rows: number): Promise<boolean> {
  if (rows === Infinity) return false;
  const beyond = await sql`select 1 from ${sql.table(name)} limit 1 offset ${rows}`.execute(db);
  return beyond.rows.length > 0;
}

export async function emptyWriteAheadLog(store: Store): Promise<void> {
  if (store.engine === 'sqlite') await store.alone((db) => scrubOnSqlite(db, []));
}

/**
 * Rewrites the tables that hold personal text. SQLite's secure_delete zeroes a row where it lies,
 * but not the copy that an earlier page split left behind; PostgreSQL zeroes nothing.
 */
export async function scrubFiles(store: Store, maxRows: number): Promise<void> {
  const names: PersonalTable[] = [];
  for (const name of PERSONAL_TABLES) {
    if (!(await isLongerThan(store.db, name, maxRows))) names.push(name);
  }
  const scrub = store.engine === 'sqlite' ? scrubOnSqlite : scrubOnPostgres;
  await store.alone((db) => scrub(db, names));
}
