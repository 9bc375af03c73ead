import { setImmediate } from 'node:timers/promises';
import type { Page } from '@pondok/core';
import { Download } from './call';
import type { Column } from './spreadsheet';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

function relationships(targets: Record<string, string>): string {
  const each = Object.entries(targets).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATION}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${PART}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${PART}.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${PART}.worksheet+xml"/></Types>`,
  '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relationships({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}">
    <sheets><sheet name="Sheet1" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  // Style 1 is text, and style 2 bold.
  'xl/styles.xml': `<styleSheet ${MAIN}><fonts><font/><font><b/></font></fonts>
    <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs>
    <cellXfs><xf/><xf numFmtId="49" applyNumberFormat="1"/><xf fontId="1" applyFont="1"/></cellXfs></styleSheet>`,
};

function rowXml(number: number, values: (string | number | null)[]): string {
  const style = number === 1 ? 2 : 1;
  const cells = values.map((value, index) => {
    const place = `r="${String.fromCharCode(65 + index)}${number}"`;
    if (typeof value === 'number') return `<c ${place}><v>${value}</v></c>`;
    if (!value) return '';
    const text = value.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
    return `<c ${place} s="${style}" t="inlineStr"><is><t>${text}</t></is></c>`;
  });
  return `<row r="${number}">${cells.join('')}</row>`;
}

/**
 * A sheet of up to 26 columns, compressed a page at a time with other requests let in between.
 * `spreadsheet` builds its workbook whole, which for years of records stalls the server for seconds.
 */
export async function streamedSpreadsheet<Row>(
  name: string,
  columns: Column<Row>[],
  readPage: (cursor: string | undefined) => Promise<Page<Row>>,
): Promise<Download> {
  const { Zip, ZipDeflate } = await import('fflate');
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(Buffer.from(chunk));
  });
  function openPart(path: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    part.push(Buffer.from(DECLARATION));
    return (xml, isLast) => part.push(Buffer.from(xml), isLast);
  }
  for (const [path, xml] of Object.entries(FIXED_PARTS)) openPart(path)(xml, true);

  const write = openPart('xl/worksheets/sheet1.xml');
  const widths = columns.map(
    ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  write(`<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols>${widths.join('')}</cols><sheetData>`);
  let number = 1;
  write(
    rowXml(
      number,
      columns.map(({ title }) => title),
    ),
  );
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await readPage(cursor);
    write(
      items
        .map((row) =>
          rowXml(
            ++number,
            columns.map(({ value }) => value(row)),
          ),
        )
        .join(''),
    );
    cursor = nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
  write('</sheetData></worksheet>', true);
  zip.end();
  return new Download(Buffer.concat(chunks), { name });
}
