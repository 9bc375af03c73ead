import { api, type SignedIn } from '@pondok/core';
import { create } from 'zustand';
import { forgetOpenedLink } from '../device/address';
import { reportError } from '../device/crashReports';
import { forgetFiles } from '../device/files';
import { clearNotifications } from '../device/notifications';
import { tokenVault } from '../device/tokenVault';
import { forgetReplies, request } from '../http';
import { useSession, type Account } from './account';
import { hasBiometricLock } from './biometricLock';
import { usePreferences } from './preferences';
import { CACHE, forgetAllUnder, readStored, store } from './storage';

const PROFILE = `${CACHE}profile`;

type Profile = Omit<Account, 'token'>;

/** A stored session that is not open yet, and why. */
export const useHeldSession = create<{ held: 'locked' | 'unreadable' | null; email: string }>(
  () => ({ held: null, email: '' }),
);

/** Needs no signal, and no unlock: the background inbox check has nobody to ask. */
export async function readStoredAccount(): Promise<Account | null> {
  const [token, profile] = await Promise.all([tokenVault.read(), readStored<Profile>(PROFILE)]);
  return token && profile ? { token, ...profile } : null;
}

/** A token that is locked, or cannot be read just now, stays in place for another try. */
export async function restoreSession(unlock = async () => false): Promise<void> {
  try {
    const user = (await readStored<Profile>(PROFILE))?.user;
    const isLocked = user && (await hasBiometricLock(user)) && !(await unlock());
    const account = isLocked ? null : await readStoredAccount();
    useHeldSession.setState({
      held: isLocked ? 'locked' : null,
      email: (isLocked && user.email) || '',
    });
    useSession.setState({ account });
  } catch (error) {
    reportError(error);
    useHeldSession.setState({ held: 'unreadable' });
    useSession.setState({ account: null });
  }
}

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  const school = await request(api.getSchool, { token });
  await forgetAllUnder(CACHE);
  await Promise.all([tokenVault.write(token), store(PROFILE, { user, school })]);
  if (user.language) usePreferences.setState({ language: user.language });
  useSession.setState({ account: { token, user, school }, expired: false });
  useHeldSession.setState({ held: null, email: '' });
}

/** Call with the reply of anything that changes the account or the school. */
export async function updateProfile(changes: Partial<Profile>): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const { token, ...profile } = { ...account, ...changes };
  if (JSON.stringify({ token, ...profile }) === JSON.stringify(account)) return;
  useSession.setState({ account: { token, ...profile } });
  await store(PROFILE, profile);
}

export async function refreshProfile(): Promise<void> {
  const [user, school] = await Promise.all([request(api.getMe), request(api.getSchool)]);
  await updateProfile({ user, school });
}

/** Leaves nothing of the account on the device but its waiting deposits. */
export async function dropSession(): Promise<void> {
  useSession.setState({ account: null });
  forgetReplies();
  await Promise.allSettled([
    tokenVault.clear(),
    forgetAllUnder(CACHE),
    forgetFiles(),
    clearNotifications(),
  ]);
}

export async function signOut(): Promise<void> {
  // Signing out must work with no signal too; the token is then simply forgotten.
  request(api.signOut).catch(() => {});
  await dropSession();
  forgetOpenedLink();
}
