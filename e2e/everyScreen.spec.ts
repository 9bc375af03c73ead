import { readdirSync, readFileSync } from 'node:fs';
import { clientOf } from '../server/test/support/client';
import { seriousFindings, watchConsole } from './findings';
import { DEMO, expect, ok, signIn, test } from './support';

// Read from the navigation's own files, so that a new screen is checked without being listed here.
const PATHS = new Set(
  readdirSync('mobile/navigation').flatMap((file) =>
    [...readFileSync(`mobile/navigation/${file}`, 'utf8').matchAll(/\bpath: '(.*?)'/g)].map(
      ([, path]) => path,
    ),
  ),
);
PATHS.delete('app');

/** The list whose first record fills a path's `:id`, by the path's first word. */
const LISTS = {
  accounts: '/users?role=student',
  bills: '/bills?status=unpaid',
  deposits: '/deposits',
  permits: '/permits',
  safekeeping: '/safekeeping-items',
  sessions: '/sessions',
  students: '/students',
  transfers: '/payments?status=pending',
};

/** What a screen needs beside its path. */
const QUERIES = { 'grade-sheet': '?classGroup=7A&subject=Fiqih&term=2026' };

/** Null where the role has no record to open. */
async function fill(path, client, studentId) {
  const known = path
    .replace(':studentId', studentId)
    .replace(':juz', '30')
    .replace(':span', 'week');
  if (!known.includes(':')) return known + (QUERIES[path] ?? '');
  const list = LISTS[path.split('/')[0]];
  expect(list, `the list that gives an id for ${path}`).toBeDefined();
  const record = (await client.get(list)).body.items?.[0];
  return record ? known.replace(':id', record.transferId ?? record.id) : null;
}

const LOOKS = [
  { role: 'admin', locale: 'id', colorScheme: 'light', viewport: { width: 360, height: 640 } },
  { role: 'student', locale: 'id', colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  { role: 'leader', locale: 'en', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];

for (const { role, ...look } of LOOKS) {
  test.describe(`${role}, ${look.locale}, ${look.colorScheme}`, () => {
    test.use(look);

    test('every screen loads, passes axe and leaves the console clean', async ({ page, demo }) => {
      test.setTimeout(600_000);
      const findings = [];
      watchConsole(page, findings);
      const { token } = await ok(clientOf(demo.url).post('/auth/login', DEMO[role]));
      const client = clientOf(demo.url, token);
      const [student] = (await ok(client.get('/students'))).items;
      await page.goto(demo.url);
      await expect(page.getByRole('radiogroup')).toBeVisible();
      findings.push(...(await seriousFindings(page)));
      await signIn(page, demo, DEMO[role]);

      let checked = 0;
      for (const pattern of PATHS) {
        const path = await fill(pattern, client, student.id);
        if (path === null) continue;
        await page.goto(`${demo.url}/app/${path}`);
        await expect(page.getByRole('banner').last()).toBeVisible();
        // Another role's screen opens Home, which has been checked.
        if (path && new URL(page.url()).pathname === '/app') continue;
        await page.waitForLoadState('networkidle');
        findings.push(...(await seriousFindings(page)).map((finding) => `${pattern}: ${finding}`));
        checked += 1;
      }
      expect(findings).toEqual([]);
      expect(checked).toBeGreaterThan(15);
    });
  });
}
