import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE } from '../contract/endpoint';
import {
  idField,
  noteField,
  pageFilters,
  pageOf,
  reasonBody,
  rupiahField,
} from '../contract/fields';

export const pocketProblems = {
  insufficient_balance: [422, 'Insufficient balance'],
  pocket_entry_undone: [409, 'This entry has already been undone, or itself undoes another'],
} as const satisfies ProblemTable;

export const POCKET_DIRECTIONS = ['in', 'out'] as const;
export type PocketDirection = (typeof POCKET_DIRECTIONS)[number];

export const pocketTransactionSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  direction: z.enum(POCKET_DIRECTIONS),
  amount: z.int(),
  note: z.string(),
  /** The mistaken entry that this one undoes. */
  reversesId: z.string().nullable(),
  /** When an opposite entry undid this one. Both still count towards the balance. */
  reversedAt: z.string().nullable(),
  createdBy: z.string(),
  createdByName: z.string(),
  createdAt: z.string(),
});
export type PocketTransaction = z.output<typeof pocketTransactionSchema>;

export function signedAmountOf(entry: Pick<PocketTransaction, 'direction' | 'amount'>): number {
  return entry.direction === 'in' ? entry.amount : -entry.amount;
}

export function isUndoable({ reversesId, reversedAt }: PocketTransaction): boolean {
  return reversesId === null && reversedAt === null;
}

export const pocketApi = {
  getPocket: endpoint({
    method: 'GET',
    path: '/students/:id/pocket',
    summary: 'A student’s pocket money balance',
    roles: EVERY_ROLE,
    reply: z.object({ studentName: z.string(), classGroup: z.string(), balance: z.int() }),
  }),
  listPocketTransactions: endpoint({
    method: 'GET',
    path: '/pocket-transactions',
    summary: 'Top-ups and spends, newest first',
    roles: EVERY_ROLE,
    query: z.object({ ...pageFilters, studentId: idField.optional() }),
    reply: pageOf(pocketTransactionSchema),
  }),
  addPocketTransaction: endpoint({
    method: 'POST',
    path: '/pocket-transactions',
    summary: 'Add a top-up, or a spend that the balance covers',
    roles: ADMIN,
    body: z.object({
      id: idField.nullish(),
      studentId: idField,
      direction: z.enum(POCKET_DIRECTIONS),
      amount: rupiahField,
      note: noteField,
    }),
    reply: pocketTransactionSchema,
    creates: true,
  }),
  undoPocketTransaction: endpoint({
    method: 'POST',
    path: '/pocket-transactions/:id/reverse',
    summary: 'Undo a mistaken entry with an opposite one, which is the reply',
    roles: ADMIN,
    body: reasonBody,
    reply: pocketTransactionSchema,
  }),
};
