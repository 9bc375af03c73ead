import { sql, type RawBuilder } from 'kysely';

/** Who did something is stored as an id and named on reading, so erasing an account unnames it everywhere. */
export function nameOfUser(idColumn: string): RawBuilder<string | null> {
  return sql`(select named."fullName" from users as named where named.id = ${sql.ref(idColumn)})`;
}

export function nameOfStudent(idColumn: string): RawBuilder<string | null> {
  return sql`(select named."fullName" from students as named where named.id = ${sql.ref(idColumn)})`;
}
