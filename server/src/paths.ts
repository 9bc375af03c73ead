import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The package's root, which is two levels up from both server/src and dist/server. */
export const PACKAGE_DIR = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = path.join(PACKAGE_DIR, 'dist', 'web');

export function packageVersion(): string {
  return JSON.parse(readFileSync(path.join(PACKAGE_DIR, 'package.json'), 'utf8')).version;
}
