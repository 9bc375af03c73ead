import { z } from 'zod';
import {
  ayahAt,
  JUZ_NUMBERS,
  juzAt,
  juzSpan,
  ordinalOf,
  SURAHS,
  surahNumbered,
  type JuzTable,
} from './mushaf';
import { countWithin, unite, type Span } from './spans';

export const passageSchema = z.object({
  surah: z.int(),
  ayahStart: z.int(),
  ayahEnd: z.int(),
  endSurah: z.int().nullish(),
});

/** What was recited. With an `endSurah` it runs through whole surahs, in either direction. */
export type Passage = z.output<typeof passageSchema>;

export function lastSurahOf(passage: Passage): number {
  return passage.endSurah ?? passage.surah;
}

/** Just the passage of a larger record, without an `endSurah` that adds nothing. */
export function passageOf({ surah, ayahStart, ayahEnd, endSurah }: Passage): Passage {
  if (!endSurah || endSurah === surah) return { surah, ayahStart, ayahEnd };
  return { surah, ayahStart, ayahEnd, endSurah };
}

export function openingOf(passage: Passage): number {
  return ordinalOf(passage.surah, passage.ayahStart);
}

export function closingOf(passage: Passage): number {
  return ordinalOf(lastSurahOf(passage), passage.ayahEnd);
}

/** The ayah field that does not fit its surah, if any. */
export function strayAyahOf(passage: Passage): 'ayahStart' | 'ayahEnd' | null {
  const first = SURAHS[passage.surah - 1];
  const last = SURAHS[lastSurahOf(passage) - 1];
  if (!first || !last) return null;
  if (passage.ayahStart < 1 || passage.ayahStart > first.ayahs) return 'ayahStart';
  const lowestEnd = first === last ? passage.ayahStart : 1;
  return passage.ayahEnd < lowestEnd || passage.ayahEnd > last.ayahs ? 'ayahEnd' : null;
}

export function spansOf(passage: Passage): Span[] {
  const opening = openingOf(passage);
  const closing = closingOf(passage);
  if (lastSurahOf(passage) >= passage.surah) return [[opening, closing]];
  const first = surahNumbered(passage.surah).span;
  const last = surahNumbered(lastSurahOf(passage)).span;
  const between: Span[] = last[1] + 1 < first[0] ? [[last[1] + 1, first[0] - 1]] : [];
  return unite([[opening, first[1]], ...between, [last[0], closing]]);
}

export function passageCovering([first, last]: Span): Passage {
  const from = ayahAt(first);
  const to = ayahAt(last);
  return passageOf({
    surah: from.surah,
    ayahStart: from.ayah,
    endSurah: to.surah,
    ayahEnd: to.ayah,
  });
}

export function wholeJuz(table: JuzTable, juz: number): Passage {
  return passageCovering(juzSpan(table, juz));
}

export function juzTouchedBy(table: JuzTable, passage: Passage): number[] {
  const spans = spansOf(passage);
  const between = JUZ_NUMBERS.slice(
    juzAt(table, spans[0]![0]) - 1,
    juzAt(table, spans[spans.length - 1]![1]),
  );
  return between.filter((juz) => countWithin(spans, juzSpan(table, juz)) > 0);
}

export function describePassage(passage: Passage): string {
  const opening = `${surahNumbered(passage.surah).name} ${passage.ayahStart}`;
  if (lastSurahOf(passage) !== passage.surah) {
    return `${opening} – ${surahNumbered(lastSurahOf(passage)).name} ${passage.ayahEnd}`;
  }
  return passage.ayahEnd === passage.ayahStart ? opening : `${opening}–${passage.ayahEnd}`;
}

/** Moves one end by an ayah, or gives null. The last ayah rolls over into the next surah, either way. */
export function stepPassage(
  passage: Passage,
  end: 'ayahStart' | 'ayahEnd',
  by: 1 | -1,
  backward: boolean,
): Passage | null {
  const last = lastSurahOf(passage);
  const onward = Math.sign(last - passage.surah) || (backward ? -1 : 1);
  let stepped = { ...passage, [end]: passage[end] + by };
  if (stepped.ayahEnd > surahNumbered(last).ayahs) {
    stepped = { ...passage, endSurah: last + onward, ayahEnd: 1 };
  } else if (stepped.ayahEnd < 1 && last !== passage.surah) {
    stepped = { ...passage, endSurah: last - onward, ayahEnd: surahNumbered(last - onward).ayahs };
  }
  return SURAHS[lastSurahOf(stepped) - 1] && !strayAyahOf(stepped) ? passageOf(stepped) : null;
}
