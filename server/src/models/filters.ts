import { searchWords } from '@pondok/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '../lib/call';

function allOf(conditions: Expression<SqlBool>[]): Expression<SqlBool> {
  return conditions.length ? sql<SqlBool>`${sql.join(conditions, sql` and `)}` : sql`1 = 1`;
}

/** Keeps a list to the student asked for, or else to those the account may read. */
export function visibleTo(
  actor: Pick<Actor, 'studentIds'>,
  column: string,
  studentId?: string,
): Expression<SqlBool> {
  const linked = actor.studentIds;
  const ids = studentId ? [studentId].filter((id) => !linked || linked.includes(id)) : linked;
  if (ids === null) return allOf([]);
  return ids.length ? sql<SqlBool>`${sql.ref(column)} in (${sql.join(ids)})` : sql`1 = 0`;
}

type Column = string | Expression<unknown>;

/**
 * A text column that SQLite looks up by its own index only when it `leads`. SQLite has no statistics
 * to tell which of two filters is the narrower, and may read the whole school for one student.
 */
export function indexedIf(leads: boolean, column: string): Column {
  return leads ? column : sql`${sql.ref(column)} || ''`;
}

/** Each filter that was given, as `[column, operator, value]`. */
export function matching(
  ...filters: [Column, '=' | '<' | '<=' | '>' | '>=', string | number | boolean | undefined][]
): Expression<SqlBool> {
  return allOf(
    filters.flatMap(([column, operator, value]) => {
      if (value === undefined) return [];
      const stored = typeof value === 'boolean' ? Number(value) : value;
      const left = typeof column === 'string' ? sql.ref(column) : column;
      return sql<SqlBool>`${left} ${sql.raw(operator)} ${stored}`;
    }),
  );
}

/** Every word typed occurs in a column that holds folded text. */
export function containsWords(column: string, typed: string | undefined): Expression<SqlBool> {
  return allOf(
    searchWords(typed ?? '').map((word) => {
      const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
      return sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;
    }),
  );
}
