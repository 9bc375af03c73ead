import { z } from 'zod';

// Control characters and half surrogates: PostgreSQL and spreadsheets cannot hold them.
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff\ufffe\uffff]/u;
const SANE_YEAR = /^(19[7-9]\d|2[01]\d\d)-/;

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_RUPIAH = 1_000_000_000;
export const MAX_PAGE_SIZE = 200;

export const idField = z.guid().toLowerCase();

export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNPRINTABLE.test(value), 'unprintable');
}

export function requiredText(max: number): z.ZodString {
  return optionalText(max).min(1);
}

export const reasonField = requiredText(500);
export const classField = requiredText(40);
export const noteField = optionalText(500)
  .nullish()
  .transform((note) => note ?? '');

export const rupiahField = z
  .int('amount_out_of_range')
  .min(1, 'amount_out_of_range')
  .max(MAX_RUPIAH, 'amount_out_of_range');

export const dateField = z.iso.date('bad_date').regex(SANE_YEAR, 'bad_date');
export const monthField = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'bad_date')
  .regex(SANE_YEAR, 'bad_date');

/** Any offset in, UTC out, so that stored instants sort as text. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'bad_date' })
  .regex(SANE_YEAR, 'bad_date')
  .transform((instant) => new Date(instant).toISOString());

export const flagFilter = z.stringbool();
export const searchFilter = optionalText(100).optional();
export const dateRangeFilters = { from: dateField.optional(), to: dateField.optional() };

export const pageFilters = {
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(1000).optional(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const reasonBody = z.object({ reason: reasonField });
