import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ayahsPerWeek,
  currentJuzOf,
  JUZ_NUMBERS,
  JUZ_TABLES,
  juzSpan,
  pagesMemorised,
  progressInJuz,
  sizeOf,
  standingFrom,
  stepPassage,
  suggestPassage,
  SURAHS,
  surahsInJuz,
  wholeJuz,
} from '../src';

const BASIS = { juzTable: 'kemenag', utcOffsetMinutes: 420 };
const lengthOf = (surah) => SURAHS[surah - 1].ayahs;
const whole = (surah, fields = {}) => ({
  surah,
  ayahStart: 1,
  ayahEnd: lengthOf(surah),
  ...fields,
});

function standingAfter(passages, broughtIn = []) {
  const recitations = passages.map((passage, day) => ({
    id: String(day),
    type: 'ghaib',
    grade: 'A',
    recordedAt: new Date(Date.UTC(2026, 0, 5 + day)).toISOString(),
    ...passage,
  }));
  return standingFrom(
    BASIS,
    broughtIn.map((juz) => ({ juz, recordedAt: '2026-01-01T00:00:00.000Z' })),
    recitations,
  );
}

function next(passages, { type = 'ghaib', startingJuz = 30, broughtIn = [] } = {}) {
  const { bookmark } = standingAfter(passages, broughtIn);
  return suggestPassage('kemenag', bookmark, currentJuzOf('kemenag', bookmark, startingJuz), type);
}

test('both juz tables cover 6236 ayahs, and differ in thirteen juz', () => {
  const [kemenag, madinah] = JUZ_TABLES.map((table) =>
    JUZ_NUMBERS.map((juz) => sizeOf([juzSpan(table, juz)])),
  );
  for (const totals of [kemenag, madinah]) {
    expect(totals.reduce((sum, ayahs) => sum + ayahs)).toBe(6236);
    expect([totals[0], totals[29]]).toEqual([148, 564]);
  }
  expect(kemenag.filter((ayahs, index) => ayahs !== madinah[index])).toHaveLength(13);
  expect(wholeJuz('kemenag', 23)).toEqual({ surah: 36, ayahStart: 22, endSurah: 39, ayahEnd: 31 });
});

test('progress agrees with a naive set of ayahs, in any order of arrival', () => {
  const recitation = fc
    .record({
      id: fc.uuid(),
      surah: fc.integer({ min: 1, max: 114 }),
      reach: fc.oneof(fc.constant(0), fc.integer({ min: -12, max: 12 })),
      from: fc.nat(),
      to: fc.nat(),
      type: fc.constantFrom('ghaib', 'tasmi', 'nadhor', 'murojaah'),
      grade: fc.constantFrom('A', 'B', 'C', 'D'),
      day: fc.nat(20),
    })
    .map(({ surah, reach, from, to, day, ...rest }) => {
      const endSurah = Math.min(114, Math.max(1, surah + reach));
      const ends = [1 + (from % lengthOf(surah)), 1 + (to % lengthOf(endSurah))];
      const [ayahStart, ayahEnd] = endSurah === surah ? ends.sort((a, b) => a - b) : ends;
      return {
        ...rest,
        surah,
        endSurah,
        ayahStart,
        ayahEnd,
        recordedAt: new Date(day * 864e5).toISOString(),
      };
    });
  const everyAyah = SURAHS.flatMap(({ number, ayahs }) =>
    Array.from({ length: ayahs }, (_, index) => `${number}:${index + 1}`),
  );
  const history = fc.uniqueArray(recitation, { maxLength: 25, selector: ({ id }) => id });
  const property = fc.property(history, fc.constantFrom(...JUZ_TABLES), (recitations, juzTable) => {
    const known = new Set();
    for (const { type, grade, surah, endSurah, ayahStart, ayahEnd } of recitations) {
      if (grade === 'D' || type === 'nadhor' || type === 'murojaah') continue;
      for (let each = Math.min(surah, endSurah); each <= Math.max(surah, endSurah); each++) {
        const last = each === endSurah ? ayahEnd : lengthOf(each);
        for (let ayah = each === surah ? ayahStart : 1; ayah <= last; ayah++)
          known.add(`${each}:${ayah}`);
      }
    }
    const standing = standingFrom({ ...BASIS, juzTable }, [], recitations);
    for (const juz of JUZ_NUMBERS) {
      const [first, last] = juzSpan(juzTable, juz);
      const count = everyAyah.slice(first - 1, last).filter((ayah) => known.has(ayah)).length;
      const progress = progressInJuz(juzTable, 's', standing, juz);
      expect(progress.ayahsMemorised).toBe(count);
      expect(progress.completedAt !== null).toBe(count === last - first + 1);
    }
    expect(standingFrom({ ...BASIS, juzTable }, [], recitations.toReversed())).toEqual(standing);
  });
  fc.assert(property, { seed: 6236, numRuns: 150 });
});

describe('the next passage', () => {
  test.each([
    ['starts at the current juz', [], { surah: 78, ayahStart: 1, ayahEnd: 30 }],
    [
      'runs to the end of the surah',
      [whole(78, { ayahEnd: 30 })],
      { surah: 78, ayahStart: 31, ayahEnd: 40 },
    ],
    [
      'repeats after a D',
      [whole(80, { ayahEnd: 9, grade: 'D' })],
      { surah: 80, ayahStart: 1, ayahEnd: 9 },
    ],
    ['turns back from An-Nas', [whole(114)], whole(113)],
    ['keeps going backwards', [whole(110), whole(109)], whole(108)],
    [
      'finishes the surah first',
      [whole(110), whole(109, { ayahEnd: 3 })],
      { surah: 109, ayahStart: 4, ayahEnd: 6 },
    ],
    ['skips what is memorised', [whole(112), whole(114), whole(113)], whole(111)],
    [
      'goes on backwards into juz 29',
      [{ surah: 114, ayahStart: 1, endSurah: 78, ayahEnd: 40 }],
      { surah: 77, ayahStart: 1, ayahEnd: 19 },
    ],
    [
      'opens juz 29 at its front for one who goes forwards',
      [wholeJuz('kemenag', 30)],
      { surah: 67, ayahStart: 1, ayahEnd: 12 },
    ],
    [
      'goes forwards after a leap',
      [whole(114), whole(113), whole(67)],
      { surah: 68, ayahStart: 1, ayahEnd: 15 },
    ],
    [
      'is null when all is memorised',
      [{ surah: 1, ayahStart: 1, endSurah: 114, ayahEnd: 6 }],
      null,
    ],
  ])('%s', (_name, history, expected) => expect(next(history)).toEqual(expected));

  test('starts at the juz that the admin set', () => {
    expect(next([], { startingJuz: 1 })).toEqual(whole(1));
    expect(next([], { startingJuz: 1, broughtIn: [1] })).toEqual({
      surah: 2,
      ayahStart: 142,
      ayahEnd: 145,
    });
  });

  test('revision and reading each continue from their own last deposit', () => {
    const history = [
      whole(78),
      whole(79),
      whole(78, { type: 'murojaah' }),
      whole(1, { type: 'nadhor' }),
    ];
    expect(next(history, { type: 'murojaah' })).toEqual({ surah: 79, ayahStart: 1, ayahEnd: 15 });
    expect(next(history, { type: 'nadhor' })).toEqual({ surah: 2, ayahStart: 1, ayahEnd: 5 });
    expect(next([...history, whole(79, { type: 'murojaah' })], { type: 'murojaah' })).toMatchObject(
      { surah: 78, ayahStart: 1 },
    );
  });
});

test('a juz opens to its surahs and their gaps', () => {
  const { memorised } = standingAfter([whole(78, { ayahStart: 5, ayahEnd: 30 })]).bookmark;
  const surahs = surahsInJuz('kemenag', memorised, 30);
  expect(surahs).toHaveLength(37);
  expect(surahs[0].gaps).toEqual([whole(78, { ayahEnd: 4 }), whole(78, { ayahStart: 31 })]);
});

test('pages and weeks count what is new', () => {
  const standing = standingAfter([whole(78), whole(78)], [1]);
  expect(pagesMemorised(standing.bookmark.memorised)).toBe(22);
  expect(ayahsPerWeek(standing.weeks, '2026-01-14').slice(-2)).toEqual([
    { monday: '2026-01-05', ayahs: 40 },
    { monday: '2026-01-12', ayahs: 0 },
  ]);
});

test('a stepper rolls into the next surah in the student’s direction, and back out of it', () => {
  const forward = stepPassage(whole(112), 'ayahEnd', 1, false);
  expect(forward).toEqual({ surah: 112, ayahStart: 1, endSurah: 113, ayahEnd: 1 });
  expect(stepPassage(whole(112), 'ayahEnd', 1, true)).toMatchObject({ endSurah: 111, ayahEnd: 1 });
  expect(stepPassage(forward, 'ayahEnd', -1, false)).toEqual(whole(112));
  expect(stepPassage(whole(114), 'ayahEnd', 1, false)).toBeNull();
  expect(stepPassage(whole(114), 'ayahStart', -1, false)).toBeNull();
});
