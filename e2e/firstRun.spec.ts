import { emptyDatabase } from '../server/test/support/database';
import { spawnServer } from '../server/test/support/process';
import { button, chip, DEMO, expect, field, signIn, tab, test, text } from './support';

test('a new school records its first deposit, and has it after a restart', async ({ page }) => {
  const database = await emptyDatabase();
  let server = await spawnServer(database.env);
  try {
    await page.goto(/http\S+setup\S+/.exec(server.output())[0]);
    await button(page, 'Set up and sign in').click();
    await expect(field(page, 'School name')).toBeInViewport();
    await field(page, 'School name').fill('Pondok Uji');
    await field(page, 'Latitude').fill('-6,92');
    await field(page, 'Longitude').fill('107.6');
    await field(page, 'Full name').fill('Admin Uji');
    await field(page, 'Email').fill('admin@uji.example');
    await field(page, 'Password').fill('admin-password');
    await button(page, 'Set up and sign in').click();

    await button(page, 'Students').click();
    await button(page, 'Add student').click();
    await field(page, 'Full name').fill('Santri Uji');
    await field(page, 'NIS').fill('001');
    await chip(page, /^Male/).click();
    await field(page, 'Class').fill('7A');
    await button(page, 'Save').click();
    await button(page, 'New account').click();
    await field(page, 'Account holder’s name').fill('Wali Uji');
    await field(page, 'Email').fill('wali@uji.example');
    await field(page, 'Password').fill('wali-password');
    await button(page, 'Save').click();
    await expect(text(page, 'wali@uji.example')).toBeVisible();

    await button(page, 'Memorisation').click();
    await expect(text(page, 'No deposits yet')).toBeVisible();
    await button(page, 'Record deposit').click();
    await expect(text(page, "An-Naba' 1–30")).toBeVisible();
    await field(page, 'End ayah').fill('40');
    await field(page, 'Grade').selectOption('A');
    await button(page, 'Save').click();
    await expect(text(page, 'A · Excellent')).toBeVisible();

    await page.goto(`${server.url}/app/more`);
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('Santri Uji');

    await server.stop();
    server = await spawnServer(database.env);
    await signIn(page, server, { email: 'wali@uji.example', password: 'wali-password' });
    await expect(text(page, 'Juz 30 · 40/564 ayahs')).toBeVisible();
  } finally {
    await server.stop();
    await database.discard();
  }
});

test('wrong credentials are refused in the spec’s words, in both languages', async ({
  page,
  school,
}) => {
  await page.goto(school.url);
  await field(page, 'Email').fill(school.admin.email);
  await field(page, 'Password').fill('not-the-password');
  await button(page, 'Sign in').click();
  await expect(text(page, 'Email or password incorrect')).toBeVisible();
  await button(page, 'Bahasa Indonesia').click();
  await button(page, 'Masuk').click();
  await expect(text(page, 'Email atau kata sandi salah')).toBeVisible();
});

test('links, reload and back work, and another role’s link opens Home', async ({
  page,
  school,
}) => {
  const student = await school.addStudent();
  await signIn(page, school, school.admin, `students/${student.id}`);
  await button(page, 'Memorisation').click();
  await page.getByRole('button', { name: /^Juz 30:/ }).click();
  await page.reload();
  await expect(text(page, "An-Nazi'at 1–46")).toBeVisible();
  await page.goBack();
  await expect(text(page, 'Juz 1–30')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await signIn(page, school, await school.addAccount('student', student), 'class-round');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a guardian switches child, and still sees both after a restart with no signal', async ({
  page,
  school,
}) => {
  const children = [await school.addStudent(), await school.addStudent({ currentJuz: 1 })];
  await signIn(page, school, await school.addAccount('student', ...children));
  await expect(text(page, 'Juz 30 · 0/564')).toBeVisible();
  await chip(page, children[1].fullName).click();
  await expect(text(page, 'Juz 1 · 0/148')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(`${children[1].id}/home`);

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(text(page, 'Juz 1 · 0/148')).toBeVisible();
  await chip(page, children[0].fullName).click();
  await expect(text(page, 'Juz 30 · 0/564')).toBeVisible();
});

test('a form asks before its input is lost, and is disabled offline', async ({
  page,
  school,
  context,
}) => {
  await signIn(page, school, school.admin, 'student-editor');
  await field(page, 'Full name').fill('Half typed');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Save')).toBeEnabled();
  await expect(field(page, 'Full name')).toHaveValue('Half typed');
});

test('the demo offers an account for each role, and a switch for the signal', async ({
  page,
  demo,
}) => {
  await page.goto(demo.url);
  await button(page, 'Leader').click();
  await tab(page, 'More').click();
  await expect(text(page, DEMO.leader.email)).toBeVisible();
  await chip(page, 'No signal').click();
  await expect(text(page, /^Offline/)).toBeVisible();
  await page.reload();
  await chip(page, 'Normal').click();
  await expect(text(page, /^Offline/)).toBeHidden();
});
