import type { PocketDirection } from '@pondok/core';

export interface PocketTransactionRow {
  id: string;
  studentId: string;
  direction: PocketDirection;
  amount: number;
  note: string;
  /** The mistaken entry that this opposite one undoes. */
  reversesId: string | null;
  createdBy: string;
  createdAt: string;
}

export interface PocketTables {
  pocketTransactions: PocketTransactionRow;
}
