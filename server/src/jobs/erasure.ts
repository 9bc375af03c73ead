import { DAY_MS, HOUR_MS, shiftInstant, wallClockAt } from '@pondok/core';
import type { Services } from '../lib/call';
import { clearErasableImages, erasableImages } from '../models/erasure';
import { readSchool } from '../models/school';
import { emptyWriteAheadLog, QUICK_REWRITE_ROWS, scrubFiles } from '../models/scrub';
import type { Job } from './schedule';

const QUIET_HOUR = 'T01:';

export async function clearReviewedProofs({ store, isDemo }: Services): Promise<void> {
  if ((await erasableImages(store.db)).length === 0) return;
  await store.write(clearErasableImages);
  if (!isDemo) await emptyWriteAheadLog(store);
}

/** Repeats a scrub that a crash or a busy file cut short, and at night takes on the long tables. */
export async function scrubAfterErasures({ store, clock, isDemo }: Services): Promise<void> {
  const now = clock();
  const isQuiet = wallClockAt(await readSchool(store.db), now).includes(QUIET_HOUR);
  const recent = await store.db
    .selectFrom('users')
    .select('id')
    .where('erasedAt', '>', shiftInstant(now, isQuiet ? -3 * DAY_MS : -2 * HOUR_MS))
    .executeTakeFirst();
  if (recent && !isDemo) await scrubFiles(store, isQuiet ? Infinity : QUICK_REWRITE_ROWS);
}

export const erasureJobs: Job[] = [
  { name: 'erased proofs', everyMs: 15_000, run: clearReviewedProofs },
  { name: 'scrub', everyMs: HOUR_MS, run: scrubAfterErasures },
];
