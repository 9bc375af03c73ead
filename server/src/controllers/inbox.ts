import { bundleByKind, type api } from '@pondok/core';
import { sql } from 'kysely';
import type { Answer, Call } from '../lib/call';
import { matching } from '../models/filters';
import { selectInbox, toInboxItem } from '../models/notifications';
import { mapPage, readPage } from '../models/paging';
import { prepared } from '../models/prepared';
import type { Db } from '../models/store';

export async function listNotifications({
  store,
  actor,
  query,
}: Call<typeof api.listNotifications>): Answer<typeof api.listNotifications> {
  const inbox = selectInbox(store.db).where('userId', '=', actor.id);
  return mapPage(
    await readPage(inbox, { by: ['createdAt', 'id'], direction: 'desc' }, query),
    toInboxItem,
  );
}

// The bell shows "99+", so counting stops there however long an inbox goes unread.
const selectCounts = prepared((db: Db, args: { id: string }) =>
  db
    .selectFrom('users')
    .select('inboxPosition as position')
    .select(
      sql<number>`(select count(*) from (select 1 from notifications
        where "userId" = ${args.id} and "readAt" is null limit 100) as unread)`.as('unread'),
    )
    .where('id', '=', args.id),
);

export async function getInboxNews({
  store,
  actor,
  query,
}: Call<typeof api.getInboxNews>): Answer<typeof api.getInboxNews> {
  const counts = (await selectCounts(store.db, { id: actor.id }))[0]!;
  if (query.after === undefined || query.after >= counts.position)
    return { ...counts, messages: [] };
  const fresh = await selectInbox(store.db)
    .where('userId', '=', actor.id)
    .where('readAt', 'is', null)
    .where('position', '>', query.after)
    .where('position', '<=', counts.position)
    .orderBy('position', 'desc')
    .execute();
  return { ...counts, messages: bundleByKind(fresh.map(toInboxItem)) };
}

export async function markRead({
  store,
  actor,
  body,
  now,
}: Call<typeof api.markRead>): Answer<typeof api.markRead> {
  await store.write((tx) =>
    tx
      .updateTable('notifications')
      .set({ readAt: now })
      .where('userId', '=', actor.id)
      .where('readAt', 'is', null)
      .where(matching(['id', '=', body.id]))
      .execute(),
  );
}
