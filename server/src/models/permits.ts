import {
  minutesLateAt,
  permitWasLate,
  type Permit,
  type PermitContact,
  type PermitDetail,
} from '@pondok/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { found } from '../lib/refusal';
import { hasContact, isOpen, wasGranted } from './permitConditions';
import type { Db } from './store';
import type { Tables } from './tables';
import { nameOfUser } from './userNames';

type StoredPermit = Omit<Permit, 'wasLate' | 'minutesLate'> & { eventCount: number };

export function toPermit({ eventCount: _, ...row }: StoredPermit): Permit {
  return {
    ...row,
    wasLate: permitWasLate(row),
    minutesLate: row.returnedAt === null ? null : minutesLateAt(row, row.returnedAt),
  };
}

/** In the order of the ids. Lists find their page by index first, and name only that page. */
export async function readPermits(db: Db, keys: readonly { id: string }[]): Promise<Permit[]> {
  if (keys.length === 0) return [];
  const ids = keys.map(({ id }) => id);
  const rows = await selectPermits(db).where('permits.id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, toPermit(row)]));
  return ids.map((id) => found(byId.get(id)));
}

function selectPermits(db: Db): SelectQueryBuilder<Tables, 'permits' | 'students', StoredPermit> {
  return db
    .selectFrom('permits')
    .innerJoin('students', 'students.id', 'permits.studentId')
    .selectAll('permits')
    .select([
      'students.fullName as studentName',
      'students.nis',
      'students.classGroup',
      nameOfUser('permits.decidedBy').as('decidedByName'),
      sql<string | null>`(select note from "permitEvents"
        where "permitId" = permits.id and position = permits."eventCount")`.as('lastNote'),
    ]);
}

export async function readPermitDetail(db: Db, id: string): Promise<PermitDetail> {
  const row = found(await selectPermits(db).where('permits.id', '=', id).executeTakeFirst());
  const events = await db
    .selectFrom('permitEvents')
    .select(['action', 'at', 'by', 'note', 'expectedReturnAt'])
    .select(nameOfUser('permitEvents.by').as('byName'))
    .where('permitId', '=', id)
    .where('position', '<=', row.eventCount)
    .orderBy('position')
    .execute();
  return { ...toPermit(row), events };
}

export async function openPermitsOf(db: Db, studentIds: readonly string[]): Promise<Permit[]> {
  const rows = await selectPermits(db).where('studentId', 'in', studentIds).where(isOpen).execute();
  return rows.map(toPermit);
}

/** The number on each student's newest granted permit that has one: the school has accepted it. */
export async function contactsOf(
  db: Db,
  studentIds: readonly string[],
): Promise<Map<string, PermitContact>> {
  if (studentIds.length === 0) return new Map();
  const newest = db
    .selectFrom('students')
    .where('students.id', 'in', studentIds)
    .select((student) =>
      student
        .selectFrom('permits')
        .select('permits.id')
        .whereRef('permits.studentId', '=', 'students.id')
        .where(wasGranted)
        .where(hasContact)
        .orderBy('startAt', 'desc')
        .limit(1)
        .as('id'),
    );
  const rows = await db
    .selectFrom('permits')
    .select(['studentId', 'collectorName as name', 'collectorPhone as phone'])
    .where('id', 'in', newest)
    .$narrowType<{ phone: string }>()
    .execute();
  return new Map(rows.map(({ studentId, ...contact }) => [studentId, contact]));
}
