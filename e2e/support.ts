import { test as base, expect } from '@playwright/test';
import { ADMIN, peopleOf } from '../server/test/support/client';
import { emptyDatabase } from '../server/test/support/database';
import { spawnServer } from '../server/test/support/process';

export { ok } from '../server/test/support/client';
export { expect };

/** Each test gets the built server as its own process: `school` empty but for an admin, `demo` invented. */
export const test = base.extend({
  // Playwright reads a fixture's needs from its first parameter.
  school: async ({}, provide) => {
    const database = await emptyDatabase();
    const server = await spawnServer({
      ...database.env,
      ADMIN_EMAIL: ADMIN.email,
      ADMIN_PASSWORD: ADMIN.password,
    });
    await provide(await peopleOf(server.url));
    await server.stop('SIGKILL');
    await database.discard();
  },
  demo: async ({}, provide) => {
    const server = await spawnServer({ PORT: '0' }, 'dist/server/demo.js');
    await provide(server);
    await server.stop('SIGKILL');
  },
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export const DEMO = Object.fromEntries(
  Object.entries({ student: 'wali', admin: 'pengurus', leader: 'pimpinan' }).map(([role, name]) => [
    role,
    { email: `${name}@pondok.example`, password: 'contoh-saja' },
  ]),
);

/** Signs in through the screen, in either language, and lands on `path` under /app/. */
export async function signIn(page, { url }, { email, password }, path = '') {
  await page.goto(`${url}/app/${path}`);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel(/^(Password|Kata sandi)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Masuk)$/ }).click();
  await expect(page.getByRole('banner').first()).toBeVisible();
}

// Screens beneath the top one stay in the page, so look only at what is not hidden.
const onTop = (page) => page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
export const text = (page, words) => page.getByText(words).and(onTop(page)).first();
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(onTop(page)).last();
export const tab = (page, name) => page.getByRole('tab', { name });
export const chip = (page, name) => page.getByRole('radio', { name }).last();
