import { may, type Endpoint } from '@pondok/core';
import { sql } from 'kysely';
import type { Actor } from '../lib/call';
import { found, Refusal } from '../lib/refusal';
import type { Db, Store } from '../models/store';
import type { Tables } from '../models/tables';

export interface Asked {
  store: Store;
  actor: Actor;
  params: Record<string, string>;
  query: Record<string, unknown> | undefined;
  body: Record<string, unknown> | undefined;
}

/** Whether a request from a student account keeps to its own students. Staff are never asked. */
export type Ownership = (asked: Asked) => boolean | Promise<boolean>;

export function isLinked(actor: Actor, studentId: unknown): boolean {
  return actor.studentIds?.some((id) => id === studentId) ?? false;
}

/** The route touches no student's records: only the account's own, or the school's. */
export const noStudentRecords: Ownership = () => true;

export const studentInPath: Ownership = ({ actor, params }) => isLinked(actor, params.id);

export const studentInBody: Ownership = ({ actor, body }) => isLinked(actor, body?.studentId);

/** A list, whose query narrows itself with `visibleTo`. */
export const studentInFilter: Ownership = ({ actor, query }) =>
  query?.studentId === undefined || isLinked(actor, query.studentId);

export async function studentOwning(
  db: Db,
  table: keyof Tables,
  id: unknown,
): Promise<string | undefined> {
  const { rows } = await sql<{ studentId: string }>`
    select "studentId" from ${sql.table(table)} where id = ${id}`.execute(db);
  return rows[0]?.studentId;
}

export function recordInPath(table: keyof Tables): Ownership {
  return async ({ store, actor, params }) =>
    isLinked(actor, found(await studentOwning(store.db, table, params.id)));
}

export function requireRole(actor: Actor, target: Endpoint): void {
  if (!may(actor.role, target)) throw new Refusal('forbidden');
}

/** Denies by default: with no rule, a student account gets nothing. */
export async function requireOwnership(asked: Asked, owns: Ownership | undefined): Promise<void> {
  if (asked.actor.role === 'student' && !(await owns?.(asked))) throw new Refusal('forbidden');
}
