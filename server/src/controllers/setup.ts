import type { api } from '@pondok/core';
import type { Answer, Call, Services } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { fingerprint, hashPassword } from '../lib/secrets';
import { lockSchool } from '../models/school';
import { openSession } from '../models/sessions';
import { hasAnyUser, insertUser, readUser } from '../models/users';
import { changeSchool } from './school';

export async function getHealth({
  store,
  isDemo,
}: Call<typeof api.getHealth>): Answer<typeof api.getHealth> {
  return { status: 'ok', setupNeeded: !(await hasAnyUser(store.db)), demo: isDemo };
}

export async function setUpSchool({
  store,
  body,
  setupCode,
  now,
}: Call<typeof api.setUpSchool>): Answer<typeof api.setUpSchool> {
  const { code, email, fullName, password, ...school } = body;
  if (fingerprint(code) !== fingerprint(setupCode)) throw new Refusal('bad_setup_link');
  const passwordHash = await hashPassword(password);
  return store.write(async (tx) => {
    await changeSchool(tx, school);
    if (await hasAnyUser(tx)) throw new Refusal('already_set_up');
    const id = await insertUser(
      tx,
      { email, fullName, role: 'admin', passwordHash, createdBy: null },
      now,
    );
    return { token: await openSession(tx, id, now), user: await readUser(tx, id) };
  });
}

/** The unattended set-up, from ADMIN_EMAIL and ADMIN_PASSWORD. A school in use is left alone. */
export async function makeFirstAdmin({ store, settings, clock }: Services): Promise<void> {
  if (!settings.firstAdmin || (await hasAnyUser(store.db))) return;
  const { email, password } = settings.firstAdmin;
  const passwordHash = await hashPassword(password);
  await store.write(async (tx) => {
    await lockSchool(tx);
    if (await hasAnyUser(tx)) return;
    await insertUser(
      tx,
      { email, fullName: 'Admin', role: 'admin', passwordHash, createdBy: null },
      clock(),
    );
  });
}
