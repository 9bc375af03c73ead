import { ROLES } from '@pondok/core';
import { expect, test } from 'vitest';
import { createApp } from '../src/app';
import { ENDPOINTS, sampleFor, send, step } from './samples';
import { ok, startSchool } from './support/school';

// Who may call what, written from the product's rules and not read from the server's own table.
const ANYONE = `GET /health, GET /openapi.json, POST /setup, POST /auth/login`;

const OWN_ACCOUNT = `
  POST /auth/logout, GET /me, PATCH /me, POST /me/password, POST /me/deletion-request,
  POST /me/deletion-request/cancel, GET /notifications, GET /notifications/news,
  POST /notifications/read, GET /school`;

/** Lists that a student account may ask for without naming a student. */
const NARROWED_LISTS = `GET /students, GET /sessions, GET /sessions/:id/attendance`;

const OWN_STUDENTS_READ = `
  GET /students/:id, GET /students/:id/home, GET /students/:id/memorisation, GET /deposits,
  GET /deposits/:id, GET /media/:id, GET /media/:id/thumbnail, GET /bills, GET /bills/:id,
  GET /payments, GET /payments/:id, GET /payments/:id/receipt, GET /permits, GET /permits/:id,
  GET /students/:id/permit-summary, GET /students/:id/pocket, GET /pocket-transactions,
  GET /grades, GET /students/:id/diniyah, GET /safekeeping-items, GET /safekeeping-items/:id,
  GET /recaps/finance, GET /recaps/finance/months, GET /recaps/recitation, GET /recaps/attendance`;

const OWN_STUDENTS_WRITE = `POST /payments, POST /transfers, POST /permits, POST /permits/:id/cancel`;

const STAFF_READ = `
  GET /attention, GET /users, GET /users/:id, GET /users/:id/erasure-preview, GET /classes,
  GET /roster, GET /students/import/template, GET /student-accounts/missing, GET /bill-runs,
  GET /discounts, GET /payments/export, GET /transfers, GET /transfers/:id,
  GET /recaps/finance/export, GET /recaps/arrears, GET /permits/export, GET /permits/queue,
  GET /permits/away, GET /sessions/:id/roll, GET /grade-sheet, GET /diniyah-labels`;

const PERMIT_DECISIONS = `POST /permits/:id/approve, POST /permits/:id/reject`;

const ADMIN_WRITE = `
  PATCH /school, POST /users, PATCH /users/:id, POST /users/:id/reset-password,
  POST /users/:id/erase, POST /students, PATCH /students/:id, POST /students/import,
  POST /student-accounts, POST /student-accounts/slips, POST /student-accounts/slips/print,
  PUT /students/:id/brought-in, POST /deposits, POST /deposits/:id/void, POST /deposits/:id/correct,
  POST /bills, PATCH /bills/:id, POST /bills/:id/void, POST /bill-runs, POST /bill-runs/repeat,
  POST /bill-runs/:id/void, PUT /discounts, POST /discounts/:id/end, POST /payments/:id/confirm,
  POST /payments/:id/reject, POST /payments/:id/reverse, POST /permits/:id/extend,
  POST /permits/:id/return, POST /permits/returns, POST /holidays, POST /holidays/:id/cancel,
  POST /pocket-transactions, POST /pocket-transactions/:id/reverse, POST /sessions,
  PUT /sessions/:id/attendance, PUT /grades, PUT /grade-sheet, POST /safekeeping-items,
  POST /safekeeping-items/:id/return`;

const routesIn = (...lists) => lists.flatMap((list) => list.trim().split(/,\s*/));
const SHARED = [ANYONE, OWN_ACCOUNT, NARROWED_LISTS, OWN_STUDENTS_READ];
const STUDENT_WRITE = [OWN_STUDENTS_WRITE, 'POST /media'];
const ALLOWED = {
  nobody: routesIn(ANYONE),
  student: routesIn(...SHARED, ...STUDENT_WRITE),
  leader: routesIn(...SHARED, STAFF_READ, PERMIT_DECISIONS),
  admin: routesIn(...SHARED, ...STUDENT_WRITE, STAFF_READ, PERMIT_DECISIONS, ADMIN_WRITE),
};

const ROUTES = Object.entries(ENDPOINTS).map(([name, { method, path }]) => ({
  name,
  route: `${method} ${path}`,
}));
const among = (...lists) => ROUTES.filter(({ route }) => routesIn(...lists).includes(route));

function sceneOf({ url, admin }, { user, token }, student) {
  return { url, adminToken: admin.token, caller: { role: user.role, token }, student };
}

async function call(scene, name, sample, token = scene.caller.token) {
  const response = await send(scene.url, name, sample, token);
  return { status: response.status, text: await response.text() };
}

test('every route that the server mounts has a rule here', async () => {
  const mounted = createApp((await startSchool()).services)
    .router.stack.flatMap(({ route }) => route ?? [])
    .filter(({ path }) => path !== '/')
    .map(({ path, methods }) => `${Object.keys(methods)[0].toUpperCase()} ${path}`);
  expect(mounted.sort()).toEqual([...ALLOWED.admin].sort());
  expect(ROUTES.map(({ route }) => route).sort()).toEqual(mounted);
});

test.each(['nobody', ...ROLES])(
  '%s is served by its routes and refused by the rest',
  async (who) => {
    const school = await startSchool();
    const student = await school.addStudent();
    const account = await (who === 'student'
      ? school.addAccount(who, student)
      : school.addAccount(who === 'nobody' ? 'admin' : who));
    const scene = sceneOf(school, account, student);
    for (const { name, route } of ROUTES) {
      const sample = await sampleFor(name, scene);
      const { status, text } = await call(
        scene,
        name,
        sample,
        who === 'nobody' ? '' : account.token,
      );
      const outcome = status < 300 ? 'served' : `${status} ${JSON.parse(text).code}`;
      const refusal = who === 'nobody' ? '401 signed_out' : '403 forbidden';
      const service = name === 'setUpSchool' ? '403 bad_setup_link' : 'served';
      expect.soft(outcome, route).toBe(ALLOWED[who].includes(route) ? service : refusal);
      if (outcome === 'served' && !ENDPOINTS[name].download && ENDPOINTS[name].reply) {
        expect.soft(ENDPOINTS[name].reply.safeParse(JSON.parse(text)).error, route).toBeUndefined();
      }
    }
  },
);

async function twoFamilies(otherClass) {
  const school = await startSchool();
  const mine = await school.addStudent();
  const theirs = await school.addStudent({ fullName: 'Orang Lain', classGroup: otherClass });
  const [me, them] = [
    await school.addAccount('student', mine),
    await school.addAccount('student', theirs),
  ];
  return {
    ...{ school, me, them, theirs },
    own: sceneOf(school, me, mine),
    other: sceneOf(school, them, theirs),
    prying: sceneOf(school, me, theirs),
  };
}

/** Gives the scene's student a record of every kind. */
async function fillRecords(scene) {
  for (const { name } of among(OWN_STUDENTS_READ)) await sampleFor(name, scene);
  for (const { name } of among(OWN_STUDENTS_WRITE)) {
    await step(scene, name, sampleFor(name, scene), scene.caller.token);
  }
  for (const name of ['markAttendance', 'setGrade', 'addPocketTransaction', 'approvePermit']) {
    await step(scene, name, sampleFor(name, scene));
  }
}

test('a student account is refused a classmate’s records, and never sees them named', async () => {
  const { own, other, prying, theirs } = await twoFamilies('7A');
  await fillRecords(other);
  for (const { name, route } of among(OWN_STUDENTS_READ, OWN_STUDENTS_WRITE)) {
    const { status } = await call(prying, name, await sampleFor(name, prying));
    expect.soft(status, route).toBe(403);
  }
  const filters = [{}, { q: 'Orang' }, { classGroup: '7A' }, { studentId: theirs.id }];
  for (const { name, route } of among(...SHARED).filter(({ route }) => route.startsWith('GET'))) {
    const sample = await sampleFor(name, own);
    for (const query of filters) {
      const { text } = await call(own, name, { ...sample, query });
      expect.soft(text, route).not.toMatch(new RegExp(`${theirs.id}|${theirs.fullName}`));
    }
  }
});

test('another family’s records change no list, count or total that a student account reads', async () => {
  const { own, other } = await twoFamilies('9B');
  await fillRecords(own);
  const requests = [];
  for (const { name, route } of among(OWN_ACCOUNT, NARROWED_LISTS, OWN_STUDENTS_READ)) {
    if (!route.startsWith('GET') || ENDPOINTS[name].download) continue;
    const { id } = await sampleFor(name, own);
    requests.push([name, { id }], [name, { id, query: { classGroup: '9B' } }]);
  }
  const readAll = () =>
    Promise.all(requests.map(async ([name, sample]) => [name, await call(own, name, sample)]));
  const before = await readAll();
  await fillRecords(other);
  expect(await readAll()).toEqual(before);
});

test('another family’s bill, proof or notice cannot ride along with one’s own', async () => {
  const { own, other, me, them } = await twoFamilies('7A');
  const [{ body: mine }, { body: theirs }] = [
    await sampleFor('sendTransfer', own),
    await sampleFor('sendTransfer', other),
  ];
  const mixed = await me.post('/transfers', { ...mine, parts: [mine.parts[0], theirs.parts[0]] });
  expect(mixed.status).toBe(403);
  const borrowed = await me.post('/transfers', { ...mine, proofUrl: theirs.proofUrl });
  expect([403, 422]).toContain(borrowed.status);
  expect((await me.get(theirs.proofUrl)).status).toBe(403);

  const [notice] = await them.all('/notifications');
  await me.post('/notifications/read', { id: notice.id });
  await ok(me.post('/notifications/read'));
  expect((await them.all('/notifications'))[0]).toEqual(notice);
});
