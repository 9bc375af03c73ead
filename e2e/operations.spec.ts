import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ADMIN } from '../server/test/support/client';
import { emptyDatabase } from '../server/test/support/database';
import { spawnServer } from '../server/test/support/process';
import { expect, signIn, test as base, text } from './support';

const test = base.extend({
  /** A scratch folder, and a way to start a school from any entry with any settings. */
  site: async ({}, provide) => {
    const { env, discard } = await emptyDatabase();
    const settings = { ...env, ADMIN_EMAIL: ADMIN.email, ADMIN_PASSWORD: ADMIN.password };
    let server;
    await provide({
      folder: env.DATA_DIR,
      start: async (more, entry?) => (server = await spawnServer({ ...settings, ...more }, entry)),
    });
    await server?.stop('SIGKILL');
    await discard();
  },
});

test('the admin’s home warns when the backup failed', async ({ page, site }) => {
  const BACKUP_DIR = path.join(site.folder, 'not-a-folder');
  writeFileSync(BACKUP_DIR, '');
  await signIn(page, await site.start({ BACKUP_DIR }), ADMIN);
  await expect(text(page, 'The last backup failed. Tell whoever')).toBeVisible();
});

// Installing would compile SQLite again, so the libraries that the package declares are linked in.
test('the packed tarball serves the whole app, and holds no demo', async ({ page, site }) => {
  const run = (command, cwd?) => execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe' }).trim();
  run(
    `tar -xzf ${run(`npm pack --silent --ignore-scripts --pack-destination "${site.folder}"`)}`,
    site.folder,
  );
  const root = path.join(site.folder, 'package');
  const { bin, dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = path.join(root, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), link, 'junction');
  }

  const listing = (folder) => readdirSync(folder, { recursive: true }).sort();
  expect(listing(path.join(root, 'dist/web'))).toEqual(listing('dist/web'));
  for (const file of listing(path.join(root, 'dist/server'))) {
    expect(readFileSync(path.join(root, 'dist/server', file), 'utf8')).not.toContain('contoh-saja');
  }

  const server = await site.start({}, path.join(root, bin.pondok));
  await signIn(page, server, ADMIN);
  expect((await fetch(`${server.url}/openapi.json`)).status).toBe(200);
  expect((await fetch(`${server.url}/demo`)).status).toBe(404);
});
