import { billedFamily, PROOF } from './billSupport';
import { button, expect, field, ok, signIn, test, text } from './support';

const BILL = { category: 'other', title: 'Kitab', amount: 125_000, dueDate: '2099-01-10' };

test('a changed bank account reaches an open bill, and numbers are copied as bare digits', async ({
  page,
  context,
  browser,
  school,
}) => {
  const student = await school.addStudent();
  await ok(school.admin.post('/bill-runs', BILL));
  const bankAccounts = [{ bank: 'BSI', number: '111', holder: 'Yayasan' }];
  await ok(school.admin.patch('/school', { bankAccounts }));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, school, await school.addAccount('student', student), 'bills');
  await text(page, 'Kitab').click();
  await expect(text(page, /^111$/)).toBeVisible();

  const office = await browser.newPage();
  await signIn(office, school, school.admin, 'bill-runs');
  await button(office, 'Bank accounts').click();
  await field(office, 'Account number').fill('700-123 456');
  await button(office, 'Save').click();
  await expect(text(office, 'Saved')).toBeVisible();
  await button(office, 'Bank accounts').click();
  await expect(field(office, 'Account number')).toHaveValue('700-123 456');
  await office.close();

  await expect(text(page, '700-123 456')).toBeVisible({ timeout: 30_000 });
  for (const [label, copied] of [
    ['BSI · Yayasan', '700123456'],
    ['Remainder', '125000'],
  ]) {
    await button(page, `Copy: ${label}`).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(copied);
  }
});

test('a new bill that was only previewed is not discarded without a question', async ({
  page,
  school,
}) => {
  await school.addStudent();
  await signIn(page, school, school.admin, 'bill-runs');
  await button(page, 'New bill').click();
  await field(page, 'Title').fill(BILL.title);
  await field(page, 'Amount').fill('125.000');
  await field(page, 'Due date').fill(BILL.dueDate);
  await button(page, 'Preview').click();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Discard what you entered?')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Preview').click();
  await button(page, 'Issue 1 bill').click();
  await expect(button(page, 'New bill')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a form scrolls to its first error', async ({ page, school }) => {
  const { parent } = await billedFamily(school, 6);
  await signIn(page, school, parent, 'bills');
  await button(page, 'Upload proof').click();
  await text(page, 'Ask the school office').scrollIntoViewIfNeeded();
  await expect(button(page, 'Choose image')).not.toBeInViewport();
  await button(page, 'Send proof · Rp 500.000').click();
  await expect(text(page, 'This is required')).toBeInViewport();
});

test('a bill asks only for what no waiting proof covers', async ({ page, school }) => {
  const { parent, bills, sendProof } = await billedFamily(school);
  await sendProof({ ...bills[0], amount: 200_000 });
  await signIn(page, school, parent, `bills/${bills[0].id}`);
  await expect(button(page, 'Copy: Not yet sent')).toBeVisible();
  await expect(text(page, 'Rp 300.000')).toBeVisible();
  await sendProof({ ...bills[0], amount: 300_000 });
  await page.reload();
  await expect(page.getByText('Transfer · ')).toHaveCount(2, { timeout: 30_000 });
  await expect(page.getByText('Where to transfer')).toHaveCount(0);
});

test('each proof of a review starts at its sum, and an old payment leads to no other', async ({
  page,
  school,
}) => {
  const { parent, bills, sendProof } = await billedFamily(school, 6);
  const { proofUrl } = await sendProof(bills[0]);
  const send = (amount) =>
    ok(
      parent.post('/transfers', {
        proofUrl,
        transferDate: PROOF.date,
        parts: bills.map(({ id }) => ({ billId: id, amount })),
      }),
    );
  const old = await send(500);
  await ok(school.admin.post(`/payments/${old.id}/confirm`, {}));
  const first = await send(1000);
  await send(2000);
  await signIn(page, school, school.admin, `transfers/${first.id}`);
  await text(page, 'Santri 006 · 7A').scrollIntoViewIfNeeded();
  await button(page, 'Confirm').click();
  await expect(text(page, /^Confirmed: Santri/)).toBeVisible();
  await expect(text(page, /^Rp 12.000$/)).toBeInViewport();

  await page.goto(`${school.url}/app/transfers/${old.id}`, { waitUntil: 'networkidle' });
  await expect(page.getByText('Confirmed by')).toHaveCount(1);
  await expect(button(page, 'Reverse confirmation')).toBeVisible();
  await expect(button(page, 'Next proof')).toHaveCount(0);
});

test('one student’s extra bill is not taken for tuition, and its run can be voided', async ({
  page,
  school,
}) => {
  const { bills } = await billedFamily(school);
  await signIn(page, school, school.admin, `students/${bills[0].studentId}/bills`);
  await button(page, 'New bill').click();
  await field(page, 'Title').fill(BILL.title);
  await field(page, 'Amount').fill('125.000');
  await field(page, 'Due date').fill(bills[0].dueDate);
  await button(page, 'Preview').click();
  await button(page, 'Issue 1 bill').click();
  await expect(text(page, 'Rp 625.000')).toBeVisible();

  await page.goto(`${school.url}/app/bill-runs`);
  await expect(text(page, 'Add a bank account')).toBeVisible();
  await button(page, 'Void these bills: Kitab').click();
  await field(page, 'Reason').fill('Wrong student');
  await button(page, 'Void these bills').click();
  await expect(text(page, '1 voided, 0 kept')).toBeVisible();
});

test('a discount ends only after a question', async ({ page, school }) => {
  const { id: studentId, fullName } = await school.addStudent();
  await ok(school.admin.put('/discounts', { studentId, kind: 'percent', value: 50 }));
  await signIn(page, school, school.admin, 'discounts');
  await text(page, fullName).click();
  await button(page, 'End this discount').click();
  await expect(text(page, 'Bills already issued stay as they are')).toBeVisible();
  expect(await school.admin.all('/discounts')).toHaveLength(1);
  await button(page, 'End this discount').click();
  await expect(text(page, 'No discounts')).toBeVisible();
});

test('a search of the finance recap shows its result under the box', async ({ page, school }) => {
  await billedFamily(school, 2);
  await signIn(page, school, await school.addAccount('leader'), 'finance');
  await field(page, 'Name or NIS').fill('002');
  await expect(text(page, 'Santri 001')).toBeHidden();
  await expect(text(page, 'Santri 002')).toBeInViewport();
});
