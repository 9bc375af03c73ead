import {
  extensionProblem,
  isAwayOn,
  permitAllows,
  returnTimeProblem,
  type api,
  type PermitAction,
  type PermitDetail,
} from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { found, Refusal } from '../lib/refusal';
import type { Audience } from '../models/notifications';
import { lockPermits, type Happening } from '../models/permitEvents';
import { readPermitDetail } from '../models/permits';
import type { Tx } from '../models/store';
import type { PermitRow } from '../models/tables/permits';
import { advanceAndAnnounce } from './permitNotices';

type PermitCall = Pick<Call<typeof api.getPermit>, 'store' | 'actor' | 'params' | 'now'>;

/** A request that the office filed is answered to the office as well as to the family. */
async function officeIfWaiting(tx: Tx, permit: PermitRow, actorId: string): Promise<Audience[]> {
  if (permit.status !== 'pending' || permit.requestedBy === actorId) return [];
  const { role } = await tx
    .selectFrom('users')
    .select('role')
    .where('id', '=', permit.requestedBy)
    .executeTakeFirstOrThrow();
  return role === 'admin' ? ['admin'] : [];
}

function act(
  { store, actor, params, now }: PermitCall,
  action: PermitAction,
  outcome: (permit: PermitRow) => Omit<Happening, 'at' | 'by'>,
): Promise<PermitDetail> {
  return store.write(async (tx) => {
    const permit = found(await lockPermits(tx).where('id', '=', params.id).executeTakeFirst());
    if (!permitAllows(permit, action, actor.role, now)) {
      const code = action === 'cancel' && isAwayOn(permit, now) ? 'permit_started' : 'permit_state';
      throw new Refusal(code, undefined, { status: permit.status });
    }
    const happening = { ...outcome(permit), at: now, by: actor.id };
    await advanceAndAnnounce(tx, [permit], happening, await officeIfWaiting(tx, permit, actor.id));
    return readPermitDetail(tx, permit.id);
  });
}

export function approvePermit(
  call: Call<typeof api.approvePermit>,
): Answer<typeof api.approvePermit> {
  return act(call, 'approve', () => ({ action: 'approved', note: call.body.reason }));
}

export function rejectPermit(call: Call<typeof api.rejectPermit>): Answer<typeof api.rejectPermit> {
  return act(call, 'reject', () => ({ action: 'rejected', note: call.body.reason }));
}

export function extendPermit(call: Call<typeof api.extendPermit>): Answer<typeof api.extendPermit> {
  const { expectedReturnAt, reason } = call.body;
  return act(call, 'extend', (permit) => {
    const problem = extensionProblem(permit, expectedReturnAt);
    if (problem) throw Refusal.ofField('expectedReturnAt', problem);
    return { action: 'extended', expectedReturnAt, note: reason };
  });
}

export function returnPermit(call: Call<typeof api.returnPermit>): Answer<typeof api.returnPermit> {
  const returnedAt = call.body.returnedAt ?? call.now;
  return act(call, 'return', (permit) => {
    const problem = returnTimeProblem(permit, returnedAt, call.now);
    if (problem) throw Refusal.ofField('returnedAt', problem);
    return { action: 'returned', returnedAt };
  });
}

export function cancelPermit(call: Call<typeof api.cancelPermit>): Answer<typeof api.cancelPermit> {
  const { reason } = call.body;
  return act(call, 'cancel', (permit) => {
    if (isAwayOn(permit, call.now) && !reason) throw Refusal.ofField('reason', 'required');
    return { action: 'cancelled', note: reason };
  });
}

/** A permit that another officer has just closed is skipped, and does not hold up the rest. */
export function returnPermits({
  store,
  actor,
  body,
  now,
}: Call<typeof api.returnPermits>): Answer<typeof api.returnPermits> {
  const returnedAt = body.returnedAt ?? now;
  if (returnedAt > now) throw Refusal.ofField('returnedAt', 'in_future');
  return store.write(async (tx) => {
    const permits = await lockPermits(tx).where('id', 'in', body.ids).orderBy('id').execute();
    const back = permits.filter(
      (permit) =>
        permitAllows(permit, 'return', actor.role, now) &&
        !returnTimeProblem(permit, returnedAt, now),
    );
    await advanceAndAnnounce(tx, back, { action: 'returned', returnedAt, at: now, by: actor.id });
    const returned = back.map(({ id }) => id);
    return { returned, skipped: [...new Set(body.ids)].filter((id) => !returned.includes(id)) };
  });
}
