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
