import { z } from 'zod';
import { ADMIN, endpoint, STAFF } from '../contract/endpoint';
import {
  classField,
  idField,
  monthField,
  noteField,
  pageFilters,
  pageOf,
  reasonBody,
  rupiahField,
} from '../contract/fields';
import { billTermsFields, billTermsSchema } from './bill';
import { DISCOUNT_KINDS } from './kinds';

/** A run with neither is for every active student. */
const audienceShape = { studentId: z.string().nullable(), classGroup: z.string().nullable() };
const countsShape = { created: z.int(), skipped: z.int(), total: z.int() };

const runLineSchema = z.object({
  studentId: z.string(),
  studentName: z.string(),
  classGroup: z.string(),
  amount: z.int(),
  discount: z.int(),
  skip: z.enum(['already_billed', 'exempt']).nullable(),
});
export type BillRunLine = z.output<typeof runLineSchema>;

export const billRunOutcomeSchema = z.object({
  ...countsShape,
  month: z.string(),
  runs: z.array(billTermsSchema.extend({ ...audienceShape, ...countsShape })),
  /** Who is billed and who skipped. Only a preview lists them. */
  lines: z.array(runLineSchema),
});
export type BillRunOutcome = z.output<typeof billRunOutcomeSchema>;

const billRunSchema = billTermsSchema.extend({
  ...audienceShape,
  ...countsShape,
  id: z.string(),
  studentName: z.string().nullable(),
  createdBy: z.string(),
  createdByName: z.string().nullable(),
  createdAt: z.string(),
  voidedAt: z.string().nullable(),
});
export type BillRun = z.output<typeof billRunSchema>;

const discountSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  classGroup: z.string(),
  kind: z.enum(DISCOUNT_KINDS),
  value: z.int(),
  note: z.string(),
  setBy: z.string(),
  setByName: z.string().nullable(),
  setAt: z.string(),
  endedAt: z.string().nullable(),
});
export type Discount = z.output<typeof discountSchema>;

export const issuingApi = {
  runBills: endpoint({
    method: 'POST',
    path: '/bill-runs',
    summary: 'Bill a student, a class or all active students, or preview doing so',
    roles: ADMIN,
    body: billTermsFields.extend({
      id: idField.nullish(),
      studentId: idField.nullish(),
      classGroup: classField.nullish(),
      preview: z.boolean().nullish(),
    }),
    reply: billRunOutcomeSchema,
    creates: true,
  }),
  repeatTuition: endpoint({
    method: 'POST',
    path: '/bill-runs/repeat',
    summary: 'Issue a month’s tuition as the month before was issued, or preview doing so',
    roles: ADMIN,
    body: z.object({ month: monthField, preview: z.boolean().nullish() }),
    reply: billRunOutcomeSchema,
    creates: true,
  }),
  listBillRuns: endpoint({
    method: 'GET',
    path: '/bill-runs',
    summary: 'Runs, newest first',
    roles: STAFF,
    query: z.object(pageFilters),
    reply: pageOf(billRunSchema),
  }),
  voidBillRun: endpoint({
    method: 'POST',
    path: '/bill-runs/:id/void',
    summary: 'Void a run’s bills, keeping those that have a confirmed or pending payment',
    roles: ADMIN,
    body: reasonBody,
    reply: z.object({ voided: z.int(), kept: z.int() }),
  }),
  listDiscounts: endpoint({
    method: 'GET',
    path: '/discounts',
    summary: 'Standing discounts on tuition, by student name',
    roles: STAFF,
    query: z.object({ ...pageFilters, studentId: idField.optional() }),
    reply: pageOf(discountSchema),
  }),
  setDiscount: endpoint({
    method: 'PUT',
    path: '/discounts',
    summary: 'Give a student a standing discount on tuition, ending any earlier one',
    roles: ADMIN,
    body: z
      .object({
        studentId: idField,
        kind: z.enum(DISCOUNT_KINDS),
        value: z.number(),
        note: noteField,
      })
      .superRefine(({ kind, value }, context) => {
        const isPercent = kind === 'percent';
        if (rupiahField.safeParse(value).success && !(isPercent && value > 100)) return;
        const message = isPercent ? 'discount_out_of_range' : 'amount_out_of_range';
        context.addIssue({ code: 'custom', path: ['value'], message });
      }),
    reply: discountSchema,
  }),
  endDiscount: endpoint({
    method: 'POST',
    path: '/discounts/:id/end',
    summary: 'End a standing discount. Bills already issued keep it',
    roles: ADMIN,
    reply: discountSchema,
  }),
};
