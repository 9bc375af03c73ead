import { HOUR_MS, shiftInstant, UNATTACHED_UPLOAD_HOURS } from '@pondok/core';
import { sql } from 'kysely';
import type { Services } from '../lib/call';
import { mapInSlices } from '../lib/chunks';
import type { Job } from './schedule';

const IMAGES_PER_WRITE = 10;

export async function clearUnattachedUploads({ store, clock }: Services): Promise<void> {
  const abandoned = await store.db
    .selectFrom('media')
    .select('id')
    .where('attached', '=', sql.lit(0))
    .where('uploadedAt', '<', shiftInstant(clock(), -UNATTACHED_UPLOAD_HOURS * HOUR_MS))
    .execute();
  const ids = abandoned.map(({ id }) => id);
  await mapInSlices(ids, IMAGES_PER_WRITE, (slice) =>
    store.write((tx) =>
      tx.deleteFrom('media').where('id', 'in', slice).where('attached', '=', 0).execute(),
    ),
  );
}

export const mediaJobs: Job[] = [
  { name: 'uploads', everyMs: HOUR_MS, run: clearUnattachedUploads },
];
