import { z } from 'zod';
import { emailField, passwordField, personNameField, signedInSchema } from '../accounts';
import type { ProblemTable } from '../contract/commonProblems';
import { ADMIN, endpoint, EVERY_ROLE } from '../contract/endpoint';
import { requiredText } from '../contract/fields';
import { JUZ_TABLES } from '../quran';

export const schoolProblems = {
  bad_setup_link: [403, 'This set-up link is not valid. Use the one that the server printed last'],
  already_set_up: [409, 'This school is already set up'],
  bad_timezone: [422, 'Use a time zone without daylight saving, such as Asia/Jakarta'],
  half_location: [422, 'Give both latitude and longitude, or neither'],
} as const satisfies ProblemTable;

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** Kemenag's criteria, then adhan's methods under adhan's names. */
export const CALC_METHODS = [
  'kemenag',
  'MuslimWorldLeague',
  'Egyptian',
  'Karachi',
  'UmmAlQura',
  'Dubai',
  'MoonsightingCommittee',
  'NorthAmerica',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Tehran',
  'Turkey',
] as const;

export const bankAccountSchema = z.object({
  bank: requiredText(60),
  number: requiredText(40),
  holder: requiredText(120),
});
export type BankAccount = z.output<typeof bankAccountSchema>;

const schoolFields = z.object({
  name: requiredText(120),
  timezone: requiredText(60),
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  highland: z.boolean(),
  calcMethod: z.enum(CALC_METHODS),
  prayerOffsets: z.partialRecord(z.enum(PRAYERS), z.int().min(-60).max(60)),
  juzTable: z.enum(JUZ_TABLES),
  bankAccounts: z.array(bankAccountSchema).max(10),
});

export const schoolSchema = schoolFields.extend({ utcOffsetMinutes: z.int() });
export type School = z.output<typeof schoolSchema>;

export const schoolApi = {
  getHealth: endpoint({
    method: 'GET',
    path: '/health',
    summary: '200 once the server and its database are ready',
    roles: 'public',
    reply: z.object({ status: z.literal('ok'), setupNeeded: z.boolean(), demo: z.boolean() }),
  }),
  setUpSchool: endpoint({
    method: 'POST',
    path: '/setup',
    summary: 'Name the school and make its first admin, with the code that the server printed',
    roles: 'public',
    body: schoolFields
      .pick({ name: true, timezone: true, latitude: true, longitude: true, highland: true })
      .extend({
        code: requiredText(100),
        fullName: personNameField,
        email: emailField,
        password: passwordField,
      }),
    reply: signedInSchema,
    creates: true,
  }),
  getSchool: endpoint({
    method: 'GET',
    path: '/school',
    summary: 'The school’s details',
    roles: EVERY_ROLE,
    reply: schoolSchema,
  }),
  editSchool: endpoint({
    method: 'PATCH',
    path: '/school',
    summary: 'Change the school’s details',
    roles: ADMIN,
    body: schoolFields.partial(),
    reply: schoolSchema,
  }),
};
