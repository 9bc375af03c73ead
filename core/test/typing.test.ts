import { expect, test } from 'vitest';
import { compareClasses, formatRupiah, parseRupiah, searchSurahs, SURAHS } from '../src';

test.each([
  ['annaba', 78],
  ['an naba', 78],
  ['78', 78],
  ['naba', 78],
  ['yaasiin', 36],
  ['Yaseen', 36],
  ['al baqoroh', 2],
  ['Al-Kawthar', 108],
  ['thaha', 20],
  ['ash-shams', 91],
  ['adh dhuha', 93],
  ['al insyirah', 94],
  ['an nas', 114],
  ['surat al mulk', 67],
  ['ghafir', 40],
  ['Al-Kahfi', 18],
])('"%s" finds surah %i first', (typed, surah) => {
  expect(searchSurahs(typed)[0].number).toBe(surah);
});

test('every surah is the first match for its own name', () => {
  expect(SURAHS.filter((surah) => searchSurahs(surah.name)[0] !== surah)).toEqual([]);
});

test('rupiah are read as people type them, and never guessed', () => {
  for (const typed of [
    '500000',
    '500.000',
    '500,000',
    'Rp 500.000',
    'rp. 500.000,00',
    '500.000,-',
  ]) {
    expect(parseRupiah(typed)).toBe(500_000);
  }
  for (const typed of ['', '500.5', '1.50.000', '5e5', '-5', '500.000,50'])
    expect(parseRupiah(typed)).toBeNaN();
  expect(formatRupiah(1_500_000)).toBe('Rp 1.500.000');
});

test('classes sort by their number', () => {
  expect(['10A', '7B', '7A'].sort(compareClasses)).toEqual(['7A', '7B', '10A']);
});
