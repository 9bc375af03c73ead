import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { findOnPath } from '../../scripts/browser';
import { readSettings } from '../src/config/settings';
import { migrate } from '../src/models/migrate';
import { seedDemoSchool } from '../src/seeds';
import { createServices } from '../src/services';
import { ADMIN, clientOf, ok, peopleOf } from './support/client';
import { POSTGRES_URL } from './support/database';
import {
  contentsOf,
  emptyHome,
  eventually,
  FIRST_ADMIN,
  inDatabase,
  scratchFolder,
  serverProcess,
} from './support/operations';
import { pondok } from './support/process';

const JUZ_30 = { type: 'ghaib', grade: 'A', surah: 78, ayahStart: 1, endSurah: 114, ayahEnd: 6 };

describe.skipIf(!POSTGRES_URL)('two servers on one PostgreSQL', () => {
  /** Started at the same moment on an empty database, each with a disk of its own. */
  async function twoServers() {
    const home = { ...(await emptyHome()), ...FIRST_ADMIN };
    const disks = [scratchFolder(), scratchFolder()];
    const servers = await Promise.all(
      disks.map((DATA_DIR) => serverProcess({ ...home, DATA_DIR })),
    );
    const people = await peopleOf(servers[0].url);
    const admins = servers.map(({ url }) => clientOf(url, people.admin.token));
    const logs = () => servers.map((server) => server.output()).join('');
    const stop = () => Promise.all(servers.map((server) => server.stop()));
    return { ...people, disks, admins, logs, stop };
  }

  test('start together, and share sessions, images and the sign-in limit', async () => {
    const { admins, disks, stop } = await twoServers();
    const [one, other] = admins;
    expect(await other.all('/users')).toMatchObject([{ email: ADMIN.email }]);

    const create = { width: 8, height: 8, channels: 3, background: 'green' };
    const { url } = await ok(one.upload('/media', await sharp({ create }).png().toBuffer()));
    expect(await ok(other.get(url))).toEqual(await ok(one.get(url)));

    for (let tries = 0; tries < 10; tries++) {
      const guess = admins[tries % 2].post('/auth/login', { ...ADMIN, password: 'a-wrong-guess' });
      expect((await guess).status).toBe(401);
    }
    for (const admin of admins) expect((await admin.post('/auth/login', ADMIN)).status).toBe(429);

    await ok(other.post('/auth/logout'));
    expect((await one.get('/me')).status).toBe(401);

    expect(await stop()).toEqual([0, 0]);
    const folders = disks.map((disk) => path.join(disk, 'backups')).filter(existsSync);
    expect(folders.flatMap((folder) => readdirSync(folder))).toHaveLength(1);
  });

  test('send each notification once', async () => {
    const { admins, addStudent, addAccount, logs, stop } = await twoServers();
    const families = [];
    for (let count = 0; count < 8; count++) {
      const student = await addStudent();
      families.push(await addAccount('student', student));
      // Both servers are told at once that this juz is complete.
      const deposit = { ...JUZ_30, studentId: student.id };
      await Promise.all(admins.map((admin) => ok(admin.post('/deposits', deposit))));
    }
    const pushed = () =>
      [...logs().matchAll(/push juz_completed \S+ x(\d+)/g)].reduce((sum, [, n]) => sum + +n, 0);
    await eventually(pushed).toBeGreaterThanOrEqual(2 * families.length);
    for (const family of families) expect(await family.all('/notifications')).toHaveLength(1);
    expect(await admins[1].all('/notifications')).toHaveLength(families.length);
    await stop();
    expect(pushed()).toBe(2 * families.length);
  });
});

describe.skipIf(!POSTGRES_URL)('a whole school', () => {
  test('moves from SQLite to PostgreSQL and back, row for row', async () => {
    const sqlite = await emptyHome({ postgres: false });
    await inDatabase(sqlite, async (store) => {
      await migrate(store);
      await seedDemoSchool(createServices(readSettings(sqlite), store));
    });
    const postgres = { ...(await emptyHome()), DATA_DIR: sqlite.DATA_DIR };
    const serving = await serverProcess(sqlite);
    expect((await pondok(postgres, 'move-to-postgres')).output).toContain('Stop the server first');
    await serving.stop();

    const contents = await contentsOf(sqlite);
    expect(contents.deposits.rows).toBeGreaterThan(1000);
    expect(await pondok(postgres, 'move-to-postgres')).toMatchObject({ status: 0 });
    expect(await contentsOf(postgres)).toEqual(contents);
    expect((await pondok(postgres, 'move-to-postgres')).output).toContain('already holds a school');
    const orphan = { tokenHash: 'hash', userId: 'nobody', expiresAt: '' };
    await expect(
      inDatabase(postgres, ({ db }) => db.insertInto('authSessions').values(orphan).execute()),
    ).rejects.toThrow('foreign key');

    const file = path.join(scratchFolder(), 'school.backup');
    const back = await emptyHome({ postgres: false });
    await pondok(postgres, 'backup', file);
    await pondok(back, 'restore', file);
    expect(await contentsOf(back)).toEqual(contents);
  });

  test.skipIf(!findOnPath('pg_dump'))(
    'comes back from pg_dump, as docs/backups.md says',
    async () => {
      const home = await emptyHome();
      const { admin, addStudent } = await peopleOf(
        (await serverProcess({ ...home, ...FIRST_ADMIN })).url,
      );
      const deposit = await ok(
        admin.post('/deposits', { ...JUZ_30, studentId: (await addStudent()).id }),
      );
      const dump = path.join(scratchFolder(), 'pondok.dump');
      execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, home.DATABASE_URL]);
      const elsewhere = await emptyHome();
      const into = `--dbname=${elsewhere.DATABASE_URL}`;
      execFileSync('pg_restore', ['--no-owner', '--single-transaction', into, dump]);
      const restored = clientOf((await serverProcess(elsewhere)).url, admin.token);
      expect(await restored.all('/deposits')).toEqual([deposit]);
    },
  );
});
