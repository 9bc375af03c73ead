import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { renameSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { findOnPath } from '../../scripts/browser';
import { databaseFileIn } from '../src/models/openStore';
import { clientOf, ok, peopleOf } from './support/client';
import { POSTGRES_URL } from './support/database';
import { emptyHome, eventually, FIRST_ADMIN, relayTo, serverProcess } from './support/operations';
import { pondok, UNSET } from './support/process';
import { startSchool } from './support/school';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
const PASSAGE = { type: 'ghaib', grade: 'A', surah: 78, ayahStart: 1, ayahEnd: 9 };

/** Records deposits, and remembers which of them the server acknowledged. */
async function teacherOf({ admin, addStudent }) {
  const { id: studentId } = await addStudent();
  const acknowledged = [];
  const deposit = () => ({ ...PASSAGE, id: randomUUID(), studentId, note: 'x'.repeat(400) });
  async function record() {
    const reply = await admin.post('/deposits', deposit());
    if (reply.status === 201) acknowledged.push(reply.body.id);
    return reply;
  }
  return {
    deposit,
    record,
    /** Several at a time, so that one commit holds more than one. */
    async recordUntilRefused() {
      for (let round = 0; round < 500; round++) {
        const replies = await Promise.all([record(), record(), record(), record()]);
        const refusal = replies.find(({ status }) => status !== 201);
        if (refusal) return refusal;
      }
    },
    async expectJustTheAcknowledged(client = admin) {
      const stored = await client.all('/deposits?limit=200');
      expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    },
  };
}

async function servingSchool(home) {
  const server = await serverProcess({ ...home, ...FIRST_ADMIN });
  const people = await peopleOf(server.url);
  return { server, admin: people.admin, ...(await teacherOf(people)) };
}

describe.skipIf(POSTGRES_URL)('on SQLite', () => {
  test('a full database answers writes with 503, goes on reading, and recovers', async () => {
    const school = await startSchool();
    const teacher = await teacherOf(school);
    const limitPages = (pages) =>
      school.services.store.alone((db) => sql.raw(`pragma max_page_count = ${pages}`).execute(db));
    await limitPages(1);
    const refusal = await teacher.recordUntilRefused();
    expect(refusal).toMatchObject(UNAVAILABLE);
    expect(refusal.headers.get('retry-after')).toBe('10');
    expect(school.logged).toContain('the database is unavailable: SQLITE_FULL');
    await teacher.expectJustTheAcknowledged();
    await limitPages(1_000_000);
    expect((await teacher.record()).status).toBe(201);
    await teacher.expectJustTheAcknowledged();
  });

  test.skipIf(!findOnPath('prlimit'))('so does a disk that takes no more bytes', async () => {
    const home = await emptyHome();
    const { server, admin, ...teacher } = await servingSchool(home);
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    limitFiles(statSync(`${databaseFileIn(home.DATA_DIR)}-wal`).size + 300_000);
    expect(await teacher.recordUntilRefused()).toMatchObject(UNAVAILABLE);
    await teacher.expectJustTheAcknowledged();
    limitFiles('unlimited');
    expect((await teacher.record()).status).toBe(201);
    await server.stop('SIGKILL');
    await teacher.expectJustTheAcknowledged(clientOf((await serverProcess(home)).url, admin.token));
  });

  test('no write is acknowledged while the file is gone', async () => {
    const school = await startSchool();
    const teacher = await teacherOf(school);
    const file = databaseFileIn(school.services.settings.dataDir);
    renameSync(file, `${file}.away`);
    expect(await teacher.record()).toMatchObject(UNAVAILABLE);
    renameSync(`${file}.away`, file);
    expect((await teacher.record()).status).toBe(201);
    await teacher.expectJustTheAcknowledged();
  });
});

describe.skipIf(!POSTGRES_URL)('on PostgreSQL', () => {
  test.each(['cut', 'silent'])('a line that is %s gives 503, and recovers', async (fault) => {
    const home = await emptyHome();
    const relay = await relayTo(home.DATABASE_URL);
    const { admin, ...teacher } = await servingSchool({ ...home, DATABASE_URL: relay.url });
    await Promise.all([teacher.record(), teacher.record(), teacher.record()]);
    relay.become(fault);
    const replies = await Promise.all([teacher.record(), admin.get('/me'), admin.get('/health')]);
    expect(replies).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    relay.become('open');
    await eventually(async () => (await teacher.record()).status).toBe(201);
    await teacher.expectJustTheAcknowledged();
  });

  test('a line cut in mid-write loses nothing that was acknowledged', async () => {
    const home = await emptyHome();
    const relay = await relayTo(home.DATABASE_URL);
    const { admin, deposit } = await servingSchool({ ...home, DATABASE_URL: relay.url });
    const sent = Array.from({ length: 40 }, deposit);
    const replies = sent.map((body) => admin.post('/deposits', body));
    await Promise.race(replies);
    relay.become('cut');
    const statuses = (await Promise.all(replies)).map(({ status }) => status);
    expect(statuses.filter((status) => status !== 201 && status !== 503)).toEqual([]);
    relay.become('open');
    await eventually(async () => (await admin.get('/health')).status).toBe(200);
    for (const [index, body] of sent.entries()) {
      const { status } = await admin.post('/deposits', body);
      expect(statuses[index] === 201 ? [200] : [200, 201]).toContain(status);
    }
    expect(await admin.all('/deposits')).toHaveLength(sent.length);
  });

  test('a server that cannot reach it at start-up says so in a line', async () => {
    const home = await emptyHome();
    const relay = await relayTo(home.DATABASE_URL);
    relay.become('cut');
    expect(await pondok({ ...home, DATABASE_URL: relay.url })).toEqual({
      status: 1,
      output: expect.stringMatching(/^The database cannot be used: .*\n$/),
    });
  });
});

test('SIGTERM finishes the request in flight, takes no new one, and exits with 0', async () => {
  const home = await emptyHome();
  const { server, admin, deposit } = await servingSchool(home);
  const body = deposit();
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  const headers = { authorization: `Bearer ${admin.token}`, expect: '100-continue' };
  const inFlight = request(`${server.url}/deposits`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  const exited = server.stop('SIGTERM');
  await eventually(() =>
    admin.get('/health').then(
      ({ status }) => status,
      () => 'refused',
    ),
  ).toBe('refused');
  void server.stop('SIGTERM');
  const [response] = await once(inFlight.end(JSON.stringify(body)), 'response');
  expect([response.resume().statusCode, response.headers.connection]).toEqual([201, 'close']);
  expect(await exited).toBe(0);
  unused.destroy();

  const restarted = clientOf((await serverProcess(home)).url, admin.token);
  expect((await ok(restarted.get('/deposits'))).items).toMatchObject([{ id: body.id }]);
});

test('SIGTERM to npm stops the server that it started', async () => {
  const env = { ...process.env, ...UNSET, ...(await emptyHome()) };
  const npm = spawn('npm', ['run', 'serve'], { env });
  let output = '';
  npm.stdout.on('data', (text) => (output += text));
  await eventually(() => output).toMatch(/serving at \S+\n/);
  npm.kill();
  await once(npm, 'close');
  await expect(fetch(`${/serving at (\S+)/.exec(output)[1]}/health`)).rejects.toThrow();
});
