import type { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db, Store, Tx } from './store';
import type { Tables } from './tables';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 5;
/** Under the app's 15 seconds, so that a phone hears 503 rather than nothing. */
const PATIENCE_MS = 12_000;

function openPool(config: pg.PoolConfig): pg.Pool {
  // Counts and sums of rupiah stay far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    ...config,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
    connectionTimeoutMillis: PATIENCE_MS,
  });
  // A lost connection fails the query that used it; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Not pg's `query_timeout`, which hands the stuck connection back to the pool, transaction and all. */
function hangUpOnSilence(pool: pg.Pool): pg.Pool {
  const socketOf = (client: pg.PoolClient): Socket =>
    (client as unknown as pg.Client).connection.stream as Socket;
  return pool
    .on('connect', (client) => socketOf(client).on('timeout', () => socketOf(client).destroy()))
    .on('acquire', (client) => socketOf(client).setTimeout(PATIENCE_MS))
    .on('release', (_error, client) => socketOf(client).setTimeout(0));
}

function queriesOn(pool: pg.Pool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgresStore(connectionString: string): Store {
  const db = queriesOn(
    // The database frees the locks of a server that vanished in mid-transaction.
    hangUpOnSilence(openPool({ connectionString, idle_in_transaction_session_timeout: 60_000 })),
  );
  // Migrations and backups take as long as they take.
  const unhurried = queriesOn(openPool({ connectionString }));

  async function write<Result>(work: (tx: Tx) => Promise<Result>, retries = 0): Promise<Result> {
    try {
      return await db.transaction().execute((tx) => work(tx as Db as Tx));
    } catch (error) {
      const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (deadlocked && retries < DEADLOCK_RETRIES) return write(work, retries + 1);
      throw error;
    }
  }

  return {
    engine: 'postgres',
    db,
    write,
    alone: (work) => work(unhurried),
    close: async () => void (await Promise.all([db.destroy(), unhurried.destroy()])),
  };
}
