import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { sql, type CompiledQuery } from 'kysely';
import type { Db } from './store';

// Closing undoes a transaction that failed halfway. Only plain fields of an error cross threads.
const RUNNER = `
  const { driver, file, readonly, queries } = require('node:worker_threads').workerData;
  let database;
  try {
    database = new (require(driver))(file, { readonly, fileMustExist: true });
    for (const { sql, parameters } of queries) database.prepare(sql).run(parameters);
  } catch ({ message, code }) {
    throw Object.assign(new Error(message), { code });
  } finally {
    database?.close();
  }`;

/** SQLite's calls block, so long work gets a thread and a connection of its own to `db`'s file. */
export async function runApart(
  db: Db,
  access: 'read' | 'write',
  statements: CompiledQuery[],
): Promise<void> {
  const { rows } = await sql<{ file: string }>`
    select file from pragma_database_list where name = 'main'`.execute(db);
  const workerData = {
    driver: createRequire(import.meta.url).resolve('better-sqlite3'),
    file: rows[0]!.file,
    readonly: access === 'read',
    queries: statements.map(({ sql: text, parameters }) => ({ sql: text, parameters })),
  };
  await once(new Worker(RUNNER, { eval: true, execArgv: [], workerData }), 'exit');
}
