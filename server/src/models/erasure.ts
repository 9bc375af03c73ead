import { mediaUrlOf, type ErasurePreview } from '@pondok/core';
import { sql } from 'kysely';
import { BLANKS } from './personalText';
import { endSessions } from './sessions';
import type { Db, Tx } from './store';
import { lockStudent } from './students';
import { linkStudents } from './users';

const TABLES_BY_STUDENT = [
  'deposits',
  'billRuns',
  'bills',
  'billEdits',
  'payments',
  'discounts',
  'permits',
  'pocketTransactions',
  'safekeepingItems',
] as const;

const NO_PROOF = { proofUrl: null, proofHash: null };

export async function isLinkedToAnother(
  db: Db,
  studentId: string,
  userId: string,
): Promise<boolean> {
  const others = await db
    .selectFrom('studentLinks')
    .select('userId')
    .where('studentId', '=', studentId)
    .where('userId', '!=', userId)
    .execute();
  return others.length > 0;
}

export async function countHeldItems(db: Db, studentId: string): Promise<number> {
  const items = await db
    .selectFrom('safekeepingItems')
    .select('status')
    .where('studentId', '=', studentId)
    .execute();
  return items.filter(({ status }) => status === 'held').length;
}

export async function countPendingProofs(
  db: Db,
  userId: string,
): Promise<ErasurePreview['pendingProofs']> {
  const { proofs } = await db
    .selectFrom('payments')
    .select((row) => row.fn.count<number>('proofUrl').distinct().as('proofs'))
    .where('status', '=', sql.lit('pending' as const))
    .where('submittedBy', '=', userId)
    .executeTakeFirstOrThrow();
  return proofs;
}

export async function retractDeletionNotices(tx: Tx, userId: string): Promise<void> {
  await tx
    .deleteFrom('notifications')
    .where('studentId', 'is', null)
    .where('kind', '=', 'deletion_requested')
    .where('subjectId', '=', userId)
    .execute();
}

export async function eraseAccount(tx: Tx, id: string, now: string): Promise<void> {
  await tx
    .updateTable('users')
    .set({ ...BLANKS.users, active: 0, language: null, erasedAt: now })
    .where('id', '=', id)
    .execute();
  await endSessions(tx, id);
  await linkStudents(tx, id, []);
  await tx.deleteFrom('notifications').where('userId', '=', id).execute();
  await retractDeletionNotices(tx, id);
}

/** Who collects a student is, on a family's own request, nearly always the account's holder. */
export async function eraseFamilyContacts(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('permits')
    .set({ collectorName: null, collectorPhone: null })
    .where('requestedBy', '=', userId)
    .execute();
}

/** Images that no other student shares pass to the erased account, and are cleared with its own. */
async function giveUpImages(tx: Tx, studentId: string, erasedUserId: string): Promise<void> {
  const links = tx.selectFrom('mediaLinks').select('mediaId');
  await tx
    .updateTable('media')
    .set({ uploadedBy: erasedUserId })
    .where('id', 'in', links.where('studentId', '=', studentId))
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('mediaLinks')
            .select('mediaId')
            .whereRef('mediaId', '=', 'media.id')
            .where('studentId', '!=', studentId),
        ),
      ),
    )
    .execute();
  await tx.deleteFrom('mediaLinks').where('studentId', '=', studentId).execute();
  await tx
    .updateTable('payments')
    .set(NO_PROOF)
    .where('studentId', '=', studentId)
    .where('status', '!=', 'pending')
    .execute();
}

export async function eraseStudent(tx: Tx, id: string, erasedUserId: string): Promise<void> {
  await lockStudent(tx, id);
  await tx
    .updateTable('students')
    .set((row) => ({
      ...BLANKS.students,
      nis: BLANKS.students.nis + id.slice(-12),
      active: 0,
      revision: row('revision', '+', 1),
    }))
    .where('id', '=', id)
    .execute();
  for (const table of TABLES_BY_STUDENT) {
    await tx.updateTable(table).set(BLANKS[table]).where('studentId', '=', id).execute();
  }
  await tx
    .updateTable('billEdits')
    .set(BLANKS.billEdits)
    .where('billId', 'in', tx.selectFrom('bills').select('id').where('studentId', '=', id))
    .execute();
  await tx
    .updateTable('permitEvents')
    .set(BLANKS.permitEvents)
    .where('permitId', 'in', tx.selectFrom('permits').select('id').where('studentId', '=', id))
    .execute();
  await tx.deleteFrom('notifications').where('studentId', '=', id).execute();
  await giveUpImages(tx, id, erasedUserId);
}

/** The images of erased student accounts, but for proofs that still await review. */
export async function erasableImages(db: Db): Promise<{ id: string; hash: string }[]> {
  const erased = db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'student')
    .where('active', '=', 0)
    .where('erasedAt', 'is not', null);
  const images = await db
    .selectFrom('media')
    .select(['id', 'hash'])
    .where('uploadedBy', 'in', erased)
    .execute();
  if (images.length === 0) return [];
  const pending = await db
    .selectFrom('payments')
    .select('proofUrl')
    .where('status', '=', 'pending')
    .execute();
  const awaited = new Set(pending.map(({ proofUrl }) => proofUrl));
  return images.filter(({ id }) => !awaited.has(mediaUrlOf(id)));
}

export async function clearErasableImages(tx: Tx): Promise<void> {
  for (const { id, hash } of await erasableImages(tx)) {
    await tx
      .updateTable('payments')
      .set(NO_PROOF)
      .where('proofHash', '=', hash)
      .where('proofUrl', '=', mediaUrlOf(id))
      .execute();
    await tx.deleteFrom('media').where('id', '=', id).execute();
  }
}
