import { Download } from './call';

export interface Column<Row> {
  title: string;
  /** In characters. */
  width: number;
  value: (row: Row) => string | number | null;
}

/** Every string is written as a text cell, so a name that starts with "=" is never a formula. */
export async function spreadsheet<Row>(
  name: string,
  columns: Column<Row>[],
  rows: readonly Row[],
): Promise<Download> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const header = columns.map(({ title }) => ({ value: title, fontWeight: 'bold' as const }));
  const body = rows.map((row) =>
    columns.map((column) => {
      const value = column.value(row);
      if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
      return { value: value ?? '', type: String, format: '@' };
    }),
  );
  const options = { columns: columns.map(({ width }) => ({ width })), stickyRowsCount: 1 };
  return new Download(await writeExcelFile([header, ...body], options).toBuffer(), { name });
}
