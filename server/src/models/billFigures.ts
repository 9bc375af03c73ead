import type { Attention, SchoolZone, StudentHome } from '@pondok/core';
import type { Db } from './store';

export async function billsDueFrom(_db: Db, _studentId: string): Promise<StudentHome['bills']> {
  return { count: 0, totalDue: 0 };
}

export async function billsAttention(
  _db: Db,
  _zone: SchoolZone,
  _now: string,
): Promise<Attention['bills']> {
  return { proofsWaiting: 0 };
}
