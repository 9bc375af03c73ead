import {
  foldText,
  MAX_LISTED_ROWS,
  ROSTER_FIELDS,
  ROSTER_TITLES,
  type api,
  type RosterError,
  type RosterImportResult,
  type RosterStudent,
} from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { mapInSlices } from '../lib/chunks';
import { rosterError, type RosterReading } from '../lib/roster/readRoster';
import { spreadsheet } from '../lib/spreadsheet';
import { classSpeller } from '../models/classNames';
import { readEveryPage, readPage } from '../models/paging';
import type { Db } from '../models/store';
import { newStudentRow } from '../models/students';

type Known = RosterStudent & { active: number };
type Change = RosterImportResult['changes'][number];

const TEMPLATE_ROWS = 2000;
const ROWS_PER_WRITE = 100;

export function getRosterTemplate({
  query: { language },
}: Call<typeof api.getRosterTemplate>): Answer<typeof api.getRosterTemplate> {
  const columns = ROSTER_FIELDS.map((field) => ({
    title: ROSTER_TITLES[language][field] + (field === 'gender' ? ' (L/P)' : ''),
    width: field === 'fullName' ? 40 : 20,
    value: () => null,
  }));
  // Blank cells formatted as text, so that Excel keeps the zeros of whatever is typed in them.
  const name = language === 'id' ? 'daftar-santri.xlsx' : 'roster.xlsx';
  return spreadsheet(name, columns, Array.from({ length: TEMPLATE_ROWS }));
}

function readKnown(db: Db): Promise<Known[]> {
  const students = db.selectFrom('students').select([...ROSTER_FIELDS, 'active']);
  return readEveryPage((page) => readPage(students, { by: ['nis'], direction: 'asc' }, page));
}

/** A CSV file that has been through Excel would otherwise add every student a second time. */
function lostZeros(strangers: RosterReading['entries'], unlisted: Known[]): RosterError[] {
  const keyOf = ({ nis, fullName }: RosterStudent): string =>
    `${nis.replace(/^0+/, '')} ${foldText(fullName)}`;
  const storedNis = new Map(unlisted.map((student) => [keyOf(student), student.nis]));
  return strangers.flatMap((entry) => {
    const stored = storedNis.get(keyOf(entry.student));
    return stored ? [rosterError(entry, 'roster_zeros_lost', 'nis', stored)] : [];
  });
}

function changesFrom(students: RosterStudent[], known: Known[]): Change[] {
  const byNis = new Map(known.map(({ active: _, ...student }) => [student.nis, student]));
  const spell = classSpeller(known);
  return students
    .map((student) => ({
      ...student,
      classGroup: spell(student.classGroup),
      before: byNis.get(student.nis) ?? null,
    }))
    .filter((change) => ROSTER_FIELDS.some((field) => change[field] !== change.before?.[field]));
}

/** In slices, so that deposits are not kept waiting. Importing again finishes a run cut short. */
async function save(
  { store, school, actor, now }: Call<typeof api.importRoster>,
  changes: Change[],
): Promise<void> {
  // One order for everybody, so that two imports at once cannot deadlock.
  const inOrder = [...changes].sort((left, right) => (left.nis < right.nis ? -1 : 1));
  await mapInSlices(inOrder, ROWS_PER_WRITE, (slice) =>
    store.write((tx) =>
      tx
        .insertInto('students')
        .values(slice.map((student) => newStudentRow(school, student, actor.id, now)))
        .onConflict((conflict) =>
          conflict.column('nis').doUpdateSet((row) => ({
            fullName: row.ref('excluded.fullName'),
            searchText: row.ref('excluded.searchText'),
            gender: row.ref('excluded.gender'),
            classGroup: row.ref('excluded.classGroup'),
            revision: row('students.revision', '+', 1),
          })),
        )
        .execute(),
    ),
  );
}

export async function importRoster(
  call: Call<typeof api.importRoster>,
): Answer<typeof api.importRoster> {
  const { readRosterApart } = await import('../lib/roster/readApart');
  const { entries, errors: rowErrors } = await readRosterApart(call.file);
  const known = await readKnown(call.store.db);
  const knownNis = new Set(known.map(({ nis }) => nis));
  const listedNis = new Set(entries.map(({ student }) => student.nis));
  const strangers = entries.filter(({ student }) => !knownNis.has(student.nis));
  const unlisted = known.filter(({ nis }) => !listedNis.has(nis));
  const errors = [...rowErrors, ...lostZeros(strangers, unlisted)];
  if (errors.length > 0) {
    const nothing = { created: 0, updated: 0, unchanged: 0, unlisted: 0, changes: [] };
    return { ...nothing, errorCount: errors.length, errors: errors.slice(0, MAX_LISTED_ROWS) };
  }
  const changes = changesFrom(
    entries.map(({ student }) => student),
    known,
  );
  if (!call.query.preview) await save(call, changes);
  return {
    created: strangers.length,
    updated: entries.length - strangers.length,
    unchanged: entries.length - changes.length,
    unlisted: unlisted.filter(({ active }) => active).length,
    errorCount: 0,
    errors: [],
    changes: changes
      .sort((left, right) => Number(!left.before) - Number(!right.before))
      .slice(0, MAX_LISTED_ROWS),
  };
}
