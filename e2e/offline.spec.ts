import { button, chip, expect, field, ok, signIn, tab, test, text } from './support';

const isApi = (url) => !url.pathname.startsWith('/app');

/** A phone has its app installed, so only the API goes out of reach. */
async function loseSignal(page) {
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(':roster:');
  await page.route(isApi, (route) => route.abort());
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await expect(text(page, /^Offline/)).toBeVisible();
}

const regainSignal = (page) => page.unroute(isApi);

async function hear(page, student) {
  await expect(page.getByRole('heading', { name: student.fullName })).toBeVisible();
  await chip(page, /^A /).click();
  await button(page, 'Save and next').click();
  await expect(text(page, `Saved: ${student.fullName}`)).toBeVisible();
}

async function addStudents(school, count) {
  const students = [];
  while (students.length < count) students.push(await school.addStudent());
  return students;
}

test('acceptance check 10: offline deposit', async ({ page, school, context }) => {
  const student = await school.addStudent();
  await signIn(page, school, school.admin, 'deposits');
  await expect(text(page, student.fullName)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: student.fullName }).click();
  await button(page, 'Record deposit').click();
  await field(page, 'Grade').selectOption('A');
  await button(page, 'Save').click();
  await expect(text(page, /^Waiting$/)).toBeVisible();
  await expect(text(page, "An-Naba' 31–40")).toBeVisible();
  expect(await school.admin.all('/deposits')).toEqual([]);
  await context.setOffline(false);
  await expect
    .poll(() => school.admin.all('/deposits'))
    .toMatchObject([{ surah: 78, ayahEnd: 30 }]);
  await expect(text(page, /^Waiting$/)).toBeHidden();
});

test('25 offline deposits outlive a reload and a bad line, and arrive once with their times', async ({
  page,
  school,
}) => {
  const students = await addStudents(school, 25);
  await signIn(page, school, school.admin);
  await loseSignal(page);
  await button(page, 'Start class round').click();
  for (const student of students) await hear(page, student);
  await page.reload();
  await expect(text(page, '25 deposits waiting to be sent')).toBeVisible();
  await expect(text(page, '7A · 25 of 25 today')).toBeVisible();
  const queued = await page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('deposit-queue'))
      .map(([, json]) => JSON.parse(json).deposit),
  );

  let sent = 0;
  await page.route('**/deposits', async (route) => {
    const fate = {
      2: 'lost reply',
      5: 'server fault',
      9: 'repeated',
      14: 'lost reply',
      18: 'proxy page',
      21: 'repeated',
    }[++sent];
    if (fate === 'server fault')
      return route.fulfill({ status: 500, json: { code: 'server_fault' } });
    if (fate === 'proxy page')
      return route.fulfill({ status: 200, body: '<h1>Log in to this hotspot</h1>' });
    if (fate) await route.fetch();
    await (fate === 'lost reply' ? route.abort() : route.continue());
  });
  await regainSignal(page);
  await expect(text(page, /waiting to be sent/)).toBeHidden({ timeout: 60_000 });
  const timesOf = (deposits) => deposits.map(({ id, recordedAt }) => `${id} ${recordedAt}`).sort();
  expect(queued).toHaveLength(25);
  expect(timesOf(await school.admin.all('/deposits'))).toEqual(timesOf(queued));
});

test('a refused deposit is kept for fixing and blocks nothing', async ({ page, school }) => {
  const students = await addStudents(school, 2);
  await signIn(page, school, school.admin, 'class-round');
  await loseSignal(page);
  for (const student of students) await hear(page, student);
  await ok(school.admin.patch(`/students/${students[0].id}`, { active: false }));
  await regainSignal(page);
  await button(page, 'Fix').click();
  await expect(text(page, 'This student is no longer active')).toBeVisible();
  await expect
    .poll(() => school.admin.all('/deposits'))
    .toMatchObject([{ studentId: students[1].id }]);

  await ok(school.admin.patch(`/students/${students[0].id}`, { active: true }));
  await button(page, 'Fix').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Everything has been sent')).toBeVisible();
  expect(await school.admin.all('/deposits')).toMatchObject([{}, { studentId: students[0].id }]);
});

test('undo drops what was never sent, and voids what may have arrived', async ({
  page,
  school,
}) => {
  const [student] = await addStudents(school, 2);
  await signIn(page, school, school.admin, 'class-round');
  await loseSignal(page);
  await hear(page, student);
  await button(page, 'Undo').click();
  await expect(text(page, /waiting to be sent/)).toBeHidden();

  await regainSignal(page);
  await expect(text(page, /^Offline/)).toBeHidden();
  await page.route('**/deposits', async (route) => route.fetch().then(() => route.abort()));
  await hear(page, student);
  await expect.poll(() => school.admin.all('/deposits')).toHaveLength(1);
  await button(page, 'Undo').click();
  await page.unroute('**/deposits');
  await expect
    .poll(() => school.admin.all('/deposits'))
    .toMatchObject([{ voidedAt: expect.any(String) }]);
});

test('the queue outlives a sign-out and an ended session, and stays its own account’s', async ({
  page,
  school,
}) => {
  const [student] = await addStudents(school, 2);
  const teacher = await school.addAccount('admin');
  await signIn(page, school, teacher);
  await loseSignal(page);
  await button(page, 'Start class round').click();
  await hear(page, student);
  await ok(school.admin.patch(`/users/${teacher.user.id}`, { password: teacher.password }));
  await regainSignal(page);
  await expect(text(page, 'Please sign in again')).toBeVisible();

  await signIn(page, school, school.admin, 'waiting-deposits');
  await expect(text(page, 'Everything has been sent')).toBeVisible();
  await page.goto(`${school.url}/app/more`);
  await button(page, 'Sign out').click();

  await page.route('**/deposits', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable' } }),
  );
  await signIn(page, school, teacher);
  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog').getByText('1 deposit waiting to be sent')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.unroute('**/deposits');
  expect(await school.admin.all('/deposits')).toEqual([]);
  await signIn(page, school, teacher);
  await expect
    .poll(() => school.admin.all('/deposits'))
    .toMatchObject([{ recordedBy: teacher.user.id }]);
});
