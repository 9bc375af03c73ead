import { z } from 'zod';
import { LANGUAGES } from '../accounts';
import { ADMIN, endpoint, EVERY_ROLE, EXCEL_TYPE, STAFF } from '../contract/endpoint';
import {
  classField,
  dateField,
  dateRangeFilters,
  idField,
  pageFilters,
  pageOf,
  reasonBody,
  rupiahField,
} from '../contract/fields';
import { mediaUrlField } from '../media';
import { PAYMENT_METHODS, PAYMENT_STATUSES } from './kinds';

export const MAX_BILLS_IN_TRANSFER = 36;
const PAYERS = ['student', 'admin'] as const;

export const paymentSchema = z.object({
  id: z.string(),
  /** Shared by the payments of one transfer: the id of the first. */
  transferId: z.string(),
  billId: z.string(),
  billTitle: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  classGroup: z.string(),
  method: z.enum(PAYMENT_METHODS),
  amount: z.int(),
  /** What the payer said, where the admin corrected `amount`; else the same. */
  claimedAmount: z.int(),
  transferDate: z.string(),
  proofUrl: z.string().nullable(),
  status: z.enum(PAYMENT_STATUSES),
  submittedBy: z.string(),
  submittedByName: z.string().nullable(),
  submittedAt: z.string(),
  reviewedBy: z.string().nullable(),
  reviewedByName: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  rejectReason: z.string().nullable(),
  reversedBy: z.string().nullable(),
  reversedByName: z.string().nullable(),
  reversedAt: z.string().nullable(),
  receiptNumber: z.int().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

const transferWarningSchema = z.object({
  kind: z.enum(['same_image', 'same_details', 'bill_paid']),
  /** The other payment; for `bill_paid`, this transfer's own payment on that bill. */
  payment: paymentSchema,
});
export type TransferWarning = z.output<typeof transferWarningSchema>;

export const transferSchema = z.object({
  id: z.string(),
  parts: z.array(paymentSchema.extend({ billOutstanding: z.int() })),
  warnings: z.array(transferWarningSchema),
});
export type Transfer = z.output<typeof transferSchema>;

const proofFields = z.object({
  id: idField.nullish(),
  transferDate: dateField,
  /** Only an admin may leave it out, for cash. */
  proofUrl: mediaUrlField.nullish(),
});
const partFields = z.object({ billId: idField, amount: rupiahField });

export const newTransferSchema = proofFields.extend({
  parts: z
    .array(partFields)
    .min(1, 'no_bill_chosen')
    .max(MAX_BILLS_IN_TRANSFER)
    .refine(
      (parts) => new Set(parts.map(({ billId }) => billId)).size === parts.length,
      'bill_listed_twice',
    ),
});
export type NewTransfer = z.output<typeof newTransferSchema>;

export const paperLanguageFilter = { language: z.enum(LANGUAGES).default('id') };

export const paymentApi = {
  listPayments: endpoint({
    method: 'GET',
    path: '/payments',
    summary: 'Payments, newest first; the pending ones oldest first',
    roles: EVERY_ROLE,
    query: z.object({
      ...pageFilters,
      ...dateRangeFilters,
      studentId: idField.optional(),
      status: z.enum(PAYMENT_STATUSES).optional(),
    }),
    reply: pageOf(paymentSchema),
  }),
  sendPayment: endpoint({
    method: 'POST',
    path: '/payments',
    summary: 'Send the proof of a transfer for one bill, or as an admin record cash',
    roles: PAYERS,
    body: proofFields.extend(partFields.shape),
    reply: paymentSchema,
    creates: true,
  }),
  exportPayments: endpoint({
    method: 'GET',
    path: '/payments/export',
    summary: 'The confirmed payments, by transfer date, as an Excel file',
    roles: STAFF,
    query: z.object({
      ...dateRangeFilters,
      ...paperLanguageFilter,
      classGroup: classField.optional(),
    }),
    download: EXCEL_TYPE,
  }),
  getPayment: endpoint({
    method: 'GET',
    path: '/payments/:id',
    summary: 'One payment',
    roles: EVERY_ROLE,
    reply: paymentSchema,
  }),
  confirmPayment: endpoint({
    method: 'POST',
    path: '/payments/:id/confirm',
    summary: 'Confirm a payment and the rest of its transfer',
    roles: ADMIN,
    body: z.object({
      amount: rupiahField.nullish(),
      /** Corrections to any of the transfer's payments. */
      parts: z
        .array(z.object({ id: idField, amount: rupiahField }))
        .max(MAX_BILLS_IN_TRANSFER)
        .nullish(),
    }),
    reply: paymentSchema,
  }),
  rejectPayment: endpoint({
    method: 'POST',
    path: '/payments/:id/reject',
    summary: 'Reject a payment and the rest of its transfer',
    roles: ADMIN,
    body: reasonBody,
    reply: paymentSchema,
  }),
  reversePayment: endpoint({
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Take back the confirmation of a payment and the rest of its transfer',
    roles: ADMIN,
    body: reasonBody,
    reply: paymentSchema,
  }),
  getReceipt: endpoint({
    method: 'GET',
    path: '/payments/:id/receipt',
    summary: 'The numbered receipt of a confirmed payment',
    roles: EVERY_ROLE,
    query: z.object(paperLanguageFilter),
    download: 'application/pdf',
  }),
  sendTransfer: endpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Pay several bills, siblings’ too, with one proof or one sum of cash',
    roles: PAYERS,
    body: newTransferSchema,
    reply: z.object({ id: z.string(), parts: z.array(paymentSchema) }),
    creates: true,
  }),
  listTransfers: endpoint({
    method: 'GET',
    path: '/transfers',
    summary: 'Payments grouped by transfer; the pending ones oldest first, with their warnings',
    roles: STAFF,
    query: z.object({ ...pageFilters, status: z.enum(PAYMENT_STATUSES).optional() }),
    reply: pageOf(transferSchema).extend({ waiting: z.int() }),
  }),
  getTransfer: endpoint({
    method: 'GET',
    path: '/transfers/:id',
    summary: 'One transfer, with its warnings while it is pending',
    roles: STAFF,
    reply: transferSchema,
  }),
};
