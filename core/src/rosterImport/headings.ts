import { foldText } from '../text';

export const ROSTER_FIELDS = ['nis', 'fullName', 'gender', 'classGroup'] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export const ROSTER_TITLES = {
  en: { nis: 'NIS', fullName: 'Full name', gender: 'Gender', classGroup: 'Class' },
  id: { nis: 'NIS', fullName: 'Nama Lengkap', gender: 'Jenis Kelamin', classGroup: 'Kelas' },
} as const;

/** Each field's headings, in groups from the most to the least telling. */
const HEADINGS: Record<RosterField, string[]> = {
  nis: [
    'nis, no nis, nomor nis, nis santri, nis siswa',
    'no induk, nomor induk, no induk santri, nomor induk santri, no induk siswa, nomor induk siswa',
    'nipd, nis lokal, nism, induk, stambuk, no stambuk, student id, student number, student no',
    'nisn, no nisn, nomor nisn, nomor induk siswa nasional, nis nisn',
  ],
  fullName: [
    'nama santri, nama siswa, nama murid, nama peserta didik, nama santriwati, student name',
    'nama lengkap, nama lengkap santri, nama lengkap siswa, full name',
    'nama, name',
  ],
  gender: ['jenis kelamin, jns kelamin, kelamin, gender, sex', 'jk, l/p, p/l, lk/pr, m/f'],
  classGroup: [
    'rombel, rombel saat ini, nama rombel, rombongan belajar, tingkat rombel, kelas rombel',
    'kelas, kls, nama kelas, kelas saat ini, class, class group, class name, classroom',
  ],
};

const OF_A_PARENT = /\b(ayah|ibu|wali|ortu|tua|father|mother|parent|guardian)\b/i;

export function lettersOf(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

const MEANINGS = new Map(
  ROSTER_FIELDS.flatMap((field) =>
    HEADINGS[field].flatMap((group, rank) =>
      group.split(',').map((heading) => [lettersOf(heading), { field, rank }] as const),
    ),
  ),
);

/** Reads past a hint in brackets, as in "Jenis Kelamin (L/P)". */
export function meaningOf(cell: string): { field: RosterField; rank: number } | undefined {
  if (cell.length > 80) return undefined;
  const [heading = '', hint = ''] = cell.split('(');
  return OF_A_PARENT.test(hint) ? undefined : MEANINGS.get(lettersOf(heading));
}

/** Two fields, so that a title such as "Kelas: 7A" does not pass for the headings. */
export function isHeadingRow(cells: readonly string[]): boolean {
  return new Set(cells.flatMap((cell) => meaningOf(cell)?.field ?? [])).size >= 2;
}

/** The columns that could hold a field, best first. A heading may take a second row. */
export function columnsFor(
  field: RosterField,
  rows: readonly (readonly string[])[],
): { column: number; rank: number }[] {
  const [upper = [], lower = []] = rows.map((cells) =>
    cells.flatMap((cell, column) => {
      const meaning = meaningOf(cell);
      return meaning?.field === field ? [{ column, rank: meaning.rank }] : [];
    }),
  );
  const groupAbove = (column: number): string =>
    (rows[0] ?? [])
      .slice(0, column + 1)
      .filter(Boolean)
      .pop() ?? '';
  const beneath = lower.filter(({ column }) => !OF_A_PARENT.test(groupAbove(column)));
  const candidates = upper.length > 0 && field !== 'nis' ? upper : [...upper, ...beneath];
  return candidates.sort((left, right) => left.rank - right.rank);
}
