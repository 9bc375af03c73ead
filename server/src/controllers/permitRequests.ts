import { api, may } from '@pondok/core';
import { Repeated, type Answer, type Call } from '../lib/call';
import { newId } from '../lib/ids';
import { Refusal } from '../lib/refusal';
import { insertRequests } from '../models/permitEvents';
import { openPermitsOf, readPermitDetail } from '../models/permits';
import { isRepeat } from '../models/repeats';
import type { Tx } from '../models/store';
import { lockStudent, requireActive } from '../models/students';
import { advanceAndAnnounce, announce } from './permitNotices';

async function whatStoodInTheWay(tx: Tx, studentId: string): Promise<Refusal> {
  const [open] = await openPermitsOf(tx, [studentId]);
  if (!open) return new Refusal('conflict');
  const { id: permitId, type, status, startAt, expectedReturnAt } = open;
  const details = { permitId, type, status, startAt, expectedReturnAt };
  return Refusal.ofField('studentId', 'permit_already_open', details);
}

export function requestPermit({
  store,
  actor,
  body: { approve, ...fields },
  now,
}: Call<typeof api.requestPermit>): Answer<typeof api.requestPermit> {
  if (approve && !may(actor.role, api.approvePermit)) throw new Refusal('forbidden');
  const id = fields.id ?? newId();
  return store.write(async (tx) => {
    const student = await lockStudent(tx, fields.studentId, 'studentId');
    if (await isRepeat(tx, 'permits', 'requestedBy', fields.id, actor.id)) {
      return new Repeated(await readPermitDetail(tx, id));
    }
    requireActive(student);
    const stored = await insertRequests(tx, [
      { ...fields, id, requestedBy: actor.id, requestedAt: now, holidayId: null },
    ]);
    if (stored.length === 0) throw await whatStoodInTheWay(tx, student.id);
    const stamp = { at: now, by: actor.id };
    if (approve) await advanceAndAnnounce(tx, stored, { action: 'approved', ...stamp });
    else await announce(tx, stored, { action: 'requested', ...stamp });
    return readPermitDetail(tx, id);
  });
}
