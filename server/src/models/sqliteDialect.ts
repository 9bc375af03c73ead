import type { Database, Statement } from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  type SelectModifierNode,
} from 'kysely';

const CACHED_STATEMENTS = 500;
// Bulk inserts and long id lists rarely repeat, and are large to keep.
const LONGEST_CACHED_SQL = 2000;

/** SQLite has one writer at a time, so a row lock is already held and its syntax is dropped. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

/** Makes Kysely wrap migrations in a transaction. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

type Runner = (parameters: readonly unknown[]) => QueryResult<unknown>;

/** Rows are read as arrays: building the objects here is faster than in the native module. */
function rowMakerFor(statement: Statement): (values: unknown[]) => object {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null as unknown]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]!] = values[index];
    return row;
  };
}

function runnerFor(statement: Statement): Runner {
  if (!statement.reader) {
    return (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
  }
  statement.raw();
  let toRow: ReturnType<typeof rowMakerFor> | undefined;
  return (parameters) => {
    const rows = statement.all(parameters) as unknown[][];
    // Only by running does a statement learn of a migration made on the other connection.
    toRow ??= rowMakerFor(statement);
    return { rows: rows.map(toRow) };
  };
}

function cachingConnection(database: Database, runners: Map<string, Runner>): DatabaseConnection {
  return {
    async executeQuery<Row>({ sql, parameters }: { sql: string; parameters: readonly unknown[] }) {
      let run = runners.get(sql);
      if (!run) {
        run = runnerFor(database.prepare(sql));
        if (runners.size >= CACHED_STATEMENTS) runners.clear();
        if (sql.length <= LONGEST_CACHED_SQL) runners.set(sql, run);
      }
      return run(parameters) as QueryResult<Row>;
    },
    streamQuery() {
      throw new Error('Read large sets a page at a time');
    },
  };
}

/** Kysely's SQLite dialect with cached statements and no mutex: the store orders the writes. */
export function sqliteDialect(database: Database): Dialect & { forgetStatements: () => void } {
  const runners = new Map<string, Runner>();
  const connection = cachingConnection(database, runners);
  const nothing = async (): Promise<void> => {};
  return {
    forgetStatements: () => runners.clear(),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new LocklessCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createDriver: () => ({
      init: nothing,
      acquireConnection: async () => connection,
      releaseConnection: nothing,
      beginTransaction: async () => void database.exec('begin immediate'),
      commitTransaction: async () => void database.exec('commit'),
      rollbackTransaction: async () => void (database.inTransaction && database.exec('rollback')),
      destroy: nothing,
    }),
  };
}
