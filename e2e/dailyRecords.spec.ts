import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { button, chip, expect, field, ok, signIn, tab, test, text } from './support';

const markOf = (page, student, mark) =>
  page.getByRole('radiogroup', { name: student.fullName }).getByRole('radio', { name: mark });

test('acceptance check 5: a spend above the balance is refused', async ({ page, school }) => {
  const student = await school.addStudent();
  await signIn(page, school, school.admin, 'pocket-ledger');
  await expect(text(page, 'No transactions yet')).toBeVisible();
  await button(page, 'Choose a student').click();
  await page.getByRole('dialog').getByText(student.fullName).click();
  await button(page, 'Add top-up').click();
  await field(page, 'Amount').fill('20.000');
  await button(page, 'Save').click();
  await expect(text(page, '+Rp 20.000')).toBeVisible();

  await button(page, 'Add spend').click();
  await field(page, 'Amount').fill('25.000');
  await field(page, 'Note').fill('Kantin');
  await button(page, 'Save').click();
  await expect(text(page, 'Insufficient balance')).toBeVisible();
  expect((await ok(school.admin.get(`/students/${student.id}/home`))).balance).toBe(20_000);

  await field(page, 'Amount').fill('5000');
  await button(page, 'Save').click();
  await expect(text(page, 'Rp 15.000')).toBeVisible();
  await text(page, 'Kantin').click();
  await field(page, 'Reason').fill('Wrong student');
  await button(page, 'Undo entry').click();
  await expect(text(page, 'Correction')).toBeVisible();
  await expect(text(page, /^Rp 20.000$/)).toBeVisible();
});

test('a guardian opens pocket money from its card, and cannot post', async ({ page, school }) => {
  const student = await school.addStudent();
  const topUp = { studentId: student.id, direction: 'in', amount: 75_000, note: 'Kiriman' };
  await ok(school.admin.post('/pocket-transactions', topUp));
  await signIn(page, school, await school.addAccount('student', student));
  await page.getByRole('button', { name: /Pocket money.*Rp 75.000/ }).click();
  await expect(text(page, 'Kiriman')).toBeVisible();
  await expect(button(page, 'Add spend')).toHaveCount(0);
});

test('acceptance check 8: marking a student present twice leaves one record', async ({
  page,
  school,
}) => {
  const [first, second] = [await school.addStudent(), await school.addStudent()];
  await signIn(page, school, school.admin, 'sessions');
  await button(page, 'New session').click();
  await field(page, 'Class').selectOption('7A');
  await field(page, 'Subject').fill('Fiqih');
  await button(page, 'Create and take attendance').click();
  await expect(markOf(page, second, 'Present')).toBeChecked();
  await markOf(page, first, 'Present').click();
  await markOf(page, second, 'Sick').click();
  await button(page, 'Save attendance').click();
  await expect(button(page, 'Save attendance')).toHaveCount(0);

  await text(page, '7A · Fiqih').click();
  await expect(markOf(page, second, 'Sick')).toBeChecked();
  await markOf(page, first, 'Present').click();
  await button(page, 'Save attendance').click();
  await expect(button(page, 'Save attendance')).toHaveCount(0);
  const [{ id: sessionId }] = await school.admin.all('/sessions');
  expect(await school.admin.all(`/sessions/${sessionId}/attendance`)).toEqual([
    { sessionId, studentId: first.id, mark: 'present' },
    { sessionId, studentId: second.id, mark: 'sick' },
  ]);
});

test('marks survive a lost signal and a tap on Back', async ({ page, school, context }) => {
  const student = await school.addStudent();
  await ok(
    school.admin.post('/sessions', { classGroup: '7A', subject: 'Nahwu', date: '2026-03-10' }),
  );
  await signIn(page, school, school.admin, 'sessions');
  await text(page, '7A · Nahwu').click();
  await markOf(page, student, 'Absent').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Discard what you entered?')).toBeVisible();
  await button(page, 'Cancel').click();
  await context.setOffline(true);
  await expect(button(page, 'Save attendance')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Save attendance').click();
  await expect(text(page, 'Attendance saved')).toBeVisible();
  expect(await school.admin.all('/recaps/attendance')).toMatchObject([{ absent: 1, percent: 0 }]);
});

test('a class is graded at once, and a student sees the grade by term', async ({
  page,
  school,
  browser,
}) => {
  const [first, second, third] = [
    await school.addStudent(),
    await school.addStudent(),
    await school.addStudent(),
  ];
  const key = { subject: 'Tajwid', term: 'Semester 1' };
  await ok(school.admin.put('/grades', { ...key, studentId: third.id, score: 40 }));
  const scoreOf = (student) => field(page, `Score of ${student.fullName}`);
  await signIn(page, school, school.admin, 'grades');
  await field(page, 'Class').selectOption('7A');
  await chip(page, 'Tajwid').click();
  await chip(page, 'Semester 1').click();
  await button(page, 'Show the class').click();
  await expect(scoreOf(third)).toHaveValue('40');
  await scoreOf(first).fill('101');
  await scoreOf(first).press('Enter');
  await expect(scoreOf(second)).toBeFocused();
  await scoreOf(second).fill('0');
  await scoreOf(third).fill('');
  await button(page, 'Save grades').click();
  await expect(text(page, 'Enter a whole score from 0 to 100')).toBeVisible();
  await scoreOf(first).fill('88');
  await button(page, 'Save grades').click();
  await expect(text(page, 'Grades saved')).toBeVisible();
  expect((await school.admin.all('/grades')).map(({ score }) => score).sort()).toEqual([0, 88]);

  const home = await browser.newPage();
  await signIn(home, school, await school.addAccount('student', first));
  await tab(home, 'More').click();
  await button(home, 'Diniyah').click();
  await expect(text(home, 'Semester 1')).toBeVisible();
  await expect(text(home, /^88$/)).toBeVisible();
  await home.close();
});

test('acceptance check 11: a held item is marked returned', async ({ page, school }) => {
  const student = await school.addStudent();
  const item = { studentId: student.id, description: 'Ponsel hitam' };
  const { id } = await ok(school.admin.post('/safekeeping-items', item));
  await signIn(page, school, school.admin, 'safekeeping');
  await text(page, 'Ponsel hitam').click();
  await button(page, 'Mark returned').click();
  await button(page, 'Yes, returned').click();
  await expect(text(page, 'Returned by')).toBeVisible();
  expect(await ok(school.admin.get(`/safekeeping-items/${id}`))).toMatchObject({
    status: 'returned',
    returnedAt: expect.stringMatching(/Z$/),
  });
  await button(page, 'Back').click();
  await expect(text(page, 'No items held')).toBeVisible();
  await chip(page, 'Returned').click();
  await expect(text(page, 'Ponsel hitam')).toBeVisible();
});

test('a large photo is sent once as a small JPEG, though the first reply is lost', async ({
  page,
  school,
}) => {
  const student = await school.addStudent();
  const noise = { type: 'gaussian', mean: 128, sigma: 12 };
  const buffer = await sharp({ create: { width: 3000, height: 2000, channels: 3, noise } })
    .png()
    .toBuffer();
  expect(buffer.length).toBeGreaterThan(5 * 1024 * 1024);
  let uploads = 0;
  page.on('request', (request) => void (request.url().endsWith('/media') && uploads++));
  await page.route('**/safekeeping-items', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await signIn(page, school, school.admin, `new-item?studentId=${student.id}`);
  await field(page, 'Description').fill('Laptop');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose image').click();
  await (await chooser).setFiles({ name: 'laptop.png', mimeType: 'image/png', buffer });
  await expect(page.getByAltText('The chosen photo')).toBeVisible();
  const lost = page.waitForEvent('requestfailed');
  await button(page, 'Save').click();
  await lost;
  await expect(text(page, /cannot be reached/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByAltText('Photo of the item')).toBeVisible();

  const [item, ...others] = await school.admin.all('/safekeeping-items');
  const stored = await sharp(await ok(school.admin.get(item.photoUrl))).metadata();
  expect([uploads, others, stored.format, stored.width]).toEqual([1, [], 'jpeg', 1733]);
  expect(stored.size).toBeLessThan(500_000);
});

test('the recap’s image holds every row, beyond the screen and the first page', async ({
  page,
  school,
}) => {
  const students = await Promise.all(Array.from({ length: 205 }, () => school.addStudent()));
  const deposit = { type: 'tasmi', surah: 78, ayahStart: 1, ayahEnd: 5, grade: 'A' };
  await ok(school.admin.post('/deposits', { ...deposit, studentId: students.at(-1).id }));
  await signIn(page, school, await school.addAccount('leader'), 'recaps');
  await expect(page.getByRole('row')).toHaveCount(206);
  await expect(page.getByRole('row').last().getByRole('cell')).toHaveText(['0', '0', '0', '1']);
  const table = await page.getByRole('table').boundingBox();
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await button(page, 'Share as image').click();
  expect((await download).suggestedFilename()).toMatch(/^Recitation-recap-7A-\d{4}-\d\d\.png$/);
  const image = sharp(readFileSync(await (await download).path()));
  const { width, height } = await image.metadata();
  expect(height).toBeGreaterThan(table.height);
  // The last rows are drawn, not blank.
  const foot = await image
    .extract({ left: 20, top: height - 200, width: width - 40, height: 100 })
    .toBuffer();
  expect((await sharp(foot).stats()).channels[0].min).toBeLessThan(100);
});
