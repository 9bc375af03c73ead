import { z } from 'zod';
import {
  ayahAt,
  countWithin,
  gapsWithin,
  juzSpan,
  PAGE_SPANS,
  passageCovering,
  sizeOf,
  SURAHS,
  type JuzTable,
  type Passage,
  type Span,
} from '../quran';
import { mondayOf, shiftDate } from '../time';
import { WEEKS_CHARTED, type Standing } from './standing';

export const juzProgressSchema = z.object({
  studentId: z.string(),
  juz: z.int(),
  ayahsMemorised: z.int(),
  ayahsTotal: z.int(),
  status: z.enum(['not_started', 'in_progress', 'completed']),
  completedAt: z.string().nullable(),
  revisedAt: z.string().nullable(),
  broughtIn: z.boolean(),
});
export type JuzProgress = z.output<typeof juzProgressSchema>;

export function juzFill(
  table: JuzTable,
  memorised: Span[],
  juz: number,
): Pick<JuzProgress, 'juz' | 'ayahsMemorised' | 'ayahsTotal' | 'status'> {
  const span = juzSpan(table, juz);
  const ayahsMemorised = countWithin(memorised, span);
  const ayahsTotal = sizeOf([span]);
  const unfinished = ayahsMemorised > 0 ? 'in_progress' : 'not_started';
  const status = ayahsMemorised === ayahsTotal ? 'completed' : unfinished;
  return { juz, ayahsMemorised, ayahsTotal, status };
}

export function progressInJuz(
  table: JuzTable,
  studentId: string,
  standing: Standing,
  juz: number,
): JuzProgress {
  return {
    studentId,
    ...juzFill(table, standing.bookmark.memorised, juz),
    completedAt: standing.completedAt[juz] ?? null,
    revisedAt: standing.revisedAt[juz] ?? null,
    broughtIn: standing.broughtIn.includes(juz),
  };
}

export function pagesMemorised(memorised: Span[]): number {
  return PAGE_SPANS.filter((page) => countWithin(memorised, page) === sizeOf([page])).length;
}

export interface SurahProgress {
  surah: number;
  /** The part of the surah that lies in the juz. */
  part: Passage;
  ayahsMemorised: number;
  ayahsTotal: number;
  gaps: Passage[];
}

export function surahsInJuz(table: JuzTable, memorised: Span[], juz: number): SurahProgress[] {
  const [from, to] = juzSpan(table, juz);
  return SURAHS.slice(ayahAt(from).surah - 1, ayahAt(to).surah).map(({ number, span }) => {
    const part: Span = [Math.max(span[0], from), Math.min(span[1], to)];
    return {
      surah: number,
      part: passageCovering(part),
      ayahsMemorised: countWithin(memorised, part),
      ayahsTotal: sizeOf([part]),
      gaps: gapsWithin(memorised, part).map(passageCovering),
    };
  });
}

/** New ayahs in each of the last weeks, ending with this one. */
export function ayahsPerWeek(
  weeks: Standing['weeks'],
  today: string,
): { monday: string; ayahs: number }[] {
  const gains = new Map(weeks);
  return Array.from({ length: WEEKS_CHARTED }, (_, index) => {
    const monday = shiftDate(mondayOf(today), 7 * (index + 1 - WEEKS_CHARTED));
    return { monday, ayahs: gains.get(monday) ?? 0 };
  });
}

export function lastHeardOf({ completedAt, revisedAt }: JuzProgress): string {
  return [completedAt ?? '', revisedAt ?? ''].sort()[1]!;
}

export function longestUnrevised(juz: readonly JuzProgress[]): JuzProgress | undefined {
  return juz
    .filter(({ status }) => status === 'completed')
    .sort((left, right) => lastHeardOf(left).localeCompare(lastHeardOf(right)))[0];
}
