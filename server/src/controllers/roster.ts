import { compareClasses, type api, type ClassSummary } from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { groupBy } from '../lib/chunks';
import { fingerprint } from '../lib/secrets';
import { standingOf } from '../models/standings';

function summarise(classGroup: string, members: { id: string; revision: number }[]): ClassSummary {
  const versions = members.map(({ id, revision }) => id + revision).sort();
  return {
    classGroup,
    students: members.length,
    revision: fingerprint(versions.join()).slice(0, 12),
  };
}

export async function listClasses({
  store,
}: Call<typeof api.listClasses>): Answer<typeof api.listClasses> {
  const students = await store.db
    .selectFrom('students')
    .select(['id', 'classGroup', 'revision'])
    .where('active', '=', 1)
    .execute();
  const items = [...groupBy(students, ({ classGroup }) => classGroup)]
    .map(([classGroup, members]) => summarise(classGroup, members))
    .sort((left, right) => compareClasses(left.classGroup, right.classGroup));
  return { items, nextCursor: null };
}

export async function getRoster({
  store,
  query,
}: Call<typeof api.getRoster>): Answer<typeof api.getRoster> {
  const members = await store.db
    .selectFrom('students')
    .select(['id', 'nis', 'fullName', 'currentJuz', 'standing', 'revision'])
    .where('classGroup', '=', query.classGroup)
    .where('active', '=', 1)
    .orderBy('searchText')
    .orderBy('id')
    .execute();
  const items = members.map((member) => {
    const { id, nis, fullName, currentJuz } = member;
    return { id, nis, fullName, currentJuz, bookmark: standingOf(member).bookmark };
  });
  return { ...summarise(query.classGroup, members), items };
}
