import { isHeadingRow, MAX_ROSTER_ROWS } from '@pondok/core';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { readRoster, rosterError, type RosterReading } from './readRoster';
import { sheetsOfWorkbook } from './workbook';

const ZIP_MARK = '504b0304';
const OLD_OFFICE_MARK = 'd0cf11e0';
const TITLE_LINES = 100;

function readCsv(bytes: Buffer): RosterReading {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  if (/\0|^%PDF/.test(text)) throw new Refusal('roster_wrong_type');
  // Papa is asked for the separator of the headings, which a title above them need not share.
  const headings = text
    .split('\n', TITLE_LINES)
    .map((line) => Papa.parse<string[]>(line))
    .find(({ data }) => isHeadingRow(data[0] ?? []));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: headings?.meta.delimiter });
  const openQuote = errors.find(({ type }) => type === 'Quotes');
  if (openQuote) {
    const place = { sheet: null, row: (openQuote.row ?? 0) + 1 };
    return { entries: [], errors: [rosterError(place, 'roster_open_quote')] };
  }
  const rows = data.flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) ? [{ row: index + 1, cells }] : [],
  );
  if (rows.length > 2 * MAX_ROSTER_ROWS) throw new Refusal('roster_too_many_rows');
  return readRoster([{ name: null, rows }]);
}

export async function readRosterFile(bytes: Buffer): Promise<RosterReading> {
  const mark = bytes.toString('hex', 0, 4);
  if (mark === OLD_OFFICE_MARK) throw new Refusal('roster_old_excel');
  const reading = mark === ZIP_MARK ? readRoster(await sheetsOfWorkbook(bytes)) : readCsv(bytes);
  const places = [...reading.entries, ...reading.errors].map(({ sheet, row }) => `${row} ${sheet}`);
  if (places.length === 0) throw new Refusal('roster_empty');
  if (new Set(places).size > MAX_ROSTER_ROWS) throw new Refusal('roster_too_many_rows');
  return reading;
}
