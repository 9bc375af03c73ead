import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE, STAFF } from '../contract/endpoint';
import {
  classField,
  dateRangeFilters,
  idField,
  pageFilters,
  pageOf,
  reasonBody,
} from '../contract/fields';
import { passageSchema } from '../quran';
import { bookmarkSchema } from './bookmark';
import {
  DEPOSIT_TYPES,
  depositCorrectionSchema,
  depositSchema,
  juzField,
  newDepositSchema,
} from './deposit';
import { juzProgressSchema } from './progress';

export const memorisationProblems = {
  ayah_out_of_range: [422, 'Ayah out of range'],
  juz_not_touched: [422, 'The passage is not in this juz'],
  too_far_ahead: [422, 'This is more than a day ahead. Check the date and the phone’s clock'],
  already_voided: [409, 'This has already been voided'],
} as const satisfies ProblemTable;

export const RECENT_DEPOSITS = 30;

export const memorisationSchema = z.object({
  studentName: z.string(),
  classGroup: z.string(),
  currentJuz: z.int(),
  juz: z.array(juzProgressSchema),
  recent: z.array(depositSchema),
  next: passageSchema.nullable(),
  bookmark: bookmarkSchema,
  weeks: z.array(z.tuple([z.string(), z.int()])),
});
export type Memorisation = z.output<typeof memorisationSchema>;

export const rosterEntrySchema = z.object({
  id: z.string(),
  nis: z.string(),
  fullName: z.string(),
  currentJuz: z.int(),
  bookmark: bookmarkSchema,
});
export type RosterEntry = z.output<typeof rosterEntrySchema>;

const classSchema = z.object({
  classGroup: z.string(),
  students: z.int(),
  /** Changes whenever anything in the class's roster does. */
  revision: z.string(),
});
export type ClassSummary = z.output<typeof classSchema>;

export const rosterSchema = classSchema.extend({ items: z.array(rosterEntrySchema) });
export type Roster = z.output<typeof rosterSchema>;

export const memorisationApi = {
  getMemorisation: endpoint({
    method: 'GET',
    path: '/students/:id/memorisation',
    summary: 'Progress in each juz, recent deposits and the next passage',
    roles: EVERY_ROLE,
    reply: memorisationSchema,
  }),
  setBroughtIn: endpoint({
    method: 'PUT',
    path: '/students/:id/brought-in',
    summary: 'Set the juz that a student had memorised before joining',
    roles: ADMIN,
    body: z.object({ juz: z.array(juzField).max(30) }),
    reply: memorisationSchema,
  }),
  listDeposits: endpoint({
    method: 'GET',
    path: '/deposits',
    summary: 'Deposits, newest first',
    roles: EVERY_ROLE,
    query: z.object({
      ...pageFilters,
      ...dateRangeFilters,
      studentId: idField.optional(),
      type: z.enum(DEPOSIT_TYPES).optional(),
      juz: z.coerce.number().pipe(juzField).optional(),
    }),
    reply: pageOf(depositSchema),
  }),
  recordDeposit: endpoint({
    method: 'POST',
    path: '/deposits',
    summary: 'Record a recitation',
    roles: ADMIN,
    body: newDepositSchema,
    reply: depositSchema,
    creates: true,
  }),
  getDeposit: endpoint({
    method: 'GET',
    path: '/deposits/:id',
    summary: 'One deposit',
    roles: EVERY_ROLE,
    reply: depositSchema,
  }),
  voidDeposit: endpoint({
    method: 'POST',
    path: '/deposits/:id/void',
    summary: 'Strike a deposit out, keeping it in the history',
    roles: ADMIN,
    body: reasonBody,
    reply: depositSchema,
  }),
  correctDeposit: endpoint({
    method: 'POST',
    path: '/deposits/:id/correct',
    summary: 'Void a deposit and record its replacement, which is the reply',
    roles: ADMIN,
    body: depositCorrectionSchema,
    reply: depositSchema,
  }),
  listClasses: endpoint({
    method: 'GET',
    path: '/classes',
    summary: 'Every class that has an active student',
    roles: STAFF,
    reply: pageOf(classSchema),
  }),
  getRoster: endpoint({
    method: 'GET',
    path: '/roster',
    summary: 'The active students of a class, with where each one stands',
    roles: STAFF,
    query: z.object({ classGroup: classField }),
    reply: rosterSchema,
  }),
};
