import { HOUR_MS } from '@pondok/core';
import { button, chip, expect, field, ok, signIn, test, text } from './support';

const JUZ_30 = { surah: 78, ayahStart: 1, endSurah: 114, ayahEnd: 6 };

function record(school, student, fields) {
  return ok(
    school.admin.post('/deposits', { studentId: student.id, type: 'ghaib', grade: 'A', ...fields }),
  );
}

async function pickSurah(page, typed, name) {
  await page.getByRole('button', { name: /^Surah:/ }).click();
  await field(page, 'Surah name or number').fill(typed);
  await page.getByRole('button', { name }).click();
}

test('acceptance check 1: juz completion', async ({ page, school, browser }) => {
  const student = await school.addStudent();
  await record(school, student, { ...JUZ_30, ayahEnd: 5 });
  const family = await browser.newPage();
  await signIn(family, school, await school.addAccount('student', student));
  await expect(text(family, '563/564')).toBeVisible();

  await signIn(page, school, school.admin, `students/${student.id}/memorisation`);
  await button(page, 'Record deposit').click();
  await expect(text(page, 'An-Nas 6')).toBeVisible();
  await field(page, 'Grade').selectOption('B');
  await button(page, 'Save').click();
  await expect(button(page, 'Juz 30: Completed, 564 of 564 ayahs')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Share as image').click();
  expect((await download).suggestedFilename()).toBe('juz-30.png');

  await button(family, `${student.fullName} has completed juz 30`).click({ timeout: 60_000 });
  await expect(text(family, 'Alhamdulillah!')).toBeVisible();
  await family.close();
});

test('acceptance check 2: invalid ayah', async ({ page, school }) => {
  const student = await school.addStudent();
  await signIn(page, school, school.admin, 'deposit-entry');
  await button(page, 'Student: Choose').click();
  await page.getByRole('button', { name: student.fullName }).click();
  await pickSurah(page, 'fatihah', /^1\. Al-Fatihah/);
  await field(page, 'Start ayah').fill('3');
  await field(page, 'End ayah').fill('9');
  await field(page, 'Grade').selectOption('B');
  await button(page, 'Save').click();
  await expect(text(page, 'Ayah out of range')).toBeVisible();
  await expect(field(page, 'End ayah')).toHaveValue('9');
  expect(await school.admin.all('/deposits')).toEqual([]);
});

test('the class round takes 4 taps from Home, then 2 a student, with no typing', async ({
  page,
  school,
}) => {
  const students = [
    await school.addStudent(),
    await school.addStudent(),
    await school.addStudent(),
  ];
  await school.addStudent({ classGroup: '7B' });
  await record(school, students[1], {
    surah: 114,
    ayahStart: 1,
    ayahEnd: 6,
    recordedAt: '2026-01-01T00:00:00Z',
  });
  await signIn(page, school, school.admin);
  await page.evaluate(() => {
    window.input = { click: 0, keydown: 0 };
    for (const type of ['click', 'keydown'])
      addEventListener(type, () => window.input[type]++, true);
  });
  await button(page, 'Start class round').click();
  await chip(page, '7A').click();
  for (const [index, student] of students.entries()) {
    await chip(page, /^B /).click();
    await button(page, 'Save and next').click();
    await expect(text(page, `Saved: ${student.fullName}`)).toBeVisible();
    expect(await page.evaluate(() => window.input)).toEqual({ click: 4 + 2 * index, keydown: 0 });
  }
  await expect(text(page, '7A · 3 of 3 today')).toBeVisible();
  await expect
    .poll(async () =>
      (await school.admin.all('/deposits?from=2026-02-01')).map(({ surah }) => surah),
    )
    .toEqual([78, 113, 78]);

  await button(page, 'Undo').click();
  await expect(text(page, '7A · 2 of 3 today')).toBeVisible();
  await expect(text(page, "An-Naba' 1–30")).toBeVisible();
  await expect
    .poll(async () => (await school.admin.all('/deposits'))[0].voidReason)
    .toBe('Undone right after saving');
  await page.reload();
  await expect(text(page, '7A · 2 of 3 today')).toBeVisible();
});

test('in the round any student can be next, steppers cross surahs, and a whole juz is one entry', async ({
  page,
  school,
}) => {
  const [first, second] = [await school.addStudent(), await school.addStudent()];
  await signIn(page, school, school.admin, 'class-round');
  await page.getByRole('button', { name: second.fullName }).click();
  await field(page, 'End ayah').fill('40');
  await button(page, 'End ayah: one more').click();
  await expect(text(page, "An-Naba' 1 – An-Nazi'at 1")).toBeVisible();
  await button(page, 'Skip').click();
  await expect(page.getByRole('heading', { name: first.fullName })).toBeVisible();
  await button(page, 'Change surah or add a note').click();
  await button(page, 'Whole juz').click();
  await field(page, 'Note').fill('Lancar');
  await button(page, 'Done').click();
  await chip(page, /^A /).click();
  await button(page, 'Save and next').click();
  await expect(button(page, 'Alhamdulillah!')).toBeVisible();
  await expect
    .poll(() => school.admin.all('/deposits'))
    .toMatchObject([{ ...JUZ_30, studentId: first.id, note: 'Lancar' }]);
});

test('a mistake is corrected and stays in the history, and juz are brought in', async ({
  page,
  school,
}) => {
  const student = await school.addStudent();
  await record(school, student, { surah: 78, ayahStart: 1, ayahEnd: 40 });
  await signIn(page, school, school.admin, `students/${student.id}/memorisation`);
  await page.getByRole('button', { name: /^An-Naba' 1–40/ }).click();
  await button(page, 'Correct').click();
  await field(page, 'Reason').fill('Stopped earlier');
  await field(page, 'End ayah').fill('16');
  await button(page, 'Save').click();
  await expect(text(page, 'Juz 30 · 16/564')).toBeVisible();
  await expect(text(page, /Voided by Admin, .* WIB: Stopped earlier/)).toBeVisible();
  await page.getByRole('button', { name: /^Juz 30:/ }).click();
  await expect(text(page, 'Remaining: 17–40')).toBeVisible();
  await button(page, 'Deposits in this juz').click();
  await page
    .getByRole('button', { name: /^An-Naba' 1–16/ })
    .last()
    .click();
  await button(page, 'Void').click();
  await page.mouse.click(180, 10);
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Void').click();
  await field(page, 'Reason').fill('Wrong student');
  // Once something is typed, a tap beside the sheet no longer closes it.
  await page.mouse.click(180, 10);
  await button(page, 'Void deposit').click();
  await expect(text(page, /Voided by .*Wrong student/)).toBeVisible();

  await page.goto(`${school.url}/app/students/${student.id}/brought-in`);
  for (const name of ['Juz 29', 'Juz 30']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Juz 29: Completed, 431 of 431 ayahs')).toBeVisible();
  await expect(text(page, 'Brought in · not revised yet')).toBeVisible();
});

test('the class round marks who is away, and passes over them', async ({ page, school }) => {
  const away = await school.addStudent();
  const present = await school.addStudent();
  const [startAt, expectedReturnAt] = [-1, 24].map((hours) =>
    new Date(Date.now() + hours * HOUR_MS).toISOString(),
  );
  const permit = { type: 'home', reason: 'Acara keluarga', startAt, expectedReturnAt };
  await ok(school.admin.post('/permits', { ...permit, studentId: away.id, approve: true }));
  await signIn(page, school, school.admin, 'class-round');
  await expect(button(page, `${away.fullName} Away`)).toBeVisible();
  await expect(page.getByRole('heading', { name: present.fullName })).toBeVisible();
  await button(page, `${away.fullName} Away`).click();
  await expect(page.getByRole('heading', { name: away.fullName })).toBeVisible();
});
