import { lettersOf, type RosterField, type Student } from '@pondok/core';

const GENDER_WORDS = {
  male: 'l lk laki lakilaki laki2 lelaki pria putra putera pa ikhwan banin m male boy',
  female: 'p pr perempuan wanita putri puteri pi akhwat banat f female girl',
};
const GENDER_OF = new Map(
  Object.entries(GENDER_WORDS).flatMap(([gender, words]) =>
    words.split(' ').map((word) => [word, gender as Student['gender']] as const),
  ),
);

/** Without the invisible marks, odd spaces and curled punctuation that come with pasted text. */
export function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function genderIn(cell: string): Student['gender'] | undefined {
  return GENDER_OF.get(lettersOf(cell));
}

/** People guard leading zeros from Excel by typing '0024 or ="0024". */
export function nisIn(cell: string): string {
  return cell.replace(/^="(.*)"$/, '$1').replace(/^['`]\s?/, '');
}

/** EMIS writes class 7A as "Kelas 7 - 7A", and some schools as 7 in one column and A in another. */
export function classIn(cell: string, year = ''): string {
  const name = cell.replace(/^kelas \S+ - (?=.)/i, '');
  const yearInName = /^kelas (\S+) - ./i.exec(cell)?.[1];
  const whole = /^[a-z]$/i.test(name) ? (yearInName ?? year) + name : name;
  return /^\d+[ -]?[a-z]$/i.test(whole) ? whole.toUpperCase() : whole;
}

/** What a spreadsheet did to a value, where the typed one cannot be told any more. */
export function damageTo(
  field: RosterField,
  cell: string,
): 'roster_garbled' | 'roster_nis_rounded' | 'roster_became_date' | undefined {
  if (/[\u0080-\u009f\ufffd]|Ã[\u00a0-\u00bf]|â€/.test(cell)) return 'roster_garbled';
  if (field === 'nis' && /^\d([.,]\d+)?e\+\d+$/i.test(cell)) return 'roster_nis_rounded';
  if (
    /^\d{4}-\d\d-\d\dT|^\d\d?-(jan|feb|mar|apr|may|mei|jun|jul|aug|agu|sep|oct|okt|nov|dec|des)$/i.test(
      cell,
    )
  ) {
    return 'roster_became_date';
  }
  return undefined;
}
