import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { backupJob } from '../src/jobs/operations';
import { appliedMigrations, migrate } from '../src/models/migrate';
import { MIGRATIONS } from '../src/models/migrations';
import { ADMIN, clientOf, ok, peopleOf } from './support/client';
import {
  contentsOf,
  emptyHome,
  FIRST_ADMIN,
  inDatabase,
  scratchFolder,
  serverProcess,
} from './support/operations';
import { pondok } from './support/process';
import { startSchool } from './support/school';

const AN_NABA = { type: 'ghaib', grade: 'A', surah: 78, ayahStart: 1, ayahEnd: 40 };

async function servingSchool() {
  const home = await emptyHome();
  const server = await serverProcess({ ...home, ...FIRST_ADMIN });
  return { home, server, ...(await peopleOf(server.url)) };
}

describe('backup and restore', () => {
  test('a backup taken under load restores elsewhere, images included', async () => {
    const { home, admin, addStudent } = await servingSchool();
    const student = await addStudent();
    const raw = { width: 64, height: 64, channels: 3 };
    const image = await sharp(randomBytes(64 * 64 * 3), { raw })
      .png()
      .toBuffer();
    const { url } = await ok(admin.upload('/media', image));
    const record = () => ok(admin.post('/deposits', { ...AN_NABA, studentId: student.id }));
    const before = await record();

    const file = path.join(scratchFolder(), 'school.backup');
    let result;
    void pondok(home, 'backup', file).then((ended) => (result = ended));
    while (!result) await record();
    expect(result).toEqual({ status: 0, output: `Backed up to ${file}\n` });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(readdirSync(path.dirname(file))).toEqual(['school.backup']);

    const elsewhere = await emptyHome();
    expect((await pondok(elsewhere, 'restore', file)).status).toBe(0);
    const restored = clientOf((await serverProcess(elsewhere)).url, admin.token);
    expect(await restored.all('/deposits?limit=200')).toContainEqual(before);
    expect((await ok(restored.get(url))).equals(await ok(admin.get(url)))).toBe(true);
    const { currentJuz } = await ok(restored.get(`/students/${student.id}/home`));
    expect(currentJuz.ayahsMemorised).toBe(40);
  });

  test('neither overwrites anything, and a damaged file is refused', async () => {
    const { home, server, addStudent } = await servingSchool();
    const file = path.join(scratchFolder(), 'school.backup');
    await pondok(home, 'backup', file);
    const good = readFileSync(file);
    await addStudent();
    await server.stop();
    const contents = await contentsOf(home);

    expect(await pondok(home, 'backup', file)).toEqual({
      status: 1,
      output: `${file} exists. Name a new file.\n`,
    });
    expect(await pondok(home, 'restore', file)).toMatchObject({
      status: 1,
      output: expect.stringMatching(/never overwrit/),
    });
    expect(await contentsOf(home)).toEqual(contents);

    const flipped = Buffer.from(good);
    flipped[good.length >> 1] ^= 0xff;
    const elsewhere = await emptyHome();
    const others = [Buffer.from('nis,nama'), gzipSync('')];
    for (const damaged of [flipped, good.subarray(0, -4), ...others]) {
      writeFileSync(file, damaged);
      expect(await pondok(elsewhere, 'restore', file)).toMatchObject({
        status: 1,
        output: expect.stringContaining('is damaged'),
      });
    }
    expect(readdirSync(elsewhere.DATA_DIR)).toEqual([]);
    writeFileSync(file, good);
    expect((await pondok(elsewhere, 'restore', file)).status).toBe(0);
  });

  test('a backup of the wrong place fails, rather than saving an empty school', async () => {
    const file = path.join(scratchFolder(), 'school.backup');
    const { status, output } = await pondok(await emptyHome(), 'backup', file);
    expect([status, existsSync(file)]).toEqual([1, false]);
    expect(output).toContain('There is no school');
  });
});

describe('the daily backup', () => {
  async function schoolAt(now, env?) {
    const school = await startSchool({ now, env });
    const { backupDir } = school.services.settings;
    return {
      ...school,
      backupDir,
      async runAt(instant) {
        school.setNow(instant);
        await backupJob.run(school.services);
        return readdirSync(backupDir).sort();
      },
      status: async () => (await ok(school.admin.get('/attention'))).backup,
    };
  }

  test('is taken at once, then each night at two, and kept for 30 days', async () => {
    const { runAt, backupDir, services } = await schoolAt('2030-03-01T05:00:00Z');
    const first = 'pondok-2030-03-01T050000Z.sqlite.gz';
    const second = 'pondok-2030-03-01T190500Z.sqlite.gz';
    expect(backupDir).toBe(path.join(services.settings.dataDir, 'backups'));
    expect(await runAt('2030-03-01T05:00:00Z')).toEqual([first]);
    expect(await runAt('2030-03-02T01:55:00+07:00')).toEqual([first]);
    expect(await runAt('2030-03-02T02:05:00+07:00')).toEqual([first, second]);
    expect(await runAt('2030-03-02T23:00:00+07:00')).toEqual([first, second]);
    writeFileSync(path.join(backupDir, 'by-hand.gz'), '');
    expect(await runAt('2030-03-31T06:00:00Z')).toEqual([
      'by-hand.gz',
      second,
      'pondok-2030-03-31T060000Z.sqlite.gz',
    ]);
  });

  test('is taken once when two servers find it due', async () => {
    const { services, logged } = await schoolAt('2030-03-01T05:00:00Z');
    await Promise.all([backupJob.run(services), backupJob.run(services)]);
    expect(logged.filter((line) => line.includes('backed up'))).toHaveLength(1);
  });

  test('warns the admin when it is over two days old', async () => {
    const { runAt, setNow, status } = await schoolAt();
    const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
    expect(await status()).toEqual({ warning: null, lastBackupAt: null });
    setNow(inHours(49));
    expect(await status()).toEqual({ warning: 'stale', lastBackupAt: null });
    const lastBackupAt = inHours(50);
    await runAt(lastBackupAt);
    setNow(inHours(97));
    expect(await status()).toEqual({ warning: null, lastBackupAt });
    setNow(inHours(99));
    expect(await status()).toEqual({ warning: 'stale', lastBackupAt });
  });

  test('warns when it failed, and tries again', async () => {
    const blocked = path.join(scratchFolder(), 'disk');
    writeFileSync(blocked, 'a file where the folder should be');
    const { services, status, logged } = await schoolAt(undefined, { BACKUP_DIR: `${blocked}/b` });
    await backupJob.run(services);
    expect((await status()).warning).toBe('failed');
    expect(logged.join()).toContain(blocked);
    rmSync(blocked);
    await backupJob.run(services);
    expect(await status()).toEqual({ warning: null, lastBackupAt: expect.any(String) });
  });
});

describe('a change of version', () => {
  const names = Object.keys(MIGRATIONS).sort();
  const appliedIn = (home) => inDatabase(home, ({ db }) => appliedMigrations(db));

  test('backs an older database up before migrating it, or else leaves it alone', async () => {
    const home = await emptyHome();
    await inDatabase(home, async (store) => {
      await migrate(store, names[0]);
      await store.write((tx) => tx.updateTable('school').set({ name: 'Pondok Lama' }).execute());
    });
    const blocked = path.join(scratchFolder(), 'disk');
    writeFileSync(blocked, '');
    expect((await pondok({ ...home, BACKUP_DIR: blocked })).output).toContain(
      'nothing was changed',
    );
    expect(await appliedIn(home)).toEqual([names[0]]);

    await (await serverProcess(home)).stop();
    expect(await appliedIn(home)).toEqual(names);
    const folder = path.join(home.DATA_DIR, 'backups');
    const [taken, ...others] = readdirSync(folder);
    expect([taken, others]).toEqual([expect.stringContaining('before-upgrade'), []]);
    const restored = await pondok(await emptyHome(), 'restore', path.join(folder, taken));
    expect(restored.output).toContain('Restored Pondok Lama');
  });

  test('refuses a database or a backup from a newer program', async () => {
    const home = await emptyHome({ postgres: false });
    const file = path.join(scratchFolder(), 'newer.backup');
    const fromTheFuture = async (store) => {
      await migrate(store);
      await store.write((tx) => sql`insert into kysely_migration values ('999', '')`.execute(tx));
    };
    await inDatabase(home, fromTheFuture);
    await pondok(home, 'backup', file);
    const refusal = { status: 1, output: expect.stringContaining('from a newer Pondok') };
    const elsewhere = await emptyHome();
    expect(await pondok(elsewhere, 'restore', file)).toEqual(refusal);
    await inDatabase(elsewhere, fromTheFuture);
    expect(await pondok(elsewhere)).toEqual(refusal);
  });
});

test('reset-password lets a locked-out admin back in', async () => {
  const { home, admin, anyone, signIn } = await servingSchool();
  const forgotten = { ...ADMIN, password: 'forgotten' };
  for (let tries = 0; tries < 10; tries++) await anyone.post('/auth/login', forgotten);
  expect((await anyone.post('/auth/login', forgotten)).status).toBe(429);

  expect(await pondok(home, 'reset-password', 'nobody@pondok.example')).toEqual({
    status: 1,
    output: `No active account has that email. Administrators: ${ADMIN.email}\n`,
  });
  const { output } = await pondok(home, 'reset-password', ADMIN.email.toUpperCase());
  const { user } = await signIn({ ...ADMIN, password: output.trim().split(' ').at(-1) });
  expect(user.mustChangePassword).toBe(true);
  expect((await admin.get('/me')).status).toBe(401);
});

test('a mistyped command shows the usage and starts nothing', async () => {
  const home = await emptyHome({ postgres: false });
  for (const words of [['bakup'], ['restore'], ['backup', 'one', 'two']]) {
    const { status, output } = await pondok(home, ...words);
    expect([status, output]).toEqual([1, expect.stringContaining('pondok restore FILE')]);
  }
  expect(readdirSync(home.DATA_DIR)).toEqual([]);
});
