import Sqlite from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { POSTGRES_URL } from './support/database';
import { everyFilterOf } from './samples/filters';
import { ok, startSchool } from './support/school';
import { pathOf } from './samples';

const LISTS = {
  listDeposits: 'deposits',
  listBills: 'bills',
  listPayments: 'payments',
  listPermits: 'permits',
};
const BY_STUDENT_OR_ID = /\((studentId|id)=/;

/** How SQLite reads a table while `work` runs. It keeps no statistics, so a school's size changes nothing. */
async function readsOf(table, work) {
  const spy = vi.spyOn(Object.getPrototypeOf(new Sqlite().prepare('select 1')), 'all');
  await work();
  const [statements, calls] = [[...spy.mock.contexts], [...spy.mock.calls]];
  spy.mockRestore();
  return statements
    .map((statement, at) => ({ statement, parameters: calls[at] }))
    .filter(({ statement }) => statement.source.endsWith('limit ?'))
    .flatMap(({ statement: { database, source }, parameters }) =>
      database.prepare(`explain query plan ${source}`).all(...parameters),
    )
    .map(({ detail }) => detail)
    .filter((detail) => new RegExp(`^(SCAN|SEARCH) ${table}\\b`).test(detail));
}

test.skipIf(POSTGRES_URL).each(Object.entries(LISTS))(
  '%s reads a family’s records alone, whatever the filters',
  async (name, table) => {
    const { addStudent, addAccount } = await startSchool();
    const children = [await addStudent(), await addStudent()];
    const guardian = await addAccount('student', ...children);
    for (const query of everyFilterOf(name, { studentId: children[0].id, search: 'santri' })) {
      const path = pathOf(name, { query });
      const reads = await readsOf(table, () => ok(guardian.get(path)));
      expect(reads.length, path).toBeGreaterThan(0);
      expect(
        reads.filter((read) => !BY_STUDENT_OR_ID.test(read)),
        path,
      ).toEqual([]);
    }
  },
);
