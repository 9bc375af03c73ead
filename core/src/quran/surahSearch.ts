import { foldText } from '../text';
import { SURAHS, type Surah } from './mushaf';

const OTHER_NAMES: Record<number, string[]> = {
  3: ['Al Imran'],
  9: ["Bara'ah"],
  17: ['Bani Israil'],
  18: ['Al-Kahfi'],
  40: ["Al-Mu'min"],
  58: ['Al-Mujadilah'],
  67: ['Tabarak'],
  76: ['Ad-Dahr'],
  78: ['Amma'],
  94: ['Al-Insyirah', 'Alam Nasyrah'],
  99: ['Az-Zilzal'],
  111: ['Al-Masad'],
};

// Indonesian and English spellings of one Arabic letter, reduced to one form.
const SOUND_ALIKES: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/sy|sh|ts/g, 's'],
  [/dz|dh|zh|dl|z/g, 'd'],
  [/th/g, 't'],
  [/gh/g, 'g'],
  [/kh|q/g, 'k'],
  [/ee|e|y/g, 'i'],
  [/oo|w/g, 'u'],
  [/o/g, 'a'],
  [/(.)\1+/g, '$1'],
];

function soundOf(name: string): string {
  return SOUND_ALIKES.reduce((text, [from, to]) => text.replace(from, to), foldText(name));
}

/** English "th" is Indonesian "s" in Al-Kawthar, but "t" in Thaha. */
function soundsOf(query: string): string[] {
  const bare = foldText(query).replace(/^(surah|surat|qs\.?) /, '');
  const withoutArticle = bare.replace(/^a[a-z]{1,2}[- ]/, '');
  return [bare, withoutArticle]
    .flatMap((spelling) => [spelling, spelling.replace(/th/g, 's')])
    .map(soundOf)
    .filter(Boolean);
}

const INDEX = SURAHS.map((surah) => ({
  surah,
  sounds: [surah.name, ...(OTHER_NAMES[surah.number] ?? [])].flatMap(soundsOf),
}));

function closeness(known: string, typed: string): number {
  if (known === typed) return 3;
  if (known.startsWith(typed)) return 2;
  return known.includes(typed) ? 1 : 0;
}

/** Surahs by number or by any common spelling, best match first. */
export function searchSurahs(query: string): readonly Surah[] {
  const trimmed = query.trim();
  if (!trimmed) return SURAHS;
  if (/^\d+$/.test(trimmed)) {
    return SURAHS.filter((surah) => String(surah.number).startsWith(String(Number(trimmed))));
  }
  const typed = soundsOf(trimmed);
  return INDEX.map(({ surah, sounds }) => ({
    surah,
    score: Math.max(0, ...sounds.flatMap((known) => typed.map((one) => closeness(known, one)))),
  }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ surah }) => surah);
}
