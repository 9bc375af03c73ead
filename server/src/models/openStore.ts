import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Settings } from '../config/settings';
import { OperatorError } from '../lib/operatorError';
import { appliedMigrations } from './migrate';
import { openSqliteStore } from './sqliteStore';
import type { Store } from './store';

export function databaseFileIn(dataDir: string): string {
  return path.join(dataDir, 'pondok.sqlite');
}

export async function openStore({ databaseUrl, dataDir }: Settings): Promise<Store> {
  if (databaseUrl) return (await import('./postgresStore')).openPostgresStore(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqliteStore(databaseFileIn(dataDir));
}

/** For a command that works on a school, and so must not make an empty one by mistake. */
export async function withExistingStore<Result>(
  settings: Settings,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const missing = `There is no school in ${settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir}. Run this with the server's own settings.`;
  if (!settings.databaseUrl && !existsSync(databaseFileIn(settings.dataDir))) {
    throw new OperatorError(missing);
  }
  return withStore(await openStore(settings), async (store) => {
    if ((await appliedMigrations(store.db)).length === 0) throw new OperatorError(missing);
    return work(store);
  });
}

export function withStore<Result>(
  store: Store,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  return work(store).finally(() => store.close());
}
