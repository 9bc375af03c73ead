import type { api, School } from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { isSteadyZone } from '../lib/zone';
import { lockSchool, readSchool, saveSchool } from '../models/school';
import type { Tx } from '../models/store';
import { refreshStaleStandings } from './standings';

export function getSchool({ store }: Call<typeof api.getSchool>): Answer<typeof api.getSchool> {
  return readSchool(store.db);
}

export async function changeSchool(tx: Tx, changes: Partial<School>): Promise<void> {
  await lockSchool(tx);
  const school = { ...(await readSchool(tx)), ...changes };
  if (!isSteadyZone(school.timezone)) throw Refusal.ofField('timezone', 'bad_timezone');
  if ((school.latitude === null) !== (school.longitude === null)) {
    throw Refusal.ofField(school.latitude === null ? 'latitude' : 'longitude', 'half_location');
  }
  await saveSchool(tx, school);
}

export async function editSchool({
  store,
  body,
}: Call<typeof api.editSchool>): Answer<typeof api.editSchool> {
  await store.write((tx) => changeSchool(tx, body));
  await refreshStaleStandings({ store });
  return readSchool(store.db);
}
