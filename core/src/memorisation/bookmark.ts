import { z } from 'zod';
import {
  closingOf,
  gapsWithin,
  juzAt,
  lastSurahOf,
  openingOf,
  passageOf,
  passageSchema,
  spansOf,
  surahNumbered,
  unite,
  type JuzTable,
  type Passage,
  type Span,
} from '../quran';
import { DEPOSIT_GRADES, DEPOSIT_TYPES, earnsProgress, type Deposit } from './deposit';

/** The part of a deposit that progress depends on. */
export type Recitation = Passage & Pick<Deposit, 'id' | 'type' | 'grade' | 'recordedAt'>;

const lastRecitationSchema = passageSchema.extend({
  grade: z.enum(DEPOSIT_GRADES),
  recordedAt: z.string(),
  /** Which way the student moves from surah to surah; null until they have moved. */
  heading: z.enum(['forward', 'backward']).nullable(),
});
export type LastRecitation = z.output<typeof lastRecitationSchema>;

export const spansSchema = z.array(z.tuple([z.int(), z.int()]));

/** Where a student stands: all that a phone needs to suggest the next passage with no signal. */
export const bookmarkSchema = z.object({
  memorised: spansSchema,
  last: z.partialRecord(z.enum(DEPOSIT_TYPES), lastRecitationSchema),
  /** The ordinal at which the latest passing ghaib deposit ended. */
  reached: z.int().nullable(),
});
export type Bookmark = z.output<typeof bookmarkSchema>;

function headingOf(
  table: JuzTable,
  memorised: Span[],
  previous: LastRecitation | undefined,
  passage: Passage,
): LastRecitation['heading'] {
  if (lastSurahOf(passage) !== passage.surah) {
    return lastSurahOf(passage) > passage.surah ? 'forward' : 'backward';
  }
  if (!previous) return null;
  const from = lastSurahOf(previous);
  if (passage.surah === from) return previous.heading;
  if (passage.surah > from) return 'forward';
  // A leap to an earlier juz (An-Nas to Al-Mulk) opens that juz from its front.
  const skipped: Span = [surahNumbered(passage.surah).span[1] + 1, surahNumbered(from).span[0] - 1];
  const isNeighbour = from - passage.surah === 1 || gapsWithin(memorised, skipped).length === 0;
  const isSameJuz = juzAt(table, openingOf(passage)) === juzAt(table, closingOf(previous));
  return isNeighbour || isSameJuz ? 'backward' : 'forward';
}

/** Applying a recitation twice changes nothing, and a backdated one does not move the place. */
export function moveBookmark(table: JuzTable, before: Bookmark, recitation: Recitation): Bookmark {
  const { type, grade, recordedAt } = recitation;
  const earns = earnsProgress(recitation);
  const memorised = earns ? unite([...before.memorised, ...spansOf(recitation)]) : before.memorised;
  const previous = before.last[type];
  if (previous && previous.recordedAt > recordedAt) return { ...before, memorised };
  const heading = headingOf(table, before.memorised, previous, recitation);
  // A spread followed by more fields is several times slower, and a void runs this for years of deposits.
  const last = { ...before.last };
  last[type] = Object.assign(passageOf(recitation), { grade, recordedAt, heading });
  const reached = earns && type === 'ghaib' ? closingOf(recitation) : before.reached;
  return { memorised, last, reached };
}

export function currentJuzOf(table: JuzTable, bookmark: Bookmark, startingJuz: number): number {
  return bookmark.reached === null ? startingJuz : juzAt(table, bookmark.reached);
}

export function lastRecitedAtOf(bookmark: Bookmark): string | null {
  return (
    Object.values(bookmark.last)
      .map((recitation) => recitation.recordedAt)
      .sort()
      .pop() ?? null
  );
}
