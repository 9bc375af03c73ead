import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Db } from './store';

type Row = Record<string, unknown>;

interface Table {
  name: string;
  columns: string[];
  rowsAtOnce: number;
}

/** Read from the file itself, so that a new table or column is copied without being named here. */
function tablesIn(sqlite: Sqlite.Database): Table[] {
  const names = sqlite
    .prepare<[], string>(
      `select name from sqlite_schema
       where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*'`,
    )
    .pluck()
    .all();
  return names.map((name) => {
    const columns = sqlite.pragma(`table_info("${name}")`) as { name: string; type: string }[];
    const holdsImages = columns.some(({ type }) => type.toLowerCase() === 'bytea');
    return { name, columns: columns.map(({ name }) => name), rowsAtOnce: holdsImages ? 8 : 500 };
  });
}

/** Replaces the rows of a SQLite file that has the same tables. `source` is a transaction. */
export async function copyFromPostgres(source: Db, file: string): Promise<void> {
  const target = new Sqlite(file);
  try {
    // The rows come in any order, and the file is scratch until it is whole.
    for (const setting of ['foreign_keys', 'synchronous']) target.pragma(`${setting} = OFF`);
    target.pragma('journal_mode = MEMORY');
    for (const { name, columns, rowsAtOnce } of tablesIn(target)) {
      const slots = columns.map((column) => `@${column}`);
      const insert = target.prepare(`insert into "${name}" values (${slots})`);
      const insertAll = target.transaction((rows: Row[]) => rows.forEach((row) => insert.run(row)));
      target.exec(`delete from "${name}"`);
      await sql`declare copying no scroll cursor for table ${sql.table(name)}`.execute(source);
      for (;;) {
        const { rows } = await sql<Row>`fetch ${sql.lit(rowsAtOnce)} from copying`.execute(source);
        if (rows.length === 0) break;
        insertAll(rows);
      }
      await sql`close copying`.execute(source);
    }
  } finally {
    target.close();
  }
}

/** As pg_restore does: load in any order, then let PostgreSQL check every reference once. */
async function withoutForeignKeys(target: Db, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; rule: string }>`
    select conrelid::regclass::text as owner, quote_ident(conname) as name,
      pg_get_constraintdef(oid) as rule
    from pg_constraint
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(target);
  for (const { owner, name } of keys) {
    await sql.raw(`alter table ${owner} drop constraint ${name}`).execute(target);
  }
  await load();
  for (const { owner, name, rule } of keys) {
    await sql.raw(`alter table ${owner} add constraint ${name} ${rule}`).execute(target);
  }
}

function* batchesOf(source: Sqlite.Database, { name, rowsAtOnce }: Table): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of source.prepare<[], Row>(`select * from "${name}"`).iterate()) {
    if (batch.push(row) < rowsAtOnce) continue;
    yield batch;
    batch = [];
  }
  if (batch.length) yield batch;
}

/** Replaces the rows of a PostgreSQL database that has the same tables. `target` is a transaction. */
export async function copyToPostgres(source: Sqlite.Database, target: Db): Promise<void> {
  await withoutForeignKeys(target, async () => {
    for (const table of tablesIn(source)) {
      const name = table.name as never;
      await target.deleteFrom(name).execute();
      for (const rows of batchesOf(source, table)) {
        await target.insertInto(name).values(rows).execute();
      }
      await sql`analyze ${sql.table(name)}`.execute(target);
    }
  });
}
