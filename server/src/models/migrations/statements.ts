import { sql, type Kysely, type Migration } from 'kysely';

/** A migration in the SQL that both engines share, its statements separated by semicolons. */
export function statements(script: string): Migration {
  return {
    async up(db: Kysely<unknown>) {
      for (const statement of script.split(';').filter((text) => text.trim())) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}
