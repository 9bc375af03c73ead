import { sql } from 'kysely';
import { Refusal } from '../lib/refusal';
import type { Tx } from './store';
import type { Tables } from './tables';

/**
 * Whether a client-made id is already stored by this account; another's is refused.
 * Ask after locking the owning row and before the rules, which a repeat has passed already.
 */
export async function isRepeat<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  creatorColumn: keyof Tables[Table] & string,
  id: string | null | undefined,
  actorId: string,
): Promise<boolean> {
  if (!id) return false;
  const { rows } = await sql<{ creator: string }>`
    select ${sql.ref(creatorColumn)} as creator from ${sql.table(table)} where id = ${id}`.execute(
    tx,
  );
  if (rows[0] && rows[0].creator !== actorId) throw new Refusal('id_taken');
  return rows.length > 0;
}
