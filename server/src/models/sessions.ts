import { DAY_MS, shiftInstant } from '@pondok/core';
import { fingerprint, newToken } from '../lib/secrets';
import { prepared } from './prepared';
import type { Db, Tx } from './store';

/** A session ends this long after it was last used. */
export const SESSION_IDLE_MS = 60 * DAY_MS;

/** One row for each linked student, with the school's settings, so a request costs one query. */
export const readSession = prepared((db: Db, args: { tokenHash: string }) =>
  db
    .selectFrom('authSessions')
    .innerJoin('users', 'users.id', 'authSessions.userId')
    .crossJoin('school')
    .leftJoin('studentLinks', 'studentLinks.userId', 'users.id')
    .select([
      'users.id',
      'role',
      'mustChangePassword',
      'expiresAt',
      'studentId',
      'juzTable',
      'timezone',
    ])
    .where('tokenHash', '=', args.tokenHash)
    .where('users.active', '=', 1),
);

export async function openSession(tx: Tx, userId: string, now: string): Promise<string> {
  const token = newToken();
  const expiresAt = shiftInstant(now, SESSION_IDLE_MS);
  await tx
    .insertInto('authSessions')
    .values({ tokenHash: fingerprint(token), userId, expiresAt })
    .execute();
  return token;
}

export async function prolongSession(tx: Tx, tokenHash: string, now: string): Promise<void> {
  await tx
    .updateTable('authSessions')
    .set({ expiresAt: shiftInstant(now, SESSION_IDLE_MS) })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function endSessions(tx: Tx, userId: string, exceptHash = ''): Promise<void> {
  await tx
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', exceptHash)
    .execute();
}

/** Ends the account's sessions too, but for the one that chose the new password. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  password: { hash: string; temporary: boolean; keepSession?: string },
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ passwordHash: password.hash, mustChangePassword: Number(password.temporary) })
    .where('id', '=', userId)
    .execute();
  await endSessions(tx, userId, password.keepSession);
}
