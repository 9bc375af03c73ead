import { HOUR_MS, mediaUrlOf, shiftInstant, type api } from '@pondok/core';
import { Download, type Actor, type Answer, type Call } from '../lib/call';
import { newId } from '../lib/ids';
import { cleanImage } from '../lib/images';
import { found, Refusal } from '../lib/refusal';
import { fingerprint } from '../lib/secrets';
import type { Db } from '../models/store';

export const UPLOADS_PER_HOUR = { payer: 120, staff: 1200 };

/** Counted from the stored images, so the limit is the same on every server. */
async function requireAllowance(db: Db, actor: Actor, now: string): Promise<void> {
  const { uploads } = await db
    .selectFrom('media')
    .select((row) => row.fn.countAll<number>().as('uploads'))
    .where('uploadedBy', '=', actor.id)
    .where('uploadedAt', '>', shiftInstant(now, -HOUR_MS))
    .executeTakeFirstOrThrow();
  if (uploads >= UPLOADS_PER_HOUR[actor.role === 'student' ? 'payer' : 'staff']) {
    throw new Refusal('too_many_uploads');
  }
}

export async function uploadImage({
  store,
  actor,
  file,
  now,
}: Call<typeof api.uploadImage>): Answer<typeof api.uploadImage> {
  // Asked before decoding to spare the work, and again under the lock so a burst cannot outrun it.
  await requireAllowance(store.db, actor, now);
  const image = { id: newId(), hash: fingerprint(file), ...(await cleanImage(file)) };
  await store.write(async (tx) => {
    await tx.selectFrom('users').select('id').where('id', '=', actor.id).forNoKeyUpdate().execute();
    await requireAllowance(tx, actor, now);
    await tx
      .insertInto('media')
      .values({ ...image, uploadedBy: actor.id, uploadedAt: now, attached: 0 })
      .execute();
  });
  return { url: mediaUrlOf(image.id) };
}

export async function getImage({
  store,
  params,
}: Call<typeof api.getImage>): Answer<typeof api.getImage> {
  const query = store.db.selectFrom('media').select(['type', 'bytes']).where('id', '=', params.id);
  const { type, bytes } = found(await query.executeTakeFirst());
  return new Download(bytes, { type });
}

export async function getThumbnail({
  store,
  params,
}: Call<typeof api.getThumbnail>): Answer<typeof api.getThumbnail> {
  const query = store.db.selectFrom('media').select('thumbnail').where('id', '=', params.id);
  return new Download(found(await query.executeTakeFirst()).thumbnail);
}
