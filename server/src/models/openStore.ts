import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Settings } from '../config/settings';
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
