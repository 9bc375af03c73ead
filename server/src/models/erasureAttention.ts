import type { Attention } from '@pondok/core';
import type { Db } from './store';

export function erasureAttention(db: Db): Promise<Attention['erasure']> {
  return db
    .selectFrom('users')
    .select((row) => row.fn.countAll<number>().as('requests'))
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
