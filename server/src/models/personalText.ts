import { ERASED_TEXT } from '@pondok/core';
import type { Updateable } from 'kysely';
import type { Tables } from './tables';

/** Every column that can hold personal text, with what erasure leaves in it. */
export const BLANKS = {
  users: {
    email: null,
    passwordHash: null,
    fullName: ERASED_TEXT,
    searchText: '',
    pushToken: null,
  },
  // The NIS must stay unique, so erasure ends it with a piece of the student's id.
  students: { nis: 'erased-', fullName: ERASED_TEXT, searchText: '~' },
  deposits: { note: '', voidReason: null },
  billRuns: { title: ERASED_TEXT },
  bills: { title: ERASED_TEXT, voidReason: null },
  billEdits: { title: ERASED_TEXT },
  payments: { rejectReason: null },
  discounts: { note: '' },
  permits: { reason: '', collectorName: null, collectorPhone: null },
  permitEvents: { note: null },
  pocketTransactions: { note: '' },
  safekeepingItems: { description: ERASED_TEXT, photoUrl: null },
} satisfies { [Table in keyof Tables]?: Updateable<Tables[Table]> };

export type PersonalTable = keyof typeof BLANKS;
export const PERSONAL_TABLES = Object.keys(BLANKS) as PersonalTable[];
