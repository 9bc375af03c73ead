import type { User } from '@pondok/core';
import { readStored, store } from './storage';

// Outside the cache, so that falling back on the password does not switch the lock off.
const keyOf = ({ id }: User): string => `biometric-lock:${id}`;

export async function hasBiometricLock(user: User): Promise<boolean> {
  return user.role !== 'student' && (await readStored<boolean>(keyOf(user))) === true;
}

export function setBiometricLock(user: User, isOn: boolean): Promise<void> {
  return store(keyOf(user), isOn);
}
