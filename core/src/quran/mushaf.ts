import type { Span } from './spans';
import { AYAHS_PER_PAGE, JUZ_OPENINGS, SURAH_ROWS } from './tables';

export const JUZ_TABLES = ['kemenag', 'madinah'] as const;
export type JuzTable = (typeof JUZ_TABLES)[number];

export const AYAH_COUNT = 6236;
export const JUZ_NUMBERS: readonly number[] = Array.from({ length: 30 }, (_, index) => index + 1);

export interface Surah {
  number: number;
  name: string;
  arabicName: string;
  ayahs: number;
  span: Span;
}

function consecutiveSpans(lengths: readonly number[]): Span[] {
  let last = 0;
  return lengths.map((length): Span => [last + 1, (last += length)]);
}

const SURAH_SPANS = consecutiveSpans(SURAH_ROWS.map(([, , ayahs]) => ayahs));
export const PAGE_SPANS: readonly Span[] = consecutiveSpans(AYAHS_PER_PAGE);

export const SURAHS: readonly Surah[] = SURAH_ROWS.map(([name, arabicName, ayahs], index) => ({
  number: index + 1,
  name,
  arabicName,
  ayahs,
  span: SURAH_SPANS[index]!,
}));

function spansFrom(openings: readonly number[]): Span[] {
  return openings.map((first, index) => [first, (openings[index + 1] ?? AYAH_COUNT + 1) - 1]);
}

const JUZ_SPANS: Record<JuzTable, Span[]> = {
  kemenag: spansFrom(JUZ_OPENINGS.kemenag),
  madinah: spansFrom(JUZ_OPENINGS.madinah),
};

function numberHolding(spans: readonly Span[], ordinal: number): number {
  return spans.findIndex(([, last]) => ordinal <= last) + 1;
}

export function surahNumbered(number: number): Surah {
  return SURAHS[number - 1]!;
}

export function ordinalOf(surah: number, ayah: number): number {
  return surahNumbered(surah).span[0] + ayah - 1;
}

export function ayahAt(ordinal: number): { surah: number; ayah: number } {
  const surah = numberHolding(SURAH_SPANS, ordinal);
  return { surah, ayah: ordinal - surahNumbered(surah).span[0] + 1 };
}

export function juzSpan(table: JuzTable, juz: number): Span {
  return JUZ_SPANS[table][juz - 1]!;
}

export function juzAt(table: JuzTable, ordinal: number): number {
  return numberHolding(JUZ_SPANS[table], ordinal);
}

export function pageAt(ordinal: number): number {
  return numberHolding(PAGE_SPANS, ordinal);
}
