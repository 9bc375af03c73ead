import type { api } from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { hashPassword, passwordMatches } from '../lib/secrets';
import { replacePassword } from '../models/sessions';
import { readUser } from '../models/users';
import { limitGuesses } from './guessLimit';

export function getMe({ store, actor }: Call<typeof api.getMe>): Answer<typeof api.getMe> {
  return readUser(store.db, actor.id);
}

export function editMe({ store, actor, body }: Call<typeof api.editMe>): Answer<typeof api.editMe> {
  const prayerNotify = body.prayerNotify === undefined ? undefined : Number(body.prayerNotify);
  return store.write(async (tx) => {
    if (Object.keys(body).length > 0) {
      await tx
        .updateTable('users')
        .set({ ...body, prayerNotify })
        .where('id', '=', actor.id)
        .execute();
    }
    return readUser(tx, actor.id);
  });
}

export async function changePassword(
  call: Call<typeof api.changePassword>,
): Answer<typeof api.changePassword> {
  const { store, actor, body } = call;
  const { passwordHash } = await store.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  if (!(await limitGuesses(call, actor.id, () => passwordMatches(passwordHash, body.current)))) {
    throw Refusal.ofField('current', 'wrong_password');
  }
  const hash = await hashPassword(body.next);
  return store.write(async (tx) => {
    await replacePassword(tx, actor.id, { hash, temporary: false, keepSession: actor.sessionHash });
    return readUser(tx, actor.id);
  });
}
