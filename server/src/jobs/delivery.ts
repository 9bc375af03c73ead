import { bundleByKind } from '@pondok/core';
import { sql } from 'kysely';
import type { Services } from '../lib/call';
import { groupBy } from '../lib/chunks';
import { selectInbox, toInboxItem } from '../models/notifications';
import { lockSchool } from '../models/school';
import type { Job } from './schedule';

/** Marking an item delivered is what claims it, so of several servers only one sends it. */
async function deliver({ store, push, clock }: Services): Promise<void> {
  const waiting = store.db
    .selectFrom('notifications')
    .select('id')
    .where('deliveredAt', 'is', null);
  if (!(await waiting.limit(1).executeTakeFirst())) return;
  const claimed = await store.write(async (tx) => {
    await lockSchool(tx);
    const rows = await selectInbox(tx)
      .select([
        'userId',
        sql<string | null>`(select "pushToken" from users where users.id = "userId")`.as('token'),
      ])
      .where('deliveredAt', 'is', null)
      .orderBy('id', 'desc')
      .limit(20_000)
      .execute();
    const ids = rows.map(({ id }) => id);
    if (ids.length)
      await tx
        .updateTable('notifications')
        .set({ deliveredAt: clock() })
        .where('id', 'in', ids)
        .execute();
    return rows;
  });
  for (const inbox of groupBy(claimed, ({ userId }) => userId).values()) {
    const items = inbox.map(({ userId: _, token: __, ...row }) => toInboxItem(row));
    for (const message of bundleByKind(items)) await push.send(inbox[0]!.token, message);
  }
}

export const deliveryJob: Job = { name: 'delivery', everyMs: 1000, run: deliver };
