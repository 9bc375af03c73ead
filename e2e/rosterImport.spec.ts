import { ADMIN } from '../server/test/support/client';
import { button, expect, signIn, test, text } from './support';

const HEADINGS = 'No. Induk;Nama;L/P;Kelas';
const rowsOf = (count, group) =>
  Array.from({ length: count }, (_, n) => `00${n + 10};Santri Uji ${n};L;${group}`);

async function choose(page, lines) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooser).setFiles({ name: 'santri.csv', mimeType: 'text/csv', buffer });
}

async function downloadBy(page, label) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return (await download).suggestedFilename();
}

test('a roster is corrected, previewed, saved, and moved up a class', async ({ page, school }) => {
  await signIn(page, school, ADMIN, 'more');
  await button(page, 'Import students').click();
  expect(await downloadBy(page, 'Download a template')).toMatch(/\.xlsx$/);

  await choose(page, ['%PDF-1.7']);
  await expect(text(page, 'This is not a readable .xlsx or .csv file')).toBeVisible();
  await choose(page, ['Daftar', HEADINGS, ...rowsOf(2, '7A'), '0099;Uji;X;7A']);
  await expect(text(page, 'Row 5 · Gender')).toBeVisible();
  await expect(button(page, 'Save these changes')).toBeHidden();

  await choose(page, [HEADINGS, ...rowsOf(3, '7A')]);
  await expect(text(page, '0010 · Male · 7A')).toBeVisible();
  expect(await school.admin.all('/students')).toEqual([]);
  await button(page, 'Save these changes').click();
  await expect(text(page, 'The roster is saved.')).toBeVisible();

  await choose(page, [HEADINGS, ...rowsOf(2, '8A')]);
  await expect(text(page, '7A → 8A')).toBeVisible();
  await expect(text(page, '1 active student is not in this file')).toBeVisible();
  await button(page, 'Save these changes').click();
  await expect(text(page, 'The roster is saved.')).toBeVisible();
  const students = await school.admin.all('/students');
  expect(students.map(({ classGroup }) => classGroup)).toEqual(['8A', '8A', '7A']);
});

test('slips come before their accounts, and stay good when a reply is lost', async ({
  page,
  school,
}) => {
  await school.admin.upload('/students/import', [HEADINGS, ...rowsOf(45, '7A')].join('\n'));
  await signIn(page, school, ADMIN, 'account-slips');
  const printing = page.waitForRequest('**/slips/print');
  expect(await downloadBy(page, 'Make accounts and slips')).toMatch(/\.pdf$/);
  const { slips } = (await printing).postDataJSON();
  expect(await school.admin.all('/users?role=student')).toEqual([]);

  await button(page, 'Back').click();
  await expect(text(page, '45 of the slips will not work.')).toBeVisible();
  await button(page, 'Cancel').click();

  let calls = 0;
  await page.route('**/student-accounts', async (route) => {
    const response = await route.fetch();
    await (++calls === 2 ? route.abort() : route.fulfill({ response }));
  });
  await button(page, 'I have the slips: activate').click();
  await expect(text(page, 'cannot be reached')).toBeVisible();
  await expect(text(page, '20 of 45 accounts are active')).toBeVisible();
  await button(page, 'Continue activating').click();
  await expect(text(page, '45 of 45 accounts are active')).toBeVisible();
  for (const slip of [slips[0], slips[25], slips[44]]) {
    expect((await school.signIn(slip)).user.studentIds).toEqual([slip.studentId]);
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(slips[0].password);
  await button(page, 'Done').click();
  await expect(text(page, 'No student here needs an account')).toBeVisible();
});
