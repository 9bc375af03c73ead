import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { OperatorError } from '../lib/operatorError';
import { MIGRATIONS } from './migrations';
import type { Db, Store } from './store';

export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Refuses a database that a later version has changed, which this one could misread or spoil. */
export async function schemaAge(db: Db): Promise<'empty' | 'older' | 'current'> {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw new OperatorError(
      `This database comes from a newer Pondok (it has migration ${unknown}). Install that version, or restore the backup taken before the upgrade.`,
    );
  }
  if (applied.length === 0) return 'empty';
  return applied.length < Object.keys(MIGRATIONS).length ? 'older' : 'current';
}

export async function migrate(store: Store, upTo?: string): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await store.alone((db) => {
    const migrator = new Migrator({ db, provider });
    return upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest();
  });
  if (error) throw error;
}
