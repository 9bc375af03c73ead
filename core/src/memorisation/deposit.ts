import { z } from 'zod';
import { idField, instantField, noteField, reasonField } from '../contract/fields';
import { passageSchema, strayAyahOf, type Passage } from '../quran';
import { DAY_MS } from '../time';

export const DEPOSIT_TYPES = ['ghaib', 'nadhor', 'murojaah', 'tasmi'] as const;
export type DepositType = (typeof DEPOSIT_TYPES)[number];

export const DEPOSIT_GRADES = ['A', 'B', 'C', 'D'] as const;
export type DepositGrade = (typeof DEPOSIT_GRADES)[number];

export const juzField = z.int().min(1).max(30);
const surahField = z.int().min(1).max(114);

export const depositSchema = passageSchema.extend({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  type: z.enum(DEPOSIT_TYPES),
  juz: z.int(),
  endSurah: z.int().nullable(),
  grade: z.enum(DEPOSIT_GRADES),
  note: z.string(),
  recordedBy: z.string(),
  recordedByName: z.string(),
  recordedAt: z.string(),
  replacesId: z.string().nullable(),
  voidedAt: z.string().nullable(),
  voidedBy: z.string().nullable(),
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
});
export type Deposit = z.output<typeof depositSchema>;

function refuseStrayAyah(passage: Passage, context: z.RefinementCtx): void {
  const field = strayAyahOf(passage);
  if (field) context.addIssue({ code: 'custom', path: [field], message: 'ayah_out_of_range' });
}

const depositFields = z.object({
  id: idField.nullish(),
  studentId: idField,
  type: z.enum(DEPOSIT_TYPES),
  juz: juzField.nullish(),
  surah: surahField,
  endSurah: surahField.nullish(),
  ayahStart: z.int(),
  ayahEnd: z.int(),
  grade: z.enum(DEPOSIT_GRADES),
  note: noteField,
  recordedAt: instantField.nullish(),
});

export const newDepositSchema = depositFields.superRefine(refuseStrayAyah, {
  // The range is judged even while another field, such as the grade, is still empty.
  when: ({ value }) => passageSchema.safeParse(value).success,
});
export type NewDeposit = z.output<typeof newDepositSchema>;

export const depositCorrectionSchema = newDepositSchema.safeExtend({ reason: reasonField });

/** A day's grace lets through a phone whose clock runs fast. */
export function isTooFarAhead(recordedAt: string, now: string): boolean {
  return Date.parse(recordedAt) - Date.parse(now) > DAY_MS;
}

export function earnsProgress({ type, grade }: Pick<Deposit, 'type' | 'grade'>): boolean {
  return (type === 'ghaib' || type === 'tasmi') && grade !== 'D';
}
