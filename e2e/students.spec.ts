import { button, chip, expect, field, signIn, test, text } from './support';

// A service worker's requests would pass `page.route` by.
test.use({ serviceWorkers: 'block' });

test('a class typed in other letter case joins the class that exists', async ({ page, school }) => {
  await school.addStudent();
  await signIn(page, school, school.admin, 'student-editor');
  await expect(text(page, /^7A$/)).toBeVisible();
  await field(page, 'Full name').fill('Santri Baru');
  await field(page, 'NIS').fill('9001');
  await chip(page, 'Female').click();
  await field(page, 'Class').fill('7a');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit student')).toBeVisible();
  const students = await school.admin.all('/students');
  expect(students.map(({ classGroup }) => classGroup)).toEqual(['7A', '7A']);
});

test('only accounts that are not linked yet are offered for linking', async ({ page, school }) => {
  const student = await school.addStudent();
  const linked = await school.addAccount('student', student);
  const other = await school.addAccount('student', await school.addStudent());
  await signIn(page, school, school.admin, `students/${student.id}`);
  await button(page, 'Link an account').click();
  await expect(page.getByRole('dialog')).toContainText(other.email);
  await expect(page.getByRole('dialog')).not.toContainText(linked.email);
});

test('recaps say that there are no classes only once that is known', async ({ page, school }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/classes', (route) => held.then(() => route.continue()));
  await signIn(page, school, school.admin, 'recaps');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await expect(text(page, 'No students yet')).toBeHidden();
  release();
  await expect(text(page, 'No students yet')).toBeVisible();
});

test('a grade sheet scrolls to a score that it refuses', async ({ page, school }) => {
  for (let count = 0; count < 12; count += 1) await school.addStudent();
  await signIn(page, school, school.admin, 'grade-sheet?classGroup=7A&subject=Fiqih&term=Genap');
  const scores = page.getByLabel(/^Score of/);
  await scores.last().fill('105');
  await scores.first().fill('80');
  await expect(scores.last()).not.toBeInViewport();
  await button(page, 'Save grades').click();
  await expect(text(page, 'Enter a whole score')).toBeInViewport();
});
