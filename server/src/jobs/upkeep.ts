import { HOUR_MS, MINUTE_MS, shiftInstant } from '@pondok/core';
import { FAILURE_WINDOW_MS } from '../controllers/guessLimit';
import { refreshStaleStandings } from '../controllers/standings';
import type { Services } from '../lib/call';
import type { Job } from './schedule';

function forgetExpired({ store, clock }: Services): Promise<void> {
  const now = clock();
  return store.write(async (tx) => {
    await tx.deleteFrom('authSessions').where('expiresAt', '<', now).execute();
    await tx
      .deleteFrom('failedSignIns')
      .where('failedAt', '<', shiftInstant(now, -FAILURE_WINDOW_MS))
      .execute();
  });
}

export const upkeepJobs: Job[] = [
  { name: 'expiry', everyMs: HOUR_MS, run: forgetExpired },
  { name: 'standings', everyMs: MINUTE_MS, run: refreshStaleStandings },
];
