import { MAX_ROSTER_ROWS, MAX_UNPACKED_BYTES } from '@pondok/core';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../refusal';
import type { RosterSheet } from './readRoster';

const EXCEL_DIGITS = 15;

function unpack(bytes: Buffer): Unzipped {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_BYTES) throw new Refusal('roster_too_heavy');
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

function attribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

/** For each cell style, the digits that a format such as 0000000 pads a number to. */
function paddingOfStyles(styles: string): number[] {
  const widths = new Map<string | undefined, number>();
  for (const [tag] of styles.matchAll(/<numFmt\s[^>]*>/g)) {
    const format = attribute(tag, 'formatCode') ?? '';
    if (/^0+$/.test(format)) widths.set(attribute(tag, 'numFmtId'), format.length);
  }
  const cellStyles = /<cellXfs[^]*<\/cellXfs>/.exec(styles)?.[0] ?? '';
  return [...cellStyles.matchAll(/<xf\b[^>]*>/g)].map(
    ([tag]) => widths.get(attribute(tag, 'numFmtId')) ?? 0,
  );
}

/** The reader ignores number formats, and would give 24001 for a NIS that shows as 0024001. */
function withShownZeros(sheet: string, padding: number[]): string {
  return sheet.replace(/(<c\s[^>]*>)<v>(\d+)</g, (cell, tag: string, digits: string) => {
    const width = padding[Number(attribute(tag, 's'))];
    const isNumber = (attribute(tag, 't') ?? 'n') === 'n';
    return width && isNumber ? `${tag}<v>${digits.padStart(width, '0')}<` : cell;
  });
}

function numberAsTyped(stored: string): string {
  const number = Number(stored);
  if (number >= 10 ** EXCEL_DIGITS) return number.toExponential();
  return /^\d+$/.test(stored) ? stored : String(number);
}

function textOf(cell: unknown): string {
  return cell instanceof Date ? String(cell.toJSON()) : String(cell ?? '');
}

export async function sheetsOfWorkbook(bytes: Buffer): Promise<RosterSheet[]> {
  const parts = unpack(bytes);
  const padding = paddingOfStyles(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const name of Object.keys(parts).filter((part) => part.startsWith('xl/worksheets/'))) {
    const sheet = Buffer.from(parts[name]!).toString();
    // Far too many rows are refused here, before the seconds that parsing them would take.
    const filledRows = sheet.split('</row>').filter((row) => /<\/(v|is)>/.test(row)).length;
    if (filledRows > 2 * MAX_ROSTER_ROWS) throw new Refusal('roster_too_many_rows');
    if (padding.some(Boolean)) parts[name] = strToU8(withShownZeros(sheet, padding));
  }
  const repacked = Buffer.from(zipSync(parts, { level: 0 }));
  const sheets = await readExcelFile(repacked, { parseNumber: numberAsTyped });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) =>
      cells.some((cell) => cell !== null) ? [{ row: index + 1, cells: cells.map(textOf) }] : [],
    ),
  }));
}
