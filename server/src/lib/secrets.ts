import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Nothing that reads as another character on a printed slip.
const LEGIBLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** argon2id at the library's defaults, which are OWASP's: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

let decoyHash: Promise<string> | undefined;

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  const matches = await verify(stored ?? (await (decoyHash ??= hash(newToken()))), password);
  return matches && stored !== null;
}

export function newTemporaryPassword(): string {
  return Array.from({ length: 10 }, () => LEGIBLE[randomInt(LEGIBLE.length)]).join('');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function fingerprint(value: string | Buffer): string {
  return digest('sha256', value, 'base64url');
}
