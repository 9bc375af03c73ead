import { z } from 'zod';
import { ADMIN, endpoint, EVERY_ROLE } from '../contract/endpoint';
import {
  classField,
  dateField,
  flagFilter,
  idField,
  monthField,
  pageFilters,
  pageOf,
  reasonBody,
  requiredText,
  rupiahField,
  searchFilter,
} from '../contract/fields';
import { BILL_CATEGORIES, BILL_STATUSES } from './kinds';
import { paymentSchema } from './payment';

export const billTermsSchema = z.object({
  category: z.enum(BILL_CATEGORIES),
  title: z.string(),
  amount: z.int(),
  dueDate: z.string(),
  month: z.string(),
});
export type BillTerms = z.output<typeof billTermsSchema>;

export const billTermsFields = z.object({
  category: z.enum(BILL_CATEGORIES),
  title: requiredText(120),
  amount: rupiahField,
  dueDate: dateField,
  month: monthField.nullish(),
});

export function billTermsOf(fields: z.output<typeof billTermsFields>): BillTerms {
  const { category, title, amount, dueDate } = fields;
  return { category, title, amount, dueDate, month: fields.month ?? dueDate.slice(0, 7) };
}

/** Null for a bill whose month is its due date's, so that an edit moves the two together. */
export function monthSetApart({ month, dueDate }: BillTerms): string | null {
  return month === dueDate.slice(0, 7) ? null : month;
}

export const billSchema = billTermsSchema.extend({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  classGroup: z.string(),
  status: z.enum(BILL_STATUSES),
  /** What a standing discount took off; `amount` is what was left. */
  discount: z.int(),
  paid: z.int(),
  outstanding: z.int(),
  overpaid: z.int(),
  pendingAmount: z.int(),
  createdBy: z.string(),
  createdByName: z.string().nullable(),
  createdAt: z.string(),
  voidedAt: z.string().nullable(),
  voidedBy: z.string().nullable(),
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
});
export type Bill = z.output<typeof billSchema>;

/** A bill as it stood before an edit. */
const billEditSchema = billTermsSchema.extend({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  editedBy: z.string(),
  editedByName: z.string().nullable(),
  editedAt: z.string(),
});

export const billDetailSchema = billSchema.extend({
  payments: z.array(paymentSchema),
  edits: z.array(billEditSchema),
});
export type BillDetail = z.output<typeof billDetailSchema>;

export const billApi = {
  listBills: endpoint({
    method: 'GET',
    path: '/bills',
    summary: 'Bills, newest first; the pending and the `open` ones oldest first',
    roles: EVERY_ROLE,
    query: z.object({
      ...pageFilters,
      studentId: idField.optional(),
      status: z.enum(BILL_STATUSES).optional(),
      month: monthField.optional(),
      classGroup: classField.optional(),
      /** Whether anything is outstanding. */
      open: flagFilter.optional(),
      q: searchFilter,
    }),
    reply: pageOf(billSchema),
  }),
  addBill: endpoint({
    method: 'POST',
    path: '/bills',
    summary: 'Bill one student exactly this amount',
    roles: ADMIN,
    body: billTermsFields.extend({ id: idField.nullish(), studentId: idField }),
    reply: billDetailSchema,
    creates: true,
  }),
  getBill: endpoint({
    method: 'GET',
    path: '/bills/:id',
    summary: 'One bill, with its payments and its earlier values',
    roles: EVERY_ROLE,
    reply: billDetailSchema,
  }),
  editBill: endpoint({
    method: 'PATCH',
    path: '/bills/:id',
    summary: 'Edit a bill, keeping its old values',
    roles: ADMIN,
    body: billTermsFields.extend({ studentId: idField }).partial(),
    reply: billDetailSchema,
  }),
  voidBill: endpoint({
    method: 'POST',
    path: '/bills/:id/void',
    summary: 'Take a bill out of every total, keeping it in the history',
    roles: ADMIN,
    body: reasonBody,
    reply: billDetailSchema,
  }),
};
