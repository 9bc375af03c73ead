import type { ItemStatus } from '@pondok/core';

export interface SafekeepingItemRow {
  id: string;
  studentId: string;
  description: string;
  photoUrl: string | null;
  status: ItemStatus;
  receivedBy: string;
  receivedAt: string;
  returnedBy: string | null;
  returnedAt: string | null;
}

export interface SafekeepingTables {
  safekeepingItems: SafekeepingItemRow;
}
