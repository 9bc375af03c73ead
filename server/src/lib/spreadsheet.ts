import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { Download } from './call';
import { chunksOf } from './chunks';

export interface Column<Row> {
  title: string;
  /** In characters. */
  width: number;
  value: (row: Row) => string | number | null;
}

// Every string is written as a text cell, so a name that starts with "=" is never a formula.
const WRITER = `
  const { parentPort, workerData: { library, columns } } = require('node:worker_threads');
  const rows = [columns.map(({ title }) => ({ value: title, fontWeight: 'bold' }))];
  const cellOf = (value) =>
    typeof value === 'number'
      ? { value, type: Number, format: '#,##0' }
      : { value: value ?? '', type: String, format: '@' };
  parentPort.on('message', async (chunk) => {
    if (chunk) return rows.push(...chunk.map((values) => values.map(cellOf)));
    const { default: writeExcelFile } = await import(library);
    parentPort.postMessage(await writeExcelFile(rows, { columns, stickyRowsCount: 1 }).toBuffer());
  });`;

async function writeInThread<Row>(columns: Column<Row>[], rows: readonly Row[]): Promise<Buffer> {
  const library = import.meta.resolve('write-excel-file/node');
  const workerData = { library, columns: columns.map(({ title, width }) => ({ title, width })) };
  const worker = new Worker(WRITER, { eval: true, execArgv: [], workerData });
  async function feed(): Promise<void> {
    for (const chunk of chunksOf(rows, 250)) {
      worker.postMessage(chunk.map((row) => columns.map(({ value }) => value(row))));
      await setImmediate();
    }
    worker.postMessage(null);
  }
  const [[bytes]] = await Promise.all([once(worker, 'message'), feed()]).finally(() =>
    worker.terminate(),
  );
  return Buffer.from(bytes);
}

let lastWorkbook: Promise<unknown> = Promise.resolve();

/** A workbook is built whole, which takes seconds and much memory: so in a thread, and one at a time. */
export async function spreadsheet<Row>(
  name: string,
  columns: Column<Row>[],
  rows: readonly Row[],
): Promise<Download> {
  const workbook = lastWorkbook.then(() => writeInThread(columns, rows));
  lastWorkbook = workbook.catch(() => {});
  return new Download(await workbook, { name });
}
