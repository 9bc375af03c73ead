import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { fingerprint } from '../../src/lib/secrets';
import { openStore, withStore } from '../../src/models/openStore';
import { ADMIN } from './client';
import { emptyDatabase } from './database';
import { spawnServer } from './process';

export const FIRST_ADMIN = { ADMIN_EMAIL: ADMIN.email, ADMIN_PASSWORD: ADMIN.password };

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'pondok-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The environment of an empty database that lasts for one test. */
export async function emptyHome(engine?: { postgres: boolean }) {
  const { env, discard } = await emptyDatabase(engine);
  onTestFinished(discard);
  return env;
}

/** The built server as a process of its own, for one test. */
export async function serverProcess(env) {
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function inDatabase(env, work) {
  return withStore(await openStore(readSettings(env)), work);
}

/** A digest of every row of every table, in a form that is the same on both engines. */
export function contentsOf(env) {
  return inDatabase(env, async ({ db }) => {
    const contents = {};
    for (const { name } of await db.introspection.getTables()) {
      if (name === 'backupState') continue;
      const rows = await db.selectFrom(name).selectAll().execute();
      const cell = (value) => (Buffer.isBuffer(value) ? fingerprint(value) : value);
      const lines = rows.map((row) => JSON.stringify(Object.values(row).map(cell))).sort();
      contents[name] = { rows: rows.length, digest: fingerprint(lines.join('\n')) };
    }
    return contents;
  });
}

/** Polls for what a job or another process brings about, however busy the machine is. */
export function eventually(read) {
  return expect.poll(read, { timeout: 60_000, interval: 50 });
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Stands between a server and its PostgreSQL, and can drop the line or go silent. */
export async function relayTo(databaseUrl) {
  const database = new URL(databaseUrl);
  const sockets = new Set();
  let state = 'open';
  const relay = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(Number(database.port || 5432), database.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => state === 'open' && to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  function become(next) {
    state = next;
    if (next === 'cut') for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    become('cut');
    relay.close();
  });
  const host = `127.0.0.1:${relay.address().port}`;
  return { url: Object.assign(new URL(databaseUrl), { host }).href, become };
}
