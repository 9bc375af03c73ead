import type { Role } from '../contract/endpoint';

export const PERMIT_TYPES = ['leave', 'home', 'sick'] as const;
export type PermitType = (typeof PERMIT_TYPES)[number];

export const PERMIT_STATUSES = [
  'pending',
  'approved',
  'late',
  'returned',
  'rejected',
  'cancelled',
] as const;
export type PermitStatus = (typeof PERMIT_STATUSES)[number];

export const PERMIT_EVENT_ACTIONS = [
  'requested',
  'approved',
  'rejected',
  'extended',
  'late',
  'returned',
  'cancelled',
] as const;
export type PermitEventAction = (typeof PERMIT_EVENT_ACTIONS)[number];

export const OPEN_PERMIT_STATUSES: readonly PermitStatus[] = ['pending', 'approved', 'late'];
/** Granted and not yet closed: the student is away from the moment it starts. */
export const RUNNING_PERMIT_STATUSES: readonly PermitStatus[] = ['approved', 'late'];

export const PERMIT_ACTIONS = {
  approve: { roles: ['admin', 'leader'], from: ['pending'] },
  reject: { roles: ['admin', 'leader'], from: ['pending'] },
  extend: { roles: ['admin'], from: RUNNING_PERMIT_STATUSES },
  return: { roles: ['admin'], from: RUNNING_PERMIT_STATUSES },
  cancel: { roles: ['student', 'admin'], from: OPEN_PERMIT_STATUSES },
} as const;
export type PermitAction = keyof typeof PERMIT_ACTIONS;

export const PERMIT_STATUS_AFTER: Record<PermitEventAction, PermitStatus> = {
  requested: 'pending',
  approved: 'approved',
  rejected: 'rejected',
  extended: 'approved',
  late: 'late',
  returned: 'returned',
  cancelled: 'cancelled',
};

export interface PermitState {
  status: PermitStatus;
  startAt: string;
}

export function isAwayOn(permit: PermitState, now: string): boolean {
  return RUNNING_PERMIT_STATUSES.includes(permit.status) && permit.startAt <= now;
}

/** Once a student is out, only an admin can say that they never left. */
export function permitAllows(
  permit: PermitState,
  action: PermitAction,
  role: Role,
  now: string,
): boolean {
  const { roles, from }: { roles: readonly Role[]; from: readonly PermitStatus[] } =
    PERMIT_ACTIONS[action];
  if (!roles.includes(role) || !from.includes(permit.status)) return false;
  return action !== 'cancel' || role === 'admin' || !isAwayOn(permit, now);
}
