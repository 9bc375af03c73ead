import { z } from 'zod';
import {
  classField,
  dateRangeFilters,
  idField,
  instantField,
  optionalText,
  reasonField,
  searchFilter,
} from '../contract/fields';
import { PERMIT_EVENT_ACTIONS, PERMIT_STATUSES, PERMIT_TYPES } from './states';

export const permitSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  nis: z.string(),
  classGroup: z.string(),
  type: z.enum(PERMIT_TYPES),
  startAt: z.string(),
  /** The latest deadline; earlier ones are in the timeline. */
  expectedReturnAt: z.string(),
  reason: z.string(),
  collectorName: z.string().nullable(),
  collectorPhone: z.string().nullable(),
  status: z.enum(PERMIT_STATUSES),
  requestedBy: z.string(),
  requestedAt: z.string(),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: z.string().nullable(),
  returnedAt: z.string().nullable(),
  wasLate: z.boolean(),
  /** How late the return was; null until there is one. */
  minutesLate: z.int().nullable(),
  /** The reason given with the newest event, such as a rejection's. */
  lastNote: z.string().nullable(),
  holidayId: z.string().nullable(),
});
export type Permit = z.output<typeof permitSchema>;

const permitEventSchema = z.object({
  action: z.enum(PERMIT_EVENT_ACTIONS),
  at: z.string(),
  /** Null where the clock did it. */
  by: z.string().nullable(),
  byName: z.string().nullable(),
  note: z.string().nullable(),
  /** The deadline as this event left it. */
  expectedReturnAt: z.string(),
});
export type PermitEvent = z.output<typeof permitEventSchema>;

export const permitDetailSchema = permitSchema.extend({ events: z.array(permitEventSchema) });
export type PermitDetail = z.output<typeof permitDetailSchema>;

const tallySchema = z.object({
  leave: z.int(),
  home: z.int(),
  sick: z.int(),
  daysAway: z.number(),
  timesLate: z.int(),
});

const contactSchema = z.object({ name: z.string().nullable(), phone: z.string() });
export type PermitContact = z.output<typeof contactSchema>;

export const permitSummarySchema = tallySchema.extend({
  open: permitSchema.nullable(),
  contact: contactSchema.nullable(),
});
export type PermitSummary = z.output<typeof permitSummarySchema>;

export const queuedPermitSchema = permitSchema.extend({
  recent: tallySchema.extend({ lastReturnedAt: z.string().nullable() }),
});
export type QueuedPermit = z.output<typeof queuedPermitSchema>;

export const awayPermitSchema = permitSchema.extend({ contact: contactSchema.nullable() });
export type AwayPermit = z.output<typeof awayPermitSchema>;

export const holidayOutcomeSchema = z.object({
  created: z.int(),
  skipped: z.array(
    permitSchema
      .pick({ studentId: true, studentName: true, classGroup: true, status: true })
      .extend({ permitId: z.string() }),
  ),
});
export type HolidayOutcome = z.output<typeof holidayOutcomeSchema>;

type TextOrNull = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodType<string, string>>>,
  z.ZodTransform<string | null, string | null | undefined>
>;

function orNull(text: z.ZodType<string, string>): TextOrNull {
  return text.nullish().transform((value) => value || null);
}

/** Kept as it is dialled, so that it is safe in a `tel:` link. */
const phoneField = optionalText(30)
  .transform((typed) => typed.replace(/[\s().\-\u2010-\u2015\u202a-\u202e]/g, ''))
  .refine((phone) => /^(\+?\d{6,15})?$/.test(phone), 'bad_collector_phone');

const period = { startAt: instantField, expectedReturnAt: instantField };
const endsAfterStart = z.refine<{ startAt: string; expectedReturnAt: string }>(
  ({ startAt, expectedReturnAt }) => expectedReturnAt > startAt,
  { path: ['expectedReturnAt'], error: 'return_not_after_start' },
);

export const newPermitBody = z
  .object({
    id: idField.nullish(),
    studentId: idField,
    type: z.enum(PERMIT_TYPES),
    ...period,
    reason: reasonField,
    collectorName: orNull(optionalText(120)),
    collectorPhone: orNull(phoneField),
    /** An admin files and approves in one step. */
    approve: z.boolean().optional(),
  })
  .check(endsAfterStart);

export const holidayBody = z
  .object({
    id: idField.nullish(),
    classGroup: classField.nullish(),
    ...period,
    reason: reasonField,
    preview: z.boolean().optional(),
  })
  .check(endsAfterStart);

export const permitNoteBody = z.object({ reason: orNull(optionalText(500)) });
export const permitReturnBody = z.object({ returnedAt: instantField.nullish() });
export const permitExtensionBody = z.object({
  expectedReturnAt: instantField,
  reason: reasonField,
});

export const permitStudentFilters = { q: searchFilter, classGroup: classField.optional() };

export const permitFilters = z.object({
  ...permitStudentFilters,
  ...dateRangeFilters,
  studentId: idField.optional(),
  status: z.enum(PERMIT_STATUSES).optional(),
  type: z.enum(PERMIT_TYPES).optional(),
});
export type PermitFilters = z.output<typeof permitFilters>;

export const permitsAttentionSchema = z.object({
  pending: z.int(),
  /** Everyone who is out, the late and those due today included. */
  away: z.int(),
  late: z.int(),
  dueToday: z.int(),
});
