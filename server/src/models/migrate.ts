import { Migrator } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Store } from './store';

export async function migrate(store: Store): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await store.alone((db) => new Migrator({ db, provider }).migrateToLatest());
  if (error) throw error;
}
