import {
  DAY_MS,
  RECENT_PERMIT_DAYS,
  shiftInstant,
  tallyPermits,
  type api,
  type PermitTimes,
  type PermitType,
} from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { groupBy } from '../lib/chunks';
import { matching } from '../models/filters';
import { mapPage } from '../models/paging';
import { lastsUntil } from '../models/permitConditions';
import { contactsOf, openPermitsOf, readPermitDetail } from '../models/permits';
import { searchAway, searchPermits } from '../models/permitSearch';
import type { Db } from '../models/store';
import { readStudent } from '../models/students';

async function recordsOf(
  db: Db,
  studentIds: string[],
  since?: string,
): Promise<(PermitTimes & { studentId: string; type: PermitType })[]> {
  if (studentIds.length === 0) return [];
  return db
    .selectFrom('permits')
    .select(['studentId', 'type', 'status', 'startAt', 'expectedReturnAt', 'returnedAt'])
    .where('studentId', 'in', studentIds)
    .where(since ? lastsUntil(since) : matching())
    .execute();
}

export function getPermit({
  store,
  params,
}: Call<typeof api.getPermit>): Answer<typeof api.getPermit> {
  return readPermitDetail(store.db, params.id);
}

export function listPermits(call: Call<typeof api.listPermits>): Answer<typeof api.listPermits> {
  return searchPermits(call.store.db, call, call.query);
}

export async function listPermitQueue(
  call: Call<typeof api.listPermitQueue>,
): Answer<typeof api.listPermitQueue> {
  const { store, query, now } = call;
  const page = await searchPermits(store.db, call, { ...query, status: 'pending' });
  const recent = await recordsOf(
    store.db,
    page.items.map(({ studentId }) => studentId),
    shiftInstant(now, -RECENT_PERMIT_DAYS * DAY_MS),
  );
  const byStudent = groupBy(recent, ({ studentId }) => studentId);
  return mapPage(page, (permit) => {
    const record = byStudent.get(permit.studentId) ?? [];
    const returns = record.flatMap(({ returnedAt }) => returnedAt ?? []).sort();
    return {
      ...permit,
      recent: { ...tallyPermits(record, now), lastReturnedAt: returns.pop() ?? null },
    };
  });
}

export async function listAway({
  store,
  query,
  now,
}: Call<typeof api.listAway>): Answer<typeof api.listAway> {
  const page = await searchAway(store.db, now, query);
  const contacts = await contactsOf(
    store.db,
    page.items.filter((permit) => !permit.collectorPhone).map(({ studentId }) => studentId),
  );
  return mapPage(page, (permit) => ({
    ...permit,
    contact: permit.collectorPhone
      ? { name: permit.collectorName, phone: permit.collectorPhone }
      : (contacts.get(permit.studentId) ?? null),
  }));
}

export async function getPermitSummary({
  store: { db },
  params,
  now,
}: Call<typeof api.getPermitSummary>): Answer<typeof api.getPermitSummary> {
  const { id } = await readStudent(db, params.id);
  return {
    ...tallyPermits(await recordsOf(db, [id]), now),
    open: (await openPermitsOf(db, [id]))[0] ?? null,
    contact: (await contactsOf(db, [id])).get(id) ?? null,
  };
}
