import { button, chip, expect, field, ok, signIn, test, text } from './support';

// A service worker's requests would pass `page.route` by.
test.use({ serviceWorkers: 'block' });

const toggle = (page, name) => page.getByRole('switch', { name }).last();

test('prayer times wait for a location, then follow the school’s settings', async ({
  page,
  school,
}) => {
  await page.clock.setFixedTime('2024-03-12T10:00:00+07:00');
  await signIn(page, school, school.admin, 'prayer-times');
  await expect(text(page, 'has not set its location')).toBeVisible();
  await button(page, 'School details').click();
  await field(page, 'Latitude').fill('-6,1702');
  await button(page, 'Save').click();
  await expect(text(page, 'Give both latitude and longitude')).toBeVisible();
  await field(page, 'Longitude').fill('106.831');
  await field(page, 'Dhuhr').fill('-2');
  await button(page, 'Save').click();
  await expect(text(page, 'Dhuhr 12:04 WIB')).toBeVisible();
  await expect(text(page, 'in 2 h 4 min')).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  test('after Isha the home card shows the school’s next Fajr', async ({ page, school }) => {
    await ok(school.admin.patch('/school', { latitude: -6.1702, longitude: 106.831 }));
    await page.clock.setFixedTime('2024-03-11T21:00:00+07:00');
    await signIn(page, school, await school.addAccount('student', await school.addStudent()));
    await text(page, 'Fajr 04:43 WIB').click();
    await expect(text(page, 'The week ahead')).toBeVisible();
  });
});

test('a guardian changes the password, notifications and language', async ({ page, school }) => {
  const guardian = await school.addAccount('student', await school.addStudent());
  await signIn(page, school, guardian, 'settings');
  await expect(page.getByText('School details')).toHaveCount(0);
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(guardian.password);
  await field(page, 'New password').fill('a-newer-password');
  await button(page, 'Change password').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await toggle(page, 'Prayer notifications').click();
  await expect(toggle(page, 'Prayer notifications')).not.toBeChecked();
  await chip(page, 'Bahasa Indonesia').click();
  await expect(text(page, 'Notifikasi waktu salat')).toBeVisible();
  const again = await school.signIn({ ...guardian, password: 'a-newer-password' });
  await expect
    .poll(() => ok(again.get('/me')))
    .toMatchObject({ language: 'id', prayerNotify: false });
});

test('an admin makes, links, resets and deactivates an account', async ({ page, school }) => {
  const student = await school.addStudent();
  const email = 'wali@pondok.example';
  await signIn(page, school, school.admin, 'accounts');
  await button(page, 'Add account').click();
  await field(page, 'Full name').fill('Wali Contoh');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('a-first-password');
  await button(page, 'Link a student').click();
  await page.getByRole('button', { name: student.fullName }).click();
  await button(page, 'Save').click();

  await text(page, email).click();
  await button(page, 'Issue a temporary password').click();
  await expect(page.getByText('signed out everywhere')).toBeVisible();
  await button(page, 'Issue a temporary password').click();
  const password = await page.getByTestId('temporary-password').innerText();
  const guardian = await school.signIn({ email, password });
  expect(guardian.user).toMatchObject({ mustChangePassword: true, studentIds: [student.id] });

  await toggle(page, 'Active').click();
  await button(page, 'Save').click();
  await expect(text(page, /^Inactive$/)).toBeVisible();
  expect((await guardian.get('/me')).status).toBe(401);
});

test('the last admin cannot step down', async ({ page, school }) => {
  await signIn(page, school, school.admin, `account-editor?id=${school.admin.user.id}`);
  await chip(page, 'Leader').click();
  await button(page, 'Save').click();
  await expect(text(page, 'at least one active administrator')).toBeVisible();
});

test('a guardian asks for deletion, and an admin is warned and confirms', async ({
  page,
  school,
}) => {
  const { id: studentId } = await school.addStudent();
  const guardian = await school.addAccount('student', { id: studentId });
  await ok(
    school.admin.post('/pocket-transactions', { studentId, direction: 'in', amount: 20_000 }),
  );
  await signIn(page, school, guardian, 'settings');
  await button(page, 'Request account deletion').click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Deletion requested on')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, school, school.admin);
  await button(page, 'See all').click();
  await text(page, guardian.email).click();
  await expect(text(page, /Rp\s20\.000/)).toBeVisible();
  await toggle(page, 'Also erase the students').click();
  await button(page, 'Erase account').click();
  await button(page, 'Erase for good').click();
  await expect(text(page, 'The account has been erased')).toBeVisible();
  expect((await guardian.get('/me')).status).toBe(401);
  expect((await ok(school.admin.get(`/students/${studentId}`))).fullName).toBe('—');
});

test('a screen that fails offers the way back to Home', async ({ page, school }) => {
  await page.route(/\/users(\?|$)/, (route) =>
    route.fulfill({ json: { items: [{ id: 'broken' }], nextCursor: null } }),
  );
  await signIn(page, school, school.admin);
  await page.goto(`${school.url}/app/accounts`);
  await button(page, 'Back to Home').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
