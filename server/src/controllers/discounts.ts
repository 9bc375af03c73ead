import type { api, Discount } from '@pondok/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Answer, Call } from '../lib/call';
import { newId } from '../lib/ids';
import { found } from '../lib/refusal';
import { matching } from '../models/filters';
import { mapPage, readPage } from '../models/paging';
import type { Db } from '../models/store';
import { lockStudent, requireActive } from '../models/students';
import type { Tables } from '../models/tables';
import { nameOfUser } from '../models/userNames';

function selectDiscounts(db: Db): SelectQueryBuilder<Tables, 'discounts' | 'students', Discount> {
  return db
    .selectFrom('discounts')
    .innerJoin('students', 'students.id', 'discounts.studentId')
    .selectAll('discounts')
    .select(['fullName as studentName', 'classGroup', nameOfUser('setBy').as('setByName')]);
}

async function readDiscount(db: Db, id: string): Promise<Discount> {
  return found(await selectDiscounts(db).where('discounts.id', '=', id).executeTakeFirst());
}

export async function listDiscounts({
  store,
  query,
}: Call<typeof api.listDiscounts>): Answer<typeof api.listDiscounts> {
  const standing = selectDiscounts(store.db)
    .select('searchText')
    .where('endedAt', 'is', null)
    .where(matching(['studentId', '=', query.studentId]));
  const page = await readPage(
    standing,
    { by: ['searchText', 'discounts.id'], direction: 'asc' },
    query,
  );
  return mapPage(page, ({ searchText: _, ...discount }) => discount);
}

export function setDiscount({
  store,
  actor,
  body,
  now,
}: Call<typeof api.setDiscount>): Answer<typeof api.setDiscount> {
  return store.write(async (tx) => {
    requireActive(await lockStudent(tx, body.studentId, 'studentId'));
    await tx
      .updateTable('discounts')
      .set({ endedAt: now, endedBy: actor.id })
      .where('studentId', '=', body.studentId)
      .where('endedAt', 'is', null)
      .execute();
    const id = newId();
    await tx
      .insertInto('discounts')
      .values({ ...body, id, setBy: actor.id, setAt: now })
      .execute();
    return readDiscount(tx, id);
  });
}

export function endDiscount({
  store,
  actor,
  params,
  now,
}: Call<typeof api.endDiscount>): Answer<typeof api.endDiscount> {
  return store.write(async (tx) => {
    await tx
      .updateTable('discounts')
      .set({ endedAt: now, endedBy: actor.id })
      .where('id', '=', params.id)
      .where('endedAt', 'is', null)
      .execute();
    return readDiscount(tx, params.id);
  });
}
