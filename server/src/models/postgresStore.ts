import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db, Store, Tx } from './store';
import type { Tables } from './tables';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 5;

export function openPostgresStore(connectionString: string): Store {
  // Counts and sums of rupiah stay far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that used it; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  async function write<Result>(work: (tx: Tx) => Promise<Result>, retries = 0): Promise<Result> {
    try {
      return await db.transaction().execute((tx) => work(tx as Db as Tx));
    } catch (error) {
      const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (deadlocked && retries < DEADLOCK_RETRIES) return write(work, retries + 1);
      throw error;
    }
  }

  return { engine: 'postgres', db, write, alone: (work) => work(db), close: () => db.destroy() };
}
