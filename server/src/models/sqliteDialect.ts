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

function cachingConnection(database: Database): DatabaseConnection {
  const statements = new Map<string, Statement>();
  const prepare = (sql: string): Statement => {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (sql.length <= LONGEST_CACHED_SQL) statements.set(sql, statement);
    return statement;
  };
  return {
    async executeQuery<Row>(query: { sql: string; parameters: readonly unknown[] }) {
      const statement = prepare(query.sql);
      const result: QueryResult<Row> = statement.reader
        ? { rows: statement.all(query.parameters) as Row[] }
        : { rows: [], numAffectedRows: BigInt(statement.run(query.parameters).changes) };
      return result;
    },
    streamQuery() {
      throw new Error('Read large sets a page at a time');
    },
  };
}

/** Kysely's SQLite dialect with cached statements and no mutex: the store orders the writes. */
export function sqliteDialect(database: Database): Dialect {
  const connection = cachingConnection(database);
  const nothing = async (): Promise<void> => {};
  return {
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
