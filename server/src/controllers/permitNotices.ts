import type { NotificationKind } from '@pondok/core';
import { notify, type Audience } from '../models/notifications';
import { advancePermits, type Happening } from '../models/permitEvents';
import type { Tx } from '../models/store';
import type { PermitRow } from '../models/tables/permits';

interface Telling {
  kind: NotificationKind;
  to: Audience[];
  detail?: Record<string, string>;
}

function tellingOf({ action }: Happening): Telling {
  switch (action) {
    case 'requested':
      return { kind: 'permit_requested', to: ['admin', 'leader'] };
    case 'approved':
    case 'rejected':
      return { kind: 'permit_decided', to: ['family'], detail: { status: action } };
    case 'late':
      return { kind: 'permit_late', to: ['admin', 'family'] };
    default:
      return { kind: 'permit_changed', to: ['family'], detail: { action } };
  }
}

/** Nobody is told of what they did themselves. */
export function announce(
  tx: Tx,
  permits: readonly PermitRow[],
  happening: Happening,
  alsoTo: Audience[] = [],
): Promise<void> {
  const { kind, to, detail } = tellingOf(happening);
  return notify(
    tx,
    permits.map(({ id, studentId }) => ({ kind, studentId, subjectId: id, detail })),
    { to: [...to, ...alsoTo], now: happening.at, except: happening.by ?? undefined },
  );
}

export async function advanceAndAnnounce(
  tx: Tx,
  permits: readonly PermitRow[],
  happening: Happening,
  alsoTo?: Audience[],
): Promise<void> {
  await advancePermits(tx, permits, happening);
  await announce(tx, permits, happening, alsoTo);
}
