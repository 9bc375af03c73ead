import {
  check,
  columnsFor,
  isHeadingRow,
  meaningOf,
  messageOf,
  ROSTER_FIELDS,
  ROSTER_TITLES,
  studentFields,
  type ProblemCode,
  type RosterError,
  type RosterField,
  type RosterStudent,
} from '@pondok/core';
import { classIn, damageTo, genderIn, nisIn, tidy } from './cells';

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface RosterSheet {
  name: string | null;
  rows: SheetRow[];
}

export interface RosterPlace {
  sheet: string | null;
  row: number;
}

export interface RosterReading {
  entries: (RosterPlace & { student: RosterStudent })[];
  errors: RosterError[];
}

type Cells = Record<RosterField, string>;
type Columns = Record<RosterField, number> & { year: number | undefined };

const TOTAL = /^(jumlah|jml|total|sub ?total|grand total)\b/i;
const SIGNATURES = /^mengetahui\b/i;
const COLUMN_NUMBER = /^\(?-?\d{1,2}\)?$/;

export function rosterError(
  { sheet, row }: RosterPlace,
  code: ProblemCode,
  field: RosterField | null = null,
  cell = '',
): RosterError {
  const value = cell.slice(0, 60) || null;
  const subject = [sheet && `[${sheet}]`, field && ROSTER_TITLES.en[field], value && `"${value}"`];
  const message = [subject.filter(Boolean).join(' '), messageOf(code)].filter(Boolean).join(': ');
  return { row, sheet, field, value, code, message };
}

function columnsAt(place: RosterPlace, headings: string[][]): Columns | RosterError[] {
  const errors: RosterError[] = [];
  const columns = { year: columnsFor('classGroup', headings)[1]?.column } as Columns;
  for (const field of ROSTER_FIELDS) {
    const [best, second] = columnsFor(field, headings);
    if (!best) errors.push(rosterError(place, 'roster_column_missing', field));
    else if (second?.rank === best.rank && second.column !== best.column) {
      errors.push(rosterError(place, 'roster_column_twice', field));
    } else columns[field] = best.column;
  }
  return errors.length > 0 ? errors : columns;
}

/** The rest of a heading, a row of column numbers, or a total. */
function isFurniture(values: Cells, cells: string[]): boolean {
  if (genderIn(values.gender) && values.nis && values.fullName) return false;
  const filled = Object.values(values).filter(Boolean);
  return (
    filled.every((value) => meaningOf(value)) ||
    (filled.length === ROSTER_FIELDS.length &&
      filled.every((value) => COLUMN_NUMBER.test(value))) ||
    TOTAL.test(cells.find(Boolean) ?? '')
  );
}

function studentIn(place: RosterPlace, values: Cells): RosterStudent | RosterError[] {
  const checked = check(studentFields, { ...values, gender: genderIn(values.gender) });
  const faults = checked.ok ? {} : checked.fields;
  if (faults.gender && values.gender) faults.gender = 'roster_bad_gender';
  const errors = ROSTER_FIELDS.flatMap((field) => {
    const code = damageTo(field, values[field]) ?? faults[field];
    return code ? [rosterError(place, code, field, values[field])] : [];
  });
  return checked.ok && errors.length === 0 ? checked.value : errors;
}

/** "Mengetahui", or the line of place and date above it. */
function startsSignatures(cells: string[], next: string[]): boolean {
  const isLoneLine = cells.filter(Boolean).length === 1 && /\b20\d\d$/.test(cells.join(''));
  return (isLoneLine ? next : cells).some((cell) => SIGNATURES.test(cell));
}

function readSheet({ name, rows }: RosterSheet, into: RosterReading, seen: Set<string>): void {
  let columns: Columns | undefined;
  let isInSignatures = false;
  for (const [index, { row, cells }] of rows.entries()) {
    const place = { sheet: name, row };
    const next = rows[index + 1]?.cells ?? [];
    const at = (column = -1): string => cells[column] ?? '';
    const hasGender = genderIn(at(columns?.gender)) !== undefined;
    if (!hasGender && isHeadingRow(cells)) {
      const found = columnsAt(place, [cells, next]);
      if (!Array.isArray(found)) {
        columns = found;
        isInSignatures = false;
        continue;
      }
      if (!columns) return void into.errors.push(...found);
    }
    isInSignatures = !hasGender && (isInSignatures || startsSignatures(cells, next));
    if (!columns || isInSignatures) continue;
    const values = {
      nis: nisIn(at(columns.nis)),
      fullName: at(columns.fullName),
      gender: at(columns.gender),
      classGroup: classIn(at(columns.classGroup), at(columns.year)),
    };
    if (isFurniture(values, cells)) continue;
    const student = studentIn(place, values);
    if (Array.isArray(student)) into.errors.push(...student);
    else into.entries.push({ ...place, student });
    if (seen.has(values.nis)) {
      into.errors.push(rosterError(place, 'roster_nis_twice', 'nis', values.nis));
    }
    if (values.nis) seen.add(values.nis);
  }
}

/** A sheet of notes may be passed over, but not one that lists people. */
function listsPeople({ rows }: RosterSheet): boolean {
  const isPerson = ({ cells }: SheetRow): boolean =>
    cells.filter(Boolean).length >= 3 && cells.some(genderIn) && /\d{3}/.test(cells.join(' '));
  return rows.filter(isPerson).length > rows.length / 2;
}

/** The students on every sheet that has headings, and what is wrong with each row. */
export function readRoster(sheets: RosterSheet[]): RosterReading {
  const reading: RosterReading = { entries: [], errors: [] };
  const seen = new Set<string>();
  const tidied = sheets.map(({ name, rows }) => ({
    name: sheets.length > 1 ? name : null,
    rows: rows.map(({ row, cells }) => ({ row, cells: cells.map(tidy) })),
  }));
  const headed = tidied.filter(({ rows }) => rows.some(({ cells }) => isHeadingRow(cells)));
  for (const sheet of tidied) {
    const [first] = sheet.rows;
    if (headed.includes(sheet)) readSheet(sheet, reading, seen);
    else if (first && (headed.length === 0 || listsPeople(sheet))) {
      const place = { sheet: sheet.name, row: first.row };
      reading.errors.push(...(columnsAt(place, [first.cells]) as RosterError[]));
    }
  }
  return reading;
}
