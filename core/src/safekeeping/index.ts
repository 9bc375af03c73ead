import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE } from '../contract/endpoint';
import {
  dateField,
  idField,
  instantField,
  pageFilters,
  pageOf,
  requiredText,
} from '../contract/fields';
import { mediaUrlField } from '../media';

export const safekeepingProblems = {
  item_already_returned: [409, 'This item has already been returned'],
} as const satisfies ProblemTable;

export const ITEM_STATUSES = ['held', 'returned'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const safekeepingItemSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  classGroup: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  status: z.enum(ITEM_STATUSES),
  receivedBy: z.string(),
  receivedByName: z.string(),
  receivedAt: z.string(),
  returnedBy: z.string().nullable(),
  returnedByName: z.string().nullable(),
  returnedAt: z.string().nullable(),
});
export type SafekeepingItem = z.output<typeof safekeepingItemSchema>;

export const safekeepingApi = {
  listSafekeepingItems: endpoint({
    method: 'GET',
    path: '/safekeeping-items',
    summary: 'Items left with the school, the last received first',
    roles: EVERY_ROLE,
    query: z.object({
      ...pageFilters,
      studentId: idField.optional(),
      status: z.enum(ITEM_STATUSES).optional(),
    }),
    reply: pageOf(safekeepingItemSchema),
  }),
  addSafekeepingItem: endpoint({
    method: 'POST',
    path: '/safekeeping-items',
    summary: 'Take an item into safekeeping; receivedAt is an instant or a date, by default now',
    roles: ADMIN,
    body: z.object({
      id: idField.nullish(),
      studentId: idField,
      description: requiredText(300),
      photoUrl: mediaUrlField.nullish(),
      receivedAt: z.union([dateField, instantField], 'bad_date').nullish(),
    }),
    reply: safekeepingItemSchema,
    creates: true,
  }),
  getSafekeepingItem: endpoint({
    method: 'GET',
    path: '/safekeeping-items/:id',
    summary: 'One item',
    roles: EVERY_ROLE,
    reply: safekeepingItemSchema,
  }),
  returnSafekeepingItem: endpoint({
    method: 'POST',
    path: '/safekeeping-items/:id/return',
    summary: 'Mark a held item returned',
    roles: ADMIN,
    reply: safekeepingItemSchema,
  }),
};
