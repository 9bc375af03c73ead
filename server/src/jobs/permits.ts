import { setImmediate } from 'node:timers/promises';
import { advanceAndAnnounce } from '../controllers/permitNotices';
import type { Services } from '../lib/call';
import { isOverdueAt } from '../models/permitConditions';
import { lockPermits } from '../models/permitEvents';
import type { Job } from './schedule';

/** What one write stores is delivered together, so this many ring a phone once. */
const PERMITS_A_WRITE = 1000;

/** Turning late and its notices are one write, so each missed deadline is told exactly once. */
export async function markLatePermits({ store, clock }: Services): Promise<void> {
  const now = clock();
  const overdue = store.db.selectFrom('permits').select('id').where(isOverdueAt(now)).limit(1);
  while (await overdue.executeTakeFirst()) {
    await store.write(async (tx) => {
      const permits = await lockPermits(tx)
        .where(isOverdueAt(now))
        .orderBy('expectedReturnAt')
        .orderBy('id')
        .limit(PERMITS_A_WRITE)
        .execute();
      await advanceAndAnnounce(tx, permits, { action: 'late', at: now, by: null });
    });
    await setImmediate();
  }
}

export const permitsJobs: Job[] = [{ name: 'late permits', everyMs: 5000, run: markLatePermits }];
