import type { Settings } from '../config/settings';
import { OperatorError } from '../lib/operatorError';
import { hashPassword, newTemporaryPassword } from '../lib/secrets';
import { schemaAge } from '../models/migrate';
import { withExistingStore } from '../models/openStore';
import { replacePassword } from '../models/sessions';

export function resetPassword(settings: Settings, typed: string): Promise<void> {
  const email = typed.trim().toLowerCase();
  return withExistingStore(settings, async (store) => {
    await schemaAge(store.db);
    const accounts = store.db.selectFrom('users').select(['id', 'email']).where('active', '=', 1);
    const account = await accounts.where('email', '=', email).executeTakeFirst();
    if (!account) {
      const admins = await accounts.where('role', '=', 'admin').orderBy('email').execute();
      const emails = admins.map((admin) => admin.email).join(', ') || 'none yet';
      throw new OperatorError(`No active account has that email. Administrators: ${emails}`);
    }
    const password = newTemporaryPassword();
    const hash = await hashPassword(password);
    await store.write(async (tx) => {
      await replacePassword(tx, account.id, { hash, temporary: true });
      // Failed tries are stored under a hash of address and email, so one account's cannot be picked out.
      await tx.deleteFrom('failedSignIns').execute();
    });
    console.log(`Temporary password for ${email}: ${password}`);
  });
}
