import { expect, signIn, test, text } from './support';

const NEW_SCRIPT = `/app/_expo/static/js/web/next-${'0'.repeat(32)}.js`;

const storedPage = (page) =>
  page.evaluate(async () => (await (await caches.match('/app/'))?.text()) ?? '');

/** Signs in, waits for the app to be stored, and then has the server offer one more script. */
async function upgradeAfterSignIn(page, school, serveScript) {
  await signIn(page, school, school.admin);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const body = (await storedPage(page)).replace('</body>', `<script src="${NEW_SCRIPT}"></script>`);
  await page.context().route(`**${NEW_SCRIPT}`, serveScript);
  await page
    .context()
    .route('**/app/', (route) => route.fulfill({ contentType: 'text/html', body }));
}

async function reopenOffline(page) {
  await page.context().unrouteAll();
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, /^Offline/)).toBeVisible();
}

test('a new release is stored behind one start, and opens at the next with no signal', async ({
  page,
  school,
}) => {
  await upgradeAfterSignIn(page, school, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'window.isNew = true' }),
  );
  await page.reload();
  expect(await page.evaluate('window.isNew')).toBeUndefined();
  await expect.poll(() => storedPage(page)).toContain(NEW_SCRIPT);
  await reopenOffline(page);
  expect(await page.evaluate('window.isNew')).toBe(true);
});

test('a release that arrives only in part leaves the stored one whole', async ({
  page,
  school,
}) => {
  await upgradeAfterSignIn(page, school, (route) => route.abort());
  const failed = page
    .context()
    .waitForEvent('requestfailed', (request) => request.url().endsWith(NEW_SCRIPT));
  await page.reload();
  await failed;
  await reopenOffline(page);
  expect(await storedPage(page)).not.toContain(NEW_SCRIPT);
});
