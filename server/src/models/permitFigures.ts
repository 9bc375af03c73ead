import {
  dateAt,
  instantAfter,
  type Attention,
  type PermitType,
  type SchoolZone,
} from '@pondok/core';
import { sql } from 'kysely';
import { mapInSlices } from '../lib/chunks';
import { isPending, isRunning, lastsUntil, wasGranted } from './permitConditions';
import type { Db } from './store';

export async function permitsAttention(
  db: Db,
  zone: SchoolZone,
  now: string,
): Promise<Attention['permits']> {
  const midnight = instantAfter(zone, dateAt(zone, now));
  const waiting = await db
    .selectFrom('permits')
    .select(sql<number>`count(*)`.as('pending'))
    .where(isPending)
    .executeTakeFirstOrThrow();
  const { away, late, due } = await db
    .selectFrom('permits')
    .select([
      sql<number>`count(*)`.as('away'),
      sql<number>`count(*) filter (where status = 'late')`.as('late'),
      sql<number>`count(*) filter (where "expectedReturnAt" < ${midnight})`.as('due'),
    ])
    .where(isRunning)
    .where('startAt', '<=', now)
    .executeTakeFirstOrThrow();
  return { ...waiting, away, late, dueToday: due - late };
}

/** Who is or was away at any time from one instant up to another, and on what type of permit. */
export async function awayDuring(
  db: Db,
  studentIds: readonly string[],
  { from, to }: { from: string; to: string },
): Promise<Map<string, PermitType>> {
  const permits = await mapInSlices(studentIds, 500, (some) =>
    db
      .selectFrom('permits')
      .select(['studentId', 'type'])
      .where('studentId', 'in', some)
      .where(wasGranted)
      .where('startAt', '<', to)
      .where(lastsUntil(from))
      .orderBy('startAt')
      .execute(),
  );
  return new Map(permits.map(({ studentId, type }) => [studentId, type]));
}
