import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ok, peopleOf } from './support/client';
import { emptyHome, inDatabase, serverProcess } from './support/operations';
import { pondok } from './support/process';

// Each is the backup of an invented school, written by that release after one call to every route.
const FOLDER = 'server/test/released';
const BOOKKEEPING = /^(backupState|kysely_|sqlite_)/;

function tablesIn(backup) {
  const database = new Sqlite(gunzipSync(readFileSync(backup)));
  const names = database.prepare(`select name from sqlite_master where type = 'table'`).pluck();
  return names
    .all()
    .filter((name) => !BOOKKEEPING.test(name))
    .map((name) => ({ name, rows: database.prepare(`select * from "${name}"`).all() }));
}

test.each(readdirSync(FOLDER))('a school stored as %s opens whole', async (file) => {
  const home = await emptyHome();
  expect((await pondok(home, 'restore', `${FOLDER}/${file}`)).status).toBe(0);
  await inDatabase(home, async ({ db }) => {
    for (const { name, rows } of tablesIn(`${FOLDER}/${file}`)) {
      const kept = await db.selectFrom(name).selectAll().execute();
      expect(kept, name).toHaveLength(rows.length);
      expect(kept, name).toEqual(
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
      );
    }
  });

  const { admin } = await peopleOf((await serverProcess(home)).url);
  const [deposit] = (await ok(admin.get('/deposits?juz=30&type=ghaib'))).items;
  expect(deposit).toMatchObject({ surah: 78, endSurah: 114, note: 'Lancar' });
  const { juz } = await ok(admin.get(`/students/${deposit.studentId}/memorisation`));
  expect(juz[29].status).toBe('completed');
});

test('a query that ran before a migration sees the columns it adds', async () => {
  await inDatabase(await emptyHome(), async ({ db, alone }) => {
    const read = () => db.selectFrom('sample').selectAll().execute();
    await alone((writer) => sql`create table sample as select 1 as first`.execute(writer));
    expect(await read()).toEqual([{ first: 1 }]);
    await alone((writer) => sql`alter table sample add second integer default 2`.execute(writer));
    expect(await read()).toEqual([{ first: 1, second: 2 }]);
  });
});
