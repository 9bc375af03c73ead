import { api, DAY_MS, type Endpoint } from '@pondok/core';
import type { Services, SignedInContext } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { fingerprint } from '../lib/secrets';
import { utcOffsetOf } from '../lib/zone';
import { prolongSession, readSession, SESSION_IDLE_MS } from '../models/sessions';

const OPEN_TO_A_TEMPORARY_PASSWORD: Endpoint[] = [
  api.getMe,
  api.getSchool,
  api.changePassword,
  api.signOut,
];

/** Read from the database on every request, so that ending a session takes effect at once. */
export async function identify(
  { store }: Services,
  authorization: string | undefined,
  target: Endpoint,
  now: string,
): Promise<SignedInContext> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  const tokenHash = fingerprint(token);
  const rows = await readSession(store.db, { tokenHash });
  const session = rows[0];
  if (!session || session.expiresAt <= now) throw new Refusal('signed_out');
  if (session.mustChangePassword && !OPEN_TO_A_TEMPORARY_PASSWORD.includes(target)) {
    throw new Refusal('password_change_required');
  }
  if (Date.parse(session.expiresAt) - Date.parse(now) < SESSION_IDLE_MS - DAY_MS) {
    // Reading must go on while writes wait or the disk is full; the next request tries again.
    void store.write((tx) => prolongSession(tx, tokenHash, now)).catch(() => {});
  }
  const studentIds = session.role === 'student' ? rows.flatMap((row) => row.studentId ?? []) : null;
  return {
    actor: { id: session.id, role: session.role, studentIds, sessionHash: tokenHash },
    school: { juzTable: session.juzTable, utcOffsetMinutes: utcOffsetOf(session.timezone) },
  };
}
