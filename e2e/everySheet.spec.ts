import { clientOf } from '../server/test/support/client';
import { seriousFindings, watchConsole } from './findings';
import { DEMO, expect, ok, signIn, test } from './support';

/** A screen, and the taps that open a sheet on it. `(list)` stands for the id of that list's first record. */
const SHEETS = [
  ['class-round', '7A', 'Change surah or add a note'],
  ['deposit-entry', /^Student:/],
  ['deposit-entry', /^Surah:/],
  ['deposits/(deposits)', 'Void'],
  ['transfers/(transfers?status=pending)', 'Reject'],
  ['transfers/(transfers?status=pending)', /^Correct/],
  ['transfers/(transfers?status=confirmed)', 'Reverse confirmation'],
  ['bills/(bills?status=unpaid)', 'Void bill'],
  ['bill-runs', 'Repeat last month'],
  ['bill-runs', /^Void/],
  ['discounts', 'Add a discount'],
  ['permits/(permits?status=pending)', /^Reject/],
  ['permits/(permits?status=late)', 'Extend'],
  ['permits/(permits?status=late)', 'Backdate return'],
  ['students/(students)', 'Link an account'],
  ['settings', 'Change password'],
];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('sheets pass axe, close on Escape and leave the console clean', async ({ page, demo }) => {
      test.setTimeout(300_000);
      const findings = [];
      watchConsole(page, findings);
      const { token } = await ok(clientOf(demo.url).post('/auth/login', DEMO.admin));
      const firstIdOf = async (list) => (await ok(clientOf(demo.url, token).get(list))).items[0].id;
      await signIn(page, demo, DEMO.admin);

      for (const [pattern, ...taps] of SHEETS) {
        const [, path, list] = /^([^(]*)(?:\((.*)\))?$/.exec(String(pattern));
        await page.goto(`${demo.url}/app/${path}${list ? await firstIdOf(`/${list}`) : ''}`);
        for (const name of taps) {
          const named = { name, exact: true };
          await page.getByRole('button', named).or(page.getByRole('radio', named)).last().click();
        }
        await expect(page.getByRole('dialog')).toBeVisible();
        await page.waitForLoadState('networkidle');
        findings.push(...(await seriousFindings(page)).map((found) => `${taps}: ${found}`));
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
      }
      expect(findings).toEqual([]);
    });
  });
}
