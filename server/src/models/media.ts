import { mediaIdOf } from '@pondok/core';
import type { Actor } from '../lib/call';
import { Refusal } from '../lib/refusal';
import type { Tx } from './store';

interface Attachment {
  actor: Pick<Actor, 'id' | 'role'>;
  url: string;
  studentId: string;
  /** The body's field that a refusal names. */
  field: string;
}

/** Keeps an upload for good and opens it to the student's accounts. Call it once for each student. */
export async function attachMedia(
  tx: Tx,
  { actor, url, studentId, field }: Attachment,
): Promise<{ id: string; hash: string }> {
  const image = await tx
    .selectFrom('media')
    .select(['id', 'hash', 'uploadedBy', 'attached'])
    .where('id', '=', mediaIdOf(url))
    .forNoKeyUpdate()
    .executeTakeFirst();
  // Another's upload is refused like an unknown one, so that its existence is not given away.
  if (!image || (actor.role === 'student' && image.uploadedBy !== actor.id)) {
    throw Refusal.ofField(field, 'unknown_image');
  }
  if (!image.attached) {
    await tx.updateTable('media').set({ attached: 1 }).where('id', '=', image.id).execute();
  }
  await tx
    .insertInto('mediaLinks')
    .values({ mediaId: image.id, studentId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { id: image.id, hash: image.hash };
}
