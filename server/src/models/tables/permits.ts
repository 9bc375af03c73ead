import type { PermitEventAction, PermitStatus, PermitType } from '@pondok/core';

/** Where a permit stands. How it got there is in its events, which are only ever added to. */
export interface PermitRow {
  id: string;
  studentId: string;
  type: PermitType;
  startAt: string;
  expectedReturnAt: string;
  reason: string;
  collectorName: string | null;
  collectorPhone: string | null;
  status: PermitStatus;
  requestedBy: string;
  requestedAt: string;
  decidedBy: string | null;
  decidedAt: string | null;
  returnedAt: string | null;
  holidayId: string | null;
  /** Also the position of its newest event. */
  eventCount: number;
}

export interface PermitEventRow {
  permitId: string;
  position: number;
  action: PermitEventAction;
  at: string;
  by: string | null;
  note: string | null;
  expectedReturnAt: string;
}

export interface PermitsTables {
  permits: PermitRow;
  permitEvents: PermitEventRow;
}
