import type { InboxItem, NotificationKind } from '@pondok/core';
import type { SelectQueryBuilder } from 'kysely';
import { chunksOf, groupBy } from '../lib/chunks';
import { newId } from '../lib/ids';
import type { Db, Tx } from './store';
import type { Tables } from './tables';
import { nameOfStudent } from './userNames';

/** `family` is the accounts linked to the notice's student. */
export type Audience = 'admin' | 'leader' | 'family';

export interface Notice {
  kind: NotificationKind;
  studentId: string | null;
  subjectId: string | null;
  detail?: InboxItem['detail'];
}

async function familiesOf(tx: Tx, notices: Notice[]): Promise<Map<string, { userId: string }[]>> {
  const links = await tx
    .selectFrom('studentLinks')
    .innerJoin('users', 'users.id', 'studentLinks.userId')
    .select(['userId', 'studentId'])
    .where(
      'studentId',
      'in',
      notices.map(({ studentId }) => studentId ?? ''),
    )
    .where('active', '=', 1)
    .execute();
  return groupBy(links, ({ studentId }) => studentId);
}

async function advanceInboxes(tx: Tx, userIds: string[]): Promise<Map<string, number>> {
  const users = await tx
    .updateTable('users')
    .set((row) => ({ inboxPosition: row('inboxPosition', '+', 1) }))
    .where('id', 'in', [...new Set(userIds)])
    .returning(['id', 'inboxPosition'])
    .execute();
  return new Map(users.map(({ id, inboxPosition }) => [id, inboxPosition]));
}

/** Stores notices in the transaction that caused them; a job delivers them afterwards. */
export async function notify(
  tx: Tx,
  notices: Notice[],
  { to, now, except }: { to: Audience[]; now: string; except?: string },
): Promise<void> {
  const roles = to.filter((audience) => audience !== 'family');
  const staff =
    roles.length && notices.length
      ? await tx
          .selectFrom('users')
          .select('id as userId')
          .where('role', 'in', roles)
          .where('active', '=', 1)
          .execute()
      : [];
  for (const some of chunksOf(notices, 500)) {
    const families = to.includes('family') ? await familiesOf(tx, some) : undefined;
    const letters = some.flatMap((notice) =>
      [...staff, ...(families?.get(notice.studentId ?? '') ?? [])]
        .filter(({ userId }) => userId !== except)
        .map(({ userId }) => ({ ...notice, userId })),
    );
    if (letters.length === 0) continue;
    const positions = await advanceInboxes(
      tx,
      letters.map(({ userId }) => userId),
    );
    for (const chunk of chunksOf(letters, 1000)) {
      const rows = chunk.map((letter) => ({
        ...letter,
        id: newId(),
        position: positions.get(letter.userId)!,
        detail: JSON.stringify(letter.detail ?? {}),
        createdAt: now,
      }));
      await tx.insertInto('notifications').values(rows).execute();
    }
  }
}

/** Takes back a notice that has turned out to be untrue. */
export async function retract(tx: Tx, notice: Notice & { studentId: string }): Promise<void> {
  await tx
    .deleteFrom('notifications')
    .where('studentId', '=', notice.studentId)
    .where('kind', '=', notice.kind)
    .where('detail', '=', JSON.stringify(notice.detail ?? {}))
    .execute();
}

type InboxRow = Omit<InboxItem, 'detail'> & { detail: string };

export function selectInbox(db: Db): SelectQueryBuilder<Tables, 'notifications', InboxRow> {
  return db
    .selectFrom('notifications')
    .select(['id', 'kind', 'studentId', 'subjectId', 'detail', 'createdAt', 'readAt'])
    .select(nameOfStudent('notifications.studentId').as('studentName'));
}

export function toInboxItem(row: InboxRow): InboxItem {
  return { ...row, detail: JSON.parse(row.detail) };
}
