import { z } from 'zod';
import { emailField, LANGUAGES, passwordField } from '../accounts';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EXCEL_TYPE, STAFF } from '../contract/endpoint';
import { classField, flagFilter, idField, requiredText } from '../contract/fields';
import { studentFields } from '../students';
import { ROSTER_FIELDS } from './headings';

export const MAX_ROSTER_ROWS = 20_000;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const MAX_LISTED_ROWS = 200;
export const MAX_SLIPS = 1000;
/** Few enough passwords for a small server to hash well within the app's timeout. */
export const ACCOUNTS_PER_CALL = 20;

export const rosterImportProblems = {
  roster_too_many_rows: [413, 'A roster has at most 20,000 rows'],
  roster_too_heavy: [413, 'This workbook holds too much. Copy the students into a new one'],
  roster_wrong_type: [415, 'This is not a readable .xlsx or .csv file. Save it again as .xlsx'],
  roster_old_excel: [415, 'This is an .xls file or has a password. Save it as .xlsx without one'],
  roster_empty: [422, 'This file lists no students'],
  roster_column_missing: [422, 'No column has this heading'],
  roster_column_twice: [422, 'Two columns have this heading. Rename one'],
  roster_open_quote: [422, 'A quotation mark is not closed properly'],
  roster_nis_twice: [422, 'This NIS is also on an earlier row'],
  roster_nis_rounded: [
    422,
    'Excel has rounded this number. Format the column as Text and retype it',
  ],
  roster_zeros_lost: [422, 'This student’s NIS is stored with other leading zeros'],
  roster_became_date: [422, 'Excel has made this a date. Format the column as Text and retype it'],
  roster_garbled: [422, 'Some letters are unreadable. Retype them and save the file as .xlsx'],
  roster_bad_gender: [422, 'Write L or P (or male or female)'],
} as const satisfies ProblemTable;

const rowErrorSchema = z.object({
  row: z.int(),
  /** Named only where a workbook has several. */
  sheet: z.string().nullable(),
  field: z.enum(ROSTER_FIELDS).nullable(),
  value: z.string().nullable(),
  code: z.string(),
  message: z.string(),
});
export type RosterError = z.output<typeof rowErrorSchema>;

const rosterStudent = studentFields.pick({
  nis: true,
  fullName: true,
  gender: true,
  classGroup: true,
});
export type RosterStudent = z.output<typeof rosterStudent>;

const importResultSchema = z.object({
  created: z.int(),
  /** Rows whose NIS was known, the `unchanged` among them. */
  updated: z.int(),
  unchanged: z.int(),
  /** Active students whom the file leaves out. They stay as they are. */
  unlisted: z.int(),
  errorCount: z.int(),
  errors: z.array(rowErrorSchema),
  /** The first students added or changed, those changed first. */
  changes: z.array(rosterStudent.extend({ before: rosterStudent.nullable() })),
});
export type RosterImportResult = z.output<typeof importResultSchema>;

const slipSchema = z.object({
  /** The id that the account will have. */
  id: idField,
  studentId: idField,
  email: emailField,
  password: passwordField,
});
export type AccountSlip = z.output<typeof slipSchema>;

const languageChoice = z.enum(LANGUAGES).default('id');
const classChoice = z.object({ classGroup: classField.optional() });

export const rosterImportApi = {
  getRosterTemplate: endpoint({
    method: 'GET',
    path: '/students/import/template',
    summary: 'An empty roster to fill in',
    roles: STAFF,
    query: z.object({ language: languageChoice }),
    download: EXCEL_TYPE,
  }),
  importRoster: endpoint({
    method: 'POST',
    path: '/students/import',
    summary: 'Add and update students by NIS from an .xlsx or .csv file',
    roles: ADMIN,
    query: z.object({ preview: flagFilter.optional() }),
    upload: true,
    reply: importResultSchema,
  }),
  countWithoutAccount: endpoint({
    method: 'GET',
    path: '/student-accounts/missing',
    summary: 'How many active students no account is linked to',
    roles: STAFF,
    query: classChoice,
    reply: z.object({ students: z.int() }),
  }),
  draftSlips: endpoint({
    method: 'POST',
    path: '/student-accounts/slips',
    summary: 'Propose a sign-in name and password for each student without one; saves nothing',
    roles: ADMIN,
    body: classChoice,
    reply: z.object({ slips: z.array(slipSchema) }),
  }),
  printSlips: endpoint({
    method: 'POST',
    path: '/student-accounts/slips/print',
    summary: 'Lay slips out for printing; saves nothing',
    roles: ADMIN,
    body: z.object({
      slips: z.array(slipSchema).min(1).max(MAX_SLIPS),
      language: languageChoice,
      /** Where families open the app. */
      address: requiredText(200).optional(),
    }),
    download: 'application/pdf',
  }),
  openStudentAccounts: endpoint({
    method: 'POST',
    path: '/student-accounts',
    summary: 'Make the accounts of slips that the caller already holds',
    roles: ADMIN,
    body: z.object({ slips: z.array(slipSchema).min(1).max(ACCOUNTS_PER_CALL) }),
    reply: z.object({
      /** Slips that now have their account, from this call or an earlier one. */
      opened: z.int(),
      /** Slips that will not work: the student got an account, or the name was taken, meanwhile. */
      skipped: z.array(z.object({ studentId: z.string(), fullName: z.string() })),
    }),
  }),
};
