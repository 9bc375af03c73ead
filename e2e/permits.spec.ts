import { HOUR_MS, MINUTE_MS, wallClockAt } from '@pondok/core';
import { button, chip, expect, field, ok, signIn, tab, test, text } from './support';

const JAKARTA = { utcOffsetMinutes: 420 };
const JOB = { timeout: 30_000 };
const fromNow = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();

function file(school, student, fields = {}) {
  const period = { startAt: fromNow(-2 * HOUR_MS), expectedReturnAt: fromNow(48 * HOUR_MS) };
  const body = { studentId: student.id, type: 'home', reason: 'Acara keluarga', ...period };
  return ok(school.admin.post('/permits', { ...body, approve: true, ...fields }));
}

async function enter(page, label, instant) {
  const [date, time] = wallClockAt(JAKARTA, instant).split('T');
  await field(page, `${label}: Date`).fill(date);
  await field(page, `${label}: Time`).fill(time);
}

/** Counts the taps that the page itself receives during some work. */
async function tapsFor(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    document.addEventListener('pointerdown', window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

test('acceptance check 6: second permit', async ({ page, school }) => {
  const student = await school.addStudent();
  await file(school, student);
  await signIn(page, school, await school.addAccount('student', student), 'permits');
  await button(page, 'New request').click();
  await chip(page, 'Tomorrow 17:00').click();
  await field(page, 'Reason').fill('Membeli kitab');
  await button(page, 'Send request').click();
  await expect(page.getByRole('dialog')).toContainText('This student already has an open permit');
  await button(page, 'See that permit').click();
  await expect(text(page, 'Show this at the gate')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Share as image').click();
  expect((await download).suggestedFilename()).toMatch(/^izin-\w{6}\.png$/);
  await button(page, 'Back').click();
  await expect(field(page, 'Reason')).toHaveValue('Membeli kitab');
  expect(await school.admin.all('/permits')).toHaveLength(1);
});

test('acceptance check 7: late permit', async ({ page, school }) => {
  const student = await school.addStudent();
  await signIn(page, school, school.admin, 'permit-request');
  await button(page, 'Student: Choose').click();
  await page.getByRole('button', { name: student.fullName }).click();
  await enter(page, 'Leaves', fromNow(-HOUR_MS));
  await enter(page, 'Due back', fromNow(-MINUTE_MS));
  await field(page, 'Reason').fill('Periksa gigi');
  await button(page, 'Send request').click();
  await expect(text(page, 'The time asked for has already passed')).toBeVisible();
  await button(page, `Approve: ${student.fullName}`).dblclick({ delay: 400 });
  await expect(text(page, /^Late$/)).toBeVisible(JOB);
  await expect(text(page, 'Missed the deadline')).toBeVisible();
});

test('a request is followed from a far-away guardian to a complete timeline', async ({
  page,
  school,
  browser,
}) => {
  test.slow();
  const student = await school.addStudent();
  const guardian = await school.addAccount('student', student);
  const leader = await school.addAccount('leader');
  const family = await browser.newPage({
    timezoneId: 'Asia/Riyadh',
    viewport: { width: 360, height: 640 },
  });
  const deadline = fromNow(-90 * MINUTE_MS);
  await signIn(family, school, guardian, 'permits');
  await button(family, 'New request').click();
  await enter(family, 'Leaves', fromNow(-5 * HOUR_MS));
  await enter(family, 'Due back', deadline);
  await field(family, 'Reason').fill('Menjenguk nenek');
  await field(family, 'Who collects (optional)').fill('Paman Contoh');
  await field(family, 'Their phone number (optional)').fill('000 123 4567');
  await button(family, 'Send request').click();
  await expect(text(family, /^Pending$/)).toBeVisible();
  const [stored] = await school.admin.all('/permits');
  expect(stored.expectedReturnAt.slice(0, 16)).toBe(deadline.slice(0, 16));

  const office = await browser.newPage();
  await signIn(office, school, leader, 'permits');
  await expect(text(office, 'Last 90 days: no permits')).toBeVisible();
  const approval = await tapsFor(office, async () => {
    await button(office, `Approve: ${student.fullName}`).click();
    await expect(text(office, /^Approved$/)).toBeVisible();
  });
  expect(approval).toBe(1);
  await chip(office, /^Away now/).click();
  await expect(button(office, 'Call Paman Contoh · 0001234567')).toBeVisible();
  await expect(office.getByRole('button', { name: /returned|Extend|New request/ })).toHaveCount(0);
  await office.close();
  await expect(text(family, /^Late$/)).toBeVisible(JOB);

  await signIn(page, school, school.admin);
  await tab(page, /Permits/).click();
  await expect(text(page, /1 h 3\d min late/)).toBeVisible();
  const arrival = await tapsFor(page, async () => {
    await button(page, `Mark returned: ${student.fullName}`).click();
    await expect(text(page, /^Returned$/)).toBeVisible();
  });
  expect(arrival).toBe(1);

  await expect(family.getByRole('listitem')).toHaveText(
    [
      new RegExp(`^Requested.*WIB · ${guardian.user.fullName}`),
      new RegExp(`^Approved.*WIB · ${leader.user.fullName}`),
      /^Missed the deadline/,
      new RegExp(`^Returned.*${school.admin.user.fullName}.*1 h 3\\d min late`),
    ],
    JOB,
  );
  await family.close();
});

test('rejecting takes two taps, and a double tap cannot decide the next request', async ({
  page,
  school,
}) => {
  const students = [
    await school.addStudent(),
    await school.addStudent(),
    await school.addStudent(),
  ];
  for (const student of students) await file(school, student, { approve: false });
  await signIn(page, school, await school.addAccount('leader'), 'permits');
  await button(page, `Approve: ${students[0].fullName}`).dblclick({ delay: 400 });
  const rejection = await tapsFor(page, async () => {
    await button(page, `Reject: ${students[2].fullName}`).click();
    await button(page, 'It falls in exams').click();
    await expect(text(page, /^Rejected$/)).toBeVisible();
  });
  expect(rejection).toBe(2);
  expect(await school.admin.all('/permits')).toMatchObject([
    { status: 'rejected', lastNote: 'It falls in exams' },
    { status: 'pending' },
    { status: 'approved' },
  ]);
});

test('a holiday is issued, marked in the class round, ticked off and exported', async ({
  page,
  school,
}) => {
  const [ill, first, second] = [
    await school.addStudent(),
    await school.addStudent(),
    await school.addStudent(),
  ];
  await file(school, ill, { type: 'sick' });
  await signIn(page, school, school.admin, 'holiday');
  await enter(page, 'Leaves', fromNow(-HOUR_MS));
  await chip(page, 'Tomorrow 17:00').click();
  await field(page, 'Reason').fill('Libur semester');
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('Issue 2 permits?');
  await button(page, 'Issue permits').click();
  await expect(text(page, '2 permits issued')).toBeVisible();
  await expect(text(page, ill.fullName)).toBeVisible();

  await page.goto(`${school.url}/app/class-round`);
  await page.getByText('7A').last().click();
  await expect(text(page, /^Away/)).toBeVisible();

  await page.goto(`${school.url}/app/permits`);
  await button(page, 'Tick off several').click();
  await button(page, 'Tick all 3 listed').click();
  await page.getByRole('checkbox', { name: ill.fullName }).click();
  await button(page, 'Mark 2 returned').click();
  await button(page, 'Save').click();
  await expect(text(page, '2 marked returned')).toBeVisible();
  expect(await school.admin.all('/permits/away')).toMatchObject([{ studentId: ill.id }]);

  await chip(page, 'History').click();
  await field(page, 'Name or NIS').fill(second.fullName);
  await expect(text(page, first.fullName)).toBeHidden();
  await expect(text(page, second.fullName)).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Export to Excel').click();
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
});

test('with no request waiting, an officer files a permit from the tab’s first screen', async ({
  page,
  school,
}) => {
  await signIn(page, school, school.admin, 'permits');
  await expect(text(page, 'Nobody is away on a permit')).toBeVisible();
  await button(page, 'New request').click();
  await expect(button(page, 'Send request')).toBeVisible();
});

test('a pass that was never opened still shows with no signal', async ({ page, school }) => {
  const student = await school.addStudent();
  const { id } = await file(school, student);
  const fetched = page.waitForResponse(`**/permits/${id}`);
  await signIn(page, school, await school.addAccount('student', student), 'permits');
  await (await fetched).finished();
  await page.context().setOffline(true);
  await button(page, 'Show the gate pass').click();
  await expect(text(page, 'Show this at the gate')).toBeVisible();
});

test('the away board is searched with no signal', async ({ page, school }) => {
  await file(school, await school.addStudent({ fullName: 'Nur’aini', classGroup: '8B' }));
  await file(school, await school.addStudent({ fullName: 'Zaid' }));
  await signIn(page, school, school.admin, 'away');
  await expect(text(page, 'Zaid')).toBeVisible();
  await page.context().setOffline(true);
  await field(page, 'Name or NIS').fill('nuraini');
  await expect(text(page, 'Zaid')).toBeHidden();
  await expect(text(page, 'Nur’aini')).toBeVisible();
  await field(page, 'Class').selectOption('7A');
  await expect(text(page, 'Nothing matches')).toBeVisible();
});

test('a long away board finds who has not loaded, or says that it could not', async ({
  page,
  school,
}) => {
  for (let count = 0; count < 51; count += 1) await file(school, await school.addStudent());
  await signIn(page, school, school.admin, 'away');
  await field(page, 'Name or NIS').fill('051');
  await expect(text(page, 'Santri 051')).toBeVisible();
  await page.context().setOffline(true);
  await field(page, 'Name or NIS').fill('050');
  await expect(text(page, 'Santri 050')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
});

test('closing the history’s filters clears them', async ({ page, school }) => {
  const student = await school.addStudent();
  await file(school, student);
  await signIn(page, school, school.admin, 'permits');
  await chip(page, 'History').click();
  await button(page, 'Filters').click();
  await field(page, 'Type').selectOption('sick');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(text(page, student.fullName)).toBeVisible();
});

test('a holiday that would reach nobody is not offered, and its form is not lost', async ({
  page,
  school,
}) => {
  await file(school, await school.addStudent());
  await signIn(page, school, school.admin, 'holiday');
  await chip(page, 'Now').click();
  await chip(page, 'Tomorrow 17:00').click();
  await field(page, 'Reason').fill('Libur semester');
  await button(page, 'Review').click();
  await expect(text(page, 'Every student here already has an open permit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Discard what you entered?')).toBeVisible();
});

test('an officer extends, backdates a return, and cancels one who did not leave', async ({
  page,
  school,
}) => {
  const student = await school.addStudent();
  const permit = await file(school, student, { expectedReturnAt: fromNow(-HOUR_MS) });
  await signIn(page, school, school.admin, `permits/${permit.id}`);
  await button(page, 'Extend').click();
  await field(page, 'Reason').fill('Banjir');
  await chip(page, 'Tomorrow 17:00').click();
  await button(page, 'Save').click();
  await expect(text(page, '“Banjir”')).toBeVisible();
  await button(page, 'Backdate return').click();
  await enter(page, 'Came back', fromNow(-3 * HOUR_MS));
  await button(page, 'Save').click();
  await expect(text(page, 'A return cannot be before the permit starts')).toBeVisible();
  await enter(page, 'Came back', fromNow(-30 * MINUTE_MS));
  await button(page, 'Save').click();
  await expect(text(page, /On time$/)).toBeVisible();

  await page.goto(`${school.url}/app/permits/${(await file(school, student)).id}`);
  await button(page, 'Did not leave').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Did not leave' }).click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
});
