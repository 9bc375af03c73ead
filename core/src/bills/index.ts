import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { billApi } from './bill';
import { financeApi } from './finance';
import { issuingApi } from './issuing';
import { paymentApi } from './payment';

export * from './bill';
export * from './finance';
export * from './issuing';
export * from './kinds';
export * from './ledger';
export * from './monthly';
export * from './payment';

export const billsProblems = {
  bill_paid: [409, 'This bill is already paid'],
  bill_voided: [409, 'This bill has been voided'],
  bill_has_payments: [409, 'This bill has a confirmed or pending payment'],
  bill_run_voided: [409, 'These bills have already been voided'],
  no_tuition_to_repeat: [409, 'No tuition was issued for the month before'],
  payment_decided: [409, 'This payment has already been decided'],
  payment_not_confirmed: [409, 'This payment is not confirmed'],
  unknown_bill: [422, 'There is no such bill'],
  no_bill_chosen: [422, 'Choose at least one bill'],
  bill_listed_twice: [422, 'A bill can be in a transfer only once'],
  not_in_transfer: [422, 'This payment is not part of the transfer'],
  nobody_to_bill: [422, 'There is no active student to bill'],
  discount_out_of_range: [422, 'Enter a whole percentage from 1 to 100'],
} as const satisfies ProblemTable;

export const billsApi = { ...billApi, ...issuingApi, ...paymentApi, ...financeApi };

export const billsAttentionSchema = z.object({
  proofsWaiting: z.int(),
  studentsInArrears: z.int(),
  arrears: z.int(),
});
