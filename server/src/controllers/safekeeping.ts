import {
  dateAt,
  dateField,
  instantOf,
  type api,
  type SafekeepingItem,
  type SchoolZone,
} from '@pondok/core';
import type { SelectQueryBuilder } from 'kysely';
import { Repeated, type Answer, type Call } from '../lib/call';
import { newId } from '../lib/ids';
import { found, Refusal } from '../lib/refusal';
import { matching, visibleTo } from '../models/filters';
import { attachMedia } from '../models/media';
import { readPage } from '../models/paging';
import { isRepeat } from '../models/repeats';
import type { Db } from '../models/store';
import { lockStudent, requireActive } from '../models/students';
import type { Tables } from '../models/tables';
import { nameOfUser } from '../models/userNames';

function selectItems(
  db: Db,
): SelectQueryBuilder<Tables, 'safekeepingItems' | 'students', SafekeepingItem> {
  return db
    .selectFrom('safekeepingItems')
    .innerJoin('students', 'students.id', 'safekeepingItems.studentId')
    .selectAll('safekeepingItems')
    .select([
      'students.fullName as studentName',
      'students.classGroup',
      nameOfUser('safekeepingItems.receivedBy').$notNull().as('receivedByName'),
      nameOfUser('safekeepingItems.returnedBy').as('returnedByName'),
    ]);
}

async function readItem(db: Db, id: string): Promise<SafekeepingItem> {
  return found(await selectItems(db).where('safekeepingItems.id', '=', id).executeTakeFirst());
}

/** Today's date means now, and an earlier one the start of that day. */
function instantReceived(zone: SchoolZone, given: string, now: string): string {
  const today = dateAt(zone, now);
  if (given === today) return now;
  const instant = dateField.safeParse(given).success ? instantOf(zone, given) : given;
  if (dateAt(zone, instant) > today) throw Refusal.ofField('receivedAt', 'in_future');
  return instant;
}

export function addSafekeepingItem({
  store,
  actor,
  school,
  body: { id, studentId, description, photoUrl, receivedAt },
  now,
}: Call<typeof api.addSafekeepingItem>): Answer<typeof api.addSafekeepingItem> {
  return store.write(async (tx) => {
    const student = await lockStudent(tx, studentId, 'studentId');
    if (await isRepeat(tx, 'safekeepingItems', 'receivedBy', id, actor.id)) {
      return new Repeated(await readItem(tx, id!));
    }
    requireActive(student);
    if (photoUrl) await attachMedia(tx, { actor, url: photoUrl, studentId, field: 'photoUrl' });
    const item = {
      id: id ?? newId(),
      studentId,
      description,
      photoUrl: photoUrl ?? null,
      status: 'held',
      receivedBy: actor.id,
      receivedAt: instantReceived(school, receivedAt ?? now, now),
    } as const;
    await tx.insertInto('safekeepingItems').values(item).execute();
    return readItem(tx, item.id);
  });
}

export function returnSafekeepingItem({
  store,
  actor,
  params,
  now,
}: Call<typeof api.returnSafekeepingItem>): Answer<typeof api.returnSafekeepingItem> {
  return store.write(async (tx) => {
    const returned = await tx
      .updateTable('safekeepingItems')
      .set({ status: 'returned', returnedAt: now, returnedBy: actor.id })
      .where('id', '=', params.id)
      .where('status', '=', 'held')
      .returning('id')
      .executeTakeFirst();
    const item = await readItem(tx, params.id);
    if (!returned) throw new Refusal('item_already_returned');
    return item;
  });
}

export function getSafekeepingItem({
  store,
  params,
}: Call<typeof api.getSafekeepingItem>): Answer<typeof api.getSafekeepingItem> {
  return readItem(store.db, params.id);
}

export function listSafekeepingItems({
  store,
  actor,
  query,
}: Call<typeof api.listSafekeepingItems>): Answer<typeof api.listSafekeepingItems> {
  const items = selectItems(store.db)
    .where(visibleTo(actor, 'studentId', query.studentId))
    .where(matching(['status', '=', query.status]));
  return readPage(items, { by: ['receivedAt', 'safekeepingItems.id'], direction: 'desc' }, query);
}
