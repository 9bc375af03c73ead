import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

declare const inTransaction: unique symbol;
export type Tx = Db & { readonly [inTransaction]: true };

export interface Store {
  engine: 'sqlite' | 'postgres';
  /** Reads what is committed. */
  db: Db;
  /**
   * One transaction, on disk before it resolves. `work` may run again after a deadlock, and on
   * SQLite other writes wait for it: use only `tx` inside, and hash or resize beforehand.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** A writable connection outside any transaction, for migrations and upkeep. */
  alone<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
