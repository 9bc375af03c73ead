import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set it to a PostgreSQL server's address, and each test gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function onPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The environment for a server with an empty database, and the way to throw it away. */
export async function emptyDatabase({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'pondok-'));
  const name = `pondok_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await onPostgres(`create database ${name}`);
  const DATABASE_URL = postgres
    ? Object.assign(new URL(POSTGRES_URL), { pathname: name }).href
    : '';
  return {
    env: { PORT: '0', HOST: '127.0.0.1', DATA_DIR, DATABASE_URL },
    async discard() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (postgres) await onPostgres(`drop database ${name} with (force)`);
    },
  };
}
