import { existsSync } from 'node:fs';
import path from 'node:path';

const BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

/** Undefined leaves Playwright to use the copy that it downloaded. */
export function browserOnPath(): string | undefined {
  return findOnPath(...BROWSERS);
}
