import {
  AYAH_COUNT,
  ayahAt,
  closingOf,
  gapsWithin,
  juzAt,
  juzSpan,
  PAGE_SPANS,
  pageAt,
  passageCovering,
  passageOf,
  surahNumbered,
  wholeJuz,
  type JuzTable,
  type Passage,
  type Span,
} from '../quran';
import type { Bookmark, LastRecitation } from './bookmark';
import type { DepositType } from './deposit';

const WHOLE_QURAN: Span = [1, AYAH_COUNT];

function firstOpen(open: Span[], [from, to]: Span): number | undefined {
  const found = open.find(([first, last]) => last >= from && first <= to);
  return found && from <= to ? Math.max(found[0], from) : undefined;
}

function surahSpanAt(ordinal: number): Span {
  return surahNumbered(ayahAt(ordinal).surah).span;
}

/** The first open ayah of the nearest surah or juz that still has one at or before an ordinal. */
function firstOpenBehind(
  open: Span[],
  ordinal: number,
  unitAt: (ordinal: number) => Span,
): number | undefined {
  const behind = open.filter(([first]) => first <= ordinal).pop();
  return behind && firstOpen(open, unitAt(Math.min(behind[1], ordinal)));
}

/** Where to begin, among the `open` ayahs, after the last recitation of a kind. */
function startAfter(table: JuzTable, open: Span[], last: LastRecitation): number | undefined {
  const closing = closingOf(last);
  const [surahFirst, surahLast] = surahSpanAt(closing);
  const ahead = firstOpen(open, [closing + 1, AYAH_COUNT]);
  const surahBehind = firstOpenBehind(open, surahFirst - 1, surahSpanAt);
  if (last.heading === 'backward') {
    return firstOpen(open, [closing + 1, surahLast]) ?? surahBehind ?? ahead;
  }
  if (last.heading === null) return ahead ?? surahBehind;
  return ahead ?? firstOpenBehind(open, closing, (at) => juzSpan(table, juzAt(table, at)));
}

function startIn(table: JuzTable, open: Span[], juz: number): number | undefined {
  const [first] = juzSpan(table, juz);
  return (
    firstOpen(open, [first, AYAH_COUNT]) ??
    firstOpenBehind(open, first, (at) => juzSpan(table, juzAt(table, at)))
  );
}

/** From an ayah to the end of its page or its surah, whichever comes first. */
export function portionFrom(ordinal: number): Passage {
  const pageLast = PAGE_SPANS[pageAt(ordinal) - 1]![1];
  return passageCovering([ordinal, Math.min(pageLast, surahSpanAt(ordinal)[1])]);
}

function openTo(type: DepositType, { memorised, last }: Bookmark): Span[] {
  if (type === 'ghaib') return gapsWithin(memorised, WHOLE_QURAN);
  if (type === 'nadhor' || memorised.length === 0) return [WHOLE_QURAN];
  // Revision keeps to what is memorised, unless the teacher took it elsewhere.
  const closing = last.murojaah && closingOf(last.murojaah);
  return !closing || firstOpen(memorised, [closing, closing]) ? memorised : [WHOLE_QURAN];
}

/** The passage a student will most likely recite next; null once a ghaib has nothing left. */
export function suggestPassage(
  table: JuzTable,
  bookmark: Bookmark,
  currentJuz: number,
  type: DepositType,
): Passage | null {
  const last = bookmark.last[type];
  if (last?.grade === 'D') return passageOf(last);
  if (type === 'tasmi') return wholeJuz(table, currentJuz);
  const open = openTo(type, bookmark);
  const start = last ? startAfter(table, open, last) : startIn(table, open, currentJuz);
  const ordinal = start ?? open[0]?.[0];
  return ordinal ? portionFrom(ordinal) : null;
}
