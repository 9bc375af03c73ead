import type { Attention, SchoolZone } from '@pondok/core';
import type { Db } from './store';

export async function permitsAttention(
  _db: Db,
  _zone: SchoolZone,
  _now: string,
): Promise<Attention['permits']> {
  return { pending: 0, late: 0 };
}
