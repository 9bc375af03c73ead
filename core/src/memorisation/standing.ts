import { gapsWithin, juzSpan, juzTouchedBy, sizeOf, unite, type JuzTable } from '../quran';
import { mondayAt, type SchoolZone } from '../time';
import { moveBookmark, type Bookmark, type Recitation } from './bookmark';

export const WEEKS_CHARTED = 12;

/** The school's settings that progress depends on. */
export interface ProgressBasis extends SchoolZone {
  juzTable: JuzTable;
}

export interface BroughtInJuz {
  juz: number;
  recordedAt: string;
}

/** Everything derived from a student's deposits, folded in the order in which they were heard. */
export interface Standing {
  bookmark: Bookmark;
  broughtIn: number[];
  completedAt: Record<number, string>;
  revisedAt: Record<number, string>;
  /** New ayahs by the Monday of their week, oldest first. */
  weeks: [monday: string, ayahs: number][];
  /** The sort key of the latest recitation folded in. */
  foldedTo: string;
}

function sortKeyOf({ recordedAt, id }: Recitation): string {
  return `${recordedAt} ${id}`;
}

/** The order of `sortKeyOf`, without building two keys for each comparison. */
function isHeardBefore(left: Recitation, right: Recitation): boolean {
  return left.recordedAt === right.recordedAt
    ? left.id < right.id
    : left.recordedAt < right.recordedAt;
}

/** False for a recitation that arrives late, which needs the history folded again. */
export function followsOn(standing: Standing, recitation: Recitation): boolean {
  return sortKeyOf(recitation) > standing.foldedTo;
}

function withGain(weeks: Standing['weeks'], monday: string, ayahs: number): Standing['weeks'] {
  const latest = weeks[weeks.length - 1];
  if (latest?.[0] === monday) return [...weeks.slice(0, -1), [monday, latest[1] + ayahs]];
  return [...weeks.slice(-WEEKS_CHARTED), [monday, ayahs]];
}

export function foldRecitation(
  basis: ProgressBasis,
  before: Standing,
  recitation: Recitation,
): Standing {
  const { type, grade, recordedAt } = recitation;
  const bookmark = moveBookmark(basis.juzTable, before.bookmark, recitation);
  const after: Standing = { ...before, bookmark, foldedTo: sortKeyOf(recitation) };
  const gained = sizeOf(bookmark.memorised) - sizeOf(before.bookmark.memorised);
  const revises = (type === 'murojaah' || type === 'tasmi') && grade !== 'D';
  if (gained > 0) after.weeks = withGain(before.weeks, mondayAt(basis, recordedAt), gained);
  if (gained === 0 && !revises) return after;
  for (const juz of juzTouchedBy(basis.juzTable, recitation)) {
    if (revises) after.revisedAt = { ...after.revisedAt, [juz]: recordedAt };
    if (after.completedAt[juz]) continue;
    if (gapsWithin(bookmark.memorised, juzSpan(basis.juzTable, juz)).length === 0) {
      after.completedAt = { ...after.completedAt, [juz]: recordedAt };
    }
  }
  return after;
}

/** The standing that a history gives, in whatever order its recitations arrived. */
export function standingFrom(
  basis: ProgressBasis,
  broughtIn: readonly BroughtInJuz[],
  recitations: readonly Recitation[],
): Standing {
  const memorised = unite(broughtIn.map(({ juz }) => juzSpan(basis.juzTable, juz)));
  const start: Standing = {
    bookmark: { memorised, last: {}, reached: null },
    broughtIn: broughtIn.map(({ juz }) => juz),
    completedAt: Object.fromEntries(broughtIn.map(({ juz, recordedAt }) => [juz, recordedAt])),
    revisedAt: {},
    weeks: [],
    foldedTo: '',
  };
  return [...recitations]
    .sort((left, right) => (isHeardBefore(left, right) ? -1 : 1))
    .reduce((standing, recitation) => foldRecitation(basis, standing, recitation), start);
}
