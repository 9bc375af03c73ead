import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../lib/operatorError';
import type { Store } from '../models/store';
import { databaseBytes, takeSnapshot } from './snapshot';

// A backup is a gzipped SQLite file on either engine. Gzip's checksum covers what SQLite's own
// check cannot see: a changed byte in a name, an amount or an image.

export const SCRATCH_PREFIX = '.pondok-scratch-';
const MEGABYTE = 1024 * 1024;
/** The snapshot and its packed copy lie side by side for a moment. */
const COPIES_AT_PEAK = 2;
const HEADROOM_BYTES = 50 * MEGABYTE;

/** Scratch on the disk where the result will live, so that it arrives whole, by renaming. */
export async function withScratchIn<Result>(
  folder: string,
  work: (scratch: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(path.join(folder, SCRATCH_PREFIX));
  return work(scratch).finally(() => rm(scratch, { recursive: true, force: true }));
}

export async function moveIntoPlace(from: string, to: string): Promise<void> {
  const file = await open(from, 'r+');
  await file.sync().finally(() => file.close());
  await rename(from, to);
}

/** A backup must not take the last of a disk that the school may be running on. */
async function requireRoom(store: Store, folder: string): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  const needed = COPIES_AT_PEAK * (await databaseBytes(store)) + HEADROOM_BYTES;
  if (bavail * bsize >= needed) return;
  throw new OperatorError(`A backup needs ${Math.ceil(needed / MEGABYTE)} MB free in ${folder}.`);
}

export function writeBackup(store: Store, file: string): Promise<void> {
  return withScratchIn(path.dirname(file), async (scratch) => {
    await requireRoom(store, path.dirname(file));
    const snapshot = path.join(scratch, 'snapshot');
    const packed = path.join(scratch, 'packed');
    await takeSnapshot(store, snapshot);
    await pipeline(
      createReadStream(snapshot),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(packed, { mode: 0o600 }),
    );
    await moveIntoPlace(packed, file);
  });
}

function requireSoundSchool(file: string): void {
  const database = new Sqlite(file);
  try {
    if (database.pragma('integrity_check', { simple: true }) !== 'ok') {
      throw new Error('its tables fail their check');
    }
    database.prepare('select 1 from school, kysely_migration');
  } finally {
    database.close();
  }
}

export async function unpackBackup(file: string, database: string): Promise<void> {
  try {
    await pipeline(
      createReadStream(file),
      createGunzip(),
      createWriteStream(database, { mode: 0o600 }),
    );
    requireSoundSchool(database);
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    // A missing file or a full disk is no fault of the backup.
    if (syscall) throw error;
    throw new OperatorError(
      `${file} is damaged, or is not a Pondok backup (${message}). Nothing was restored.`,
    );
  }
}
