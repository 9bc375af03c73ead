import { inventedProof } from '../server/src/seeds/inventedProof';
import { billedFamily, PROOF } from './billSupport';
import { button, chip, expect, field, ok, signIn, tab, test, text } from './support';

async function chooseProof(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose image').click();
  await (
    await chooser
  ).setFiles({ name: 'proof.jpg', mimeType: 'image/jpeg', buffer: await inventedProof(PROOF) });
  await expect(page.getByAltText('The chosen photo')).toBeVisible();
}

async function openOffice(browser, school) {
  const office = await (await browser.newContext()).newPage();
  await signIn(office, school, school.admin, 'payments');
  return office;
}

test('acceptance check 3: a proof makes the bill pending, and confirming it pays the bill', async ({
  page,
  browser,
  school,
}) => {
  const { parent } = await billedFamily(school);
  await signIn(page, school, parent);
  await expect(text(page, 'Rp 500.000')).toBeVisible();
  await text(page, '1 unpaid bill').click();
  await text(page, 'SPP Contoh').click();
  await button(page, 'Upload proof').click();
  await expect(field(page, 'Amount')).toHaveValue('500.000');
  await chooseProof(page);
  await button(page, 'Send proof · Rp 500.000').click();
  await expect(text(page, /^Pending$/)).toBeVisible();

  const office = await openOffice(browser, school);
  await button(office, 'Review (1)').click();
  await button(office, 'Confirm').click();
  await expect(text(office, 'No proofs are waiting')).toBeVisible();

  await page.reload();
  await expect(text(page, /^Paid$/)).toBeVisible();
  const saved = page.waitForEvent('download');
  await button(page, 'Receipt KW-000001').click();
  expect((await saved).suggestedFilename()).toBe('KW-000001.pdf');
  await page.goto(`${school.url}/app/`);
  await expect(page.getByRole('button', { name: /Bills.*Rp 0.*Nothing is due/ })).toBeVisible();
});

test('acceptance check 4: a rejected proof returns the bill to unpaid, with the reason', async ({
  page,
  browser,
  school,
}) => {
  const { parent, bills, sendProof } = await billedFamily(school);
  await sendProof(bills[0]);
  const office = await openOffice(browser, school);
  await text(office, 'Santri 001').click();
  await button(office, 'Reject').click();
  await field(office, 'Reason').fill('Sent to the old account');
  await button(office, 'Reject').click();
  await expect(text(office, 'No proofs are waiting')).toBeVisible();

  await signIn(page, school, parent, 'bills');
  await text(page, /^Unpaid$/).click();
  await expect(text(page, 'Reason: Sent to the old account')).toBeVisible();
  await expect(button(page, 'Send proof again')).toBeVisible();
});

test('acceptance check 9: a leader sees the finance recap, and no edit buttons on bills', async ({
  page,
  school,
}) => {
  const { bills, sendProof } = await billedFamily(school);
  await sendProof(bills[0]);
  const writing = page.getByRole('button', {
    name: /^(Edit|Void|Record|Upload|New bill|Confirm|Reject|Correct|Reverse)/,
  });
  await signIn(page, school, await school.addAccount('leader'));
  await tab(page, 'Finance').click();
  await chip(page, 'All months').click();
  await expect(text(page, 'Billed Rp 500.000')).toBeVisible();
  const saved = page.waitForEvent('download');
  await button(page, 'This recap').click();
  expect((await saved).suggestedFilename()).toBe('finance.xlsx');
  for (const [tapped, shown] of [
    ['Santri 001 · 7A', 'SPP Contoh'],
    ['SPP Contoh', 'Due date'],
    ['Transfer · ', 'claims Rp 500.000'],
  ]) {
    await text(page, tapped).click();
    await expect(text(page, shown)).toBeVisible();
    await expect(writing).toHaveCount(0);
  }
});

test('a review takes at most two taps a proof, and a double tap decides only one', async ({
  page,
  school,
}) => {
  const { bills, sendProof } = await billedFamily(school, 4);
  for (const bill of bills) await sendProof(bill);
  await signIn(page, school, school.admin, 'payments');
  await button(page, 'Review (4)').click();
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  const decisions = [['Confirm'], ['Reject', 'The money has not arrived'], ['Confirm']];
  for (const [index, labels] of decisions.entries()) {
    await expect(text(page, `${index + 1} of 4`)).toBeVisible();
    await expect(text(page, `${bills[index].studentName} · 7A`)).toBeVisible();
    for (const label of labels)
      await button(page, label).click({ clickCount: index === 2 ? 2 : 1, delay: 60 });
    await expect(text(page, `${index + 2} of 4`)).toBeVisible();
    expect(await page.evaluate(() => [window.taps, (window.taps = 0)][0])).toBeLessThanOrEqual(2);
  }
  const statuses = (await school.admin.all('/payments')).reverse().map(({ status }) => status);
  expect(statuses).toEqual(['confirmed', 'rejected', 'confirmed', 'pending']);
});

test('one proof pays for two children, and a retry after a lost reply makes no second payment', async ({
  page,
  school,
}) => {
  const { parent } = await billedFamily(school, 2);
  await signIn(page, school, parent, 'bills');
  await button(page, 'Upload proof').click();
  await page.getByRole('switch', { name: 'SPP Contoh · Santri 002' }).click();
  await field(page, 'Amount').fill('250.000');
  const send = button(page, 'Send proof · Rp 750.000');
  await send.click();
  await expect(text(page, 'This is required')).toBeVisible();
  await chooseProof(page);
  await page.route('**/transfers', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await send.click();
  await expect.poll(() => school.admin.all('/payments')).toHaveLength(2);
  await expect(field(page, 'Amount')).toHaveValue('250.000');
  await send.click({ timeout: 30_000 });
  await expect(text(page, /^Pending$/)).toBeVisible();
  expect(await school.admin.all('/transfers')).toMatchObject([
    { parts: [{ amount: 500_000 }, { amount: 250_000 }] },
  ]);
});

test('the treasurer gives a discount, issues a month, repeats it and takes cash', async ({
  page,
  school,
}) => {
  await school.addStudent();
  await school.addStudent();
  await signIn(page, school, school.admin, 'bill-runs');
  await button(page, 'Discounts').click();
  await button(page, 'Add a discount').click();
  await button(page, 'Student: Choose').click();
  await text(page, 'Santri 002').click();
  await field(page, 'Discount').fill('50');
  await button(page, 'Save').click();
  await expect(text(page, '50%')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Bank accounts').click();
  await button(page, 'Add an account').click();
  for (const label of ['Bank', 'Account number', 'Account holder'])
    await field(page, label).fill('123');
  await button(page, 'Save').click();

  await button(page, 'New bill').click();
  await field(page, 'Title').fill('SPP Januari 2026');
  await field(page, 'Amount').fill('400.000');
  await field(page, 'Due date').fill('2026-01-10');
  await button(page, 'Preview').click();
  await expect(text(page, 'Rp 600.000')).toBeVisible();
  await button(page, 'Issue 2 bills').click();
  await button(page, 'Repeat last month').click();
  await expect(text(page, 'Bills for February 2026')).toBeVisible();
  await button(page, 'Issue 2 bills').click();
  await expect(text(page, 'Tuition for March 2026')).toBeVisible();

  await page.goto(`${school.url}/app/payments`);
  await button(page, 'Record cash').click();
  await text(page, 'Santri 002').click();
  await button(page, 'Record cash · Rp 400.000').click();
  await expect(text(page, 'Cash recorded')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Receipt KW/ })).toHaveCount(2);
  expect(await school.admin.all('/bills?status=paid')).toHaveLength(2);
  expect((await ok(school.admin.get('/school'))).bankAccounts).toHaveLength(1);
});

test('the treasurer zooms in, corrects an amount, reverses it, then edits and voids the bill', async ({
  page,
  school,
}) => {
  const { bills, sendProof } = await billedFamily(school);
  await sendProof(bills[0]);
  await signIn(page, school, school.admin, `bills/${bills[0].id}`);
  await text(page, 'Transfer · ').click();
  await expect(text(page, '1 of 1')).toBeVisible();
  const proof = page.getByAltText('Transfer proof').last();
  await expect.poll(async () => (await proof.boundingBox())?.width).toBeGreaterThan(200);
  const { width } = await proof.boundingBox();
  await button(page, 'Zoom in').click();
  const zoomed = await proof.boundingBox();
  expect(zoomed.width).toBeCloseTo(width * 2);
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(200, 280, { steps: 8 });
  await page.mouse.up();
  expect((await proof.boundingBox()).y).toBeGreaterThan(zoomed.y + 50);

  await button(page, 'Correct the amount').click();
  await field(page, 'Santri 001 · SPP Contoh').fill('450000');
  await button(page, 'Confirm').click();
  await text(page, 'Corrected from Rp 500.000').waitFor();
  await text(page, 'Transfer · 5 Jan').click();
  await button(page, 'Reverse confirmation').click();
  await field(page, 'Reason').fill('Wrong student');
  await button(page, 'Reverse confirmation').click();
  await expect(text(page, 'Reversed by')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('300000');
  await button(page, 'Save').click();
  await expect(text(page, 'Edited by')).toBeVisible();
  await button(page, 'Void bill').click();
  await field(page, 'Reason').fill('Left the school');
  await button(page, 'Void bill').click();
  await expect(text(page, /Voided by.*Left the school/)).toBeVisible();
});
