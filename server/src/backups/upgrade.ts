import { sql } from 'kysely';
import type { Services } from '../lib/call';
import { OperatorError } from '../lib/operatorError';
import { migrate, schemaAge } from '../models/migrate';
import type { Store } from '../models/store';
import { addToBackupFolder } from './folder';

/** Servers that start together take turns, and the second finds nothing left to do. */
function oneServerAtATime(store: Store, work: () => Promise<void>): Promise<void> {
  if (store.engine === 'sqlite') return work();
  return store.alone((db) =>
    db.transaction().execute(async (tx) => {
      await sql`select pg_advisory_xact_lock(hashtext('pondok upgrade'))`.execute(tx);
      await work();
    }),
  );
}

/** Brings the tables up to this version, but never without a backup of the old ones. */
export function upgradeDatabase(services: Services): Promise<void> {
  const { store, log } = services;
  return oneServerAtATime(store, async () => {
    const age = await schemaAge(store.db);
    if (age === 'current') return;
    if (age === 'older') {
      const file = await addToBackupFolder(services, '-before-upgrade').catch((error: Error) => {
        throw new OperatorError(
          `The database needs an upgrade, but it could not be backed up first, so nothing was changed. ${error.message}`,
        );
      });
      log(`backed up to ${file} before upgrading the database`);
    }
    await migrate(store);
  });
}
