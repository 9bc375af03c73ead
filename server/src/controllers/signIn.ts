import type { api } from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { passwordMatches } from '../lib/secrets';
import { openSession } from '../models/sessions';
import { readUser } from '../models/users';
import { limitGuesses } from './guessLimit';

export async function signIn(call: Call<typeof api.signIn>): Answer<typeof api.signIn> {
  const { store, body, now } = call;
  const account = await store.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', body.email)
    .where('active', '=', 1)
    .executeTakeFirst();
  const isRight = await limitGuesses(call, body.email, () =>
    passwordMatches(account?.passwordHash ?? null, body.password),
  );
  if (!account || !isRight) throw new Refusal('wrong_credentials');
  return store.write(async (tx) => {
    // The password may have been reset while it was being checked.
    const unchanged = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .where('active', '=', 1)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!unchanged) throw new Refusal('wrong_credentials');
    return { token: await openSession(tx, account.id, now), user: await readUser(tx, account.id) };
  });
}

export function signOut({ store, actor }: Call<typeof api.signOut>): Answer<typeof api.signOut> {
  return store.write(async (tx) => {
    await tx.updateTable('users').set({ pushToken: null }).where('id', '=', actor.id).execute();
    await tx.deleteFrom('authSessions').where('tokenHash', '=', actor.sessionHash).execute();
  });
}
