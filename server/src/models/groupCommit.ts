import { setImmediate } from 'node:timers/promises';
import type { Database } from 'better-sqlite3';

interface Waiting {
  work: () => Promise<unknown>;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

export interface WriteQueue {
  inTransaction<Result>(work: () => Promise<Result>): Promise<Result>;
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
}

/**
 * Writes that wait together share one commit, and so one sync to disk. Each runs under its own
 * savepoint, and none is answered before that commit. `beforeCommit` may throw to fail them all.
 */
export function groupCommit(database: Database, beforeCommit: () => void): WriteQueue {
  const begin = database.prepare('begin immediate');
  const commit = database.prepare('commit');
  const savepoint = database.prepare('savepoint one_write');
  const release = database.prepare('release one_write');
  const undo = database.prepare('rollback to one_write');
  let gathering: Waiting[] | undefined;
  let tail: Promise<unknown> = Promise.resolve();

  function alone<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = tail.then(work);
    tail = turn.catch(() => {});
    return turn;
  }

  async function attempt({ work, resolve, reject }: Waiting): Promise<() => void> {
    savepoint.run();
    try {
      const result = await work();
      release.run();
      return () => resolve(result as never);
    } catch (error) {
      // A full disk ends the whole transaction, and with it the writes before this one.
      if (!database.inTransaction) throw error;
      undo.run();
      release.run();
      return () => reject(error);
    }
  }

  async function commitTogether(batch: Waiting[]): Promise<void> {
    await setImmediate();
    gathering = undefined;
    try {
      begin.run();
      const answers: (() => void)[] = [];
      for (const waiting of batch) answers.push(await attempt(waiting));
      beforeCommit();
      commit.run();
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of batch) reject(error);
      if (database.inTransaction) database.exec('rollback');
    }
  }

  return {
    alone,
    inTransaction: (work) =>
      new Promise((resolve, reject) => {
        if (!gathering) {
          const batch: Waiting[] = (gathering = []);
          void alone(() => commitTogether(batch));
        }
        gathering.push({ work, resolve, reject });
      }),
  };
}
