import { expect, test } from 'vitest';
import { ADMIN, clientOf } from './support/client';
import { ok, startSchool, startServer } from './support/school';

test('an empty school is set up once, and only with the printed code', async () => {
  const { url, services } = await startServer();
  const anyone = clientOf(url);
  const form = {
    ...ADMIN,
    fullName: 'Admin',
    name: 'Pondok Uji',
    timezone: 'Asia/Makassar',
    latitude: -5.1,
    longitude: 119.4,
    highland: false,
  };
  expect((await ok(anyone.get('/health'))).setupNeeded).toBe(true);
  expect((await anyone.post('/setup', { ...form, code: 'guess' })).status).toBe(403);
  const { token } = await ok(anyone.post('/setup', { ...form, code: services.setupCode }));
  const again = await anyone.post('/setup', { ...form, name: 'Other', code: services.setupCode });
  expect(again.status).toBe(409);
  expect(await ok(clientOf(url, token).get('/school'))).toMatchObject({
    name: 'Pondok Uji',
    utcOffsetMinutes: 480,
  });
  expect((await anyone.get('/demo')).status).toBe(404);
});

test('signing in forgives the email’s case, and signing out ends the session', async () => {
  const { anyone, signIn, admin } = await startSchool();
  const wrong = await anyone.post('/auth/login', { ...ADMIN, password: 'wrong' });
  expect(wrong).toMatchObject({ status: 401, body: { message: 'Email or password incorrect' } });
  const second = await signIn({ ...ADMIN, email: ` ${ADMIN.email.toUpperCase()} ` });
  await ok(second.patch('/me', { pushToken: 'device' }));
  expect((await second.post('/auth/logout')).status).toBe(204);
  expect((await second.get('/me')).status).toBe(401);
  expect((await ok(admin.get('/me'))).pushToken).toBeNull();
});

test('ten failures lock one email for 15 minutes, and successes never count', async () => {
  const { anyone, addAccount, setNow } = await startSchool({ now: '2026-03-01T00:00:00Z' });
  const other = await addAccount('leader');
  const tries = (count, body) =>
    Promise.all(
      Array.from({ length: count }, async () => (await anyone.post('/auth/login', body)).status),
    );
  expect(await tries(12, ADMIN)).toEqual(Array(12).fill(200));
  expect((await tries(12, { ...ADMIN, password: 'wrong' })).sort()).toEqual([
    ...Array(10).fill(401),
    429,
    429,
  ]);
  expect(await tries(1, ADMIN)).toEqual([429]);
  expect(await tries(1, { email: other.email, password: other.password })).toEqual([200]);
  setNow('2026-03-01T00:15:01Z');
  expect(await tries(1, ADMIN)).toEqual([200]);
});

test('a session lasts while it is used', async () => {
  const { admin, setNow } = await startSchool({ now: '2026-01-01T00:00:00Z' });
  for (const [date, status] of [
    ['02-20', 200],
    ['04-10', 200],
    ['06-20', 401],
  ]) {
    setNow(`2026-${date}T00:00:00Z`);
    expect((await admin.get('/me')).status).toBe(status);
  }
});

test('a guardian reads both children and no one else’s', async () => {
  const { addStudent, addAccount } = await startSchool();
  const [first, second, stranger] = [await addStudent(), await addStudent(), await addStudent()];
  const guardian = await addAccount('student', second, first);
  expect(guardian.user).toMatchObject({ studentId: second.id, studentIds: [second.id, first.id] });
  expect(await guardian.all('/students')).toEqual([first, second]);
  expect((await guardian.get(`/students/${stranger.id}/memorisation`)).status).toBe(403);
  expect((await guardian.get(`/deposits?studentId=${stranger.id}`)).status).toBe(403);
  expect(await (await addAccount('student')).all('/students')).toEqual([]);
});

test('deactivating an account ends its access at once', async () => {
  const { admin, anyone, addAccount } = await startSchool();
  const { user, get, email, password } = await addAccount('leader');
  await ok(admin.patch(`/users/${user.id}`, { active: false }));
  expect((await anyone.post('/auth/login', { email, password })).status).toBe(401);
  await ok(admin.patch(`/users/${user.id}`, { active: true }));
  expect((await get('/me')).status).toBe(401);
});

test('a temporary password ends sessions and opens nothing until it is changed', async () => {
  const { admin, addAccount, signIn } = await startSchool();
  const leader = await addAccount('leader');
  const { temporaryPassword } = await ok(admin.post(`/users/${leader.user.id}/reset-password`));
  expect((await leader.get('/me')).status).toBe(401);
  const credentials = { email: leader.email, password: temporaryPassword };
  const [phone, laptop] = [await signIn(credentials), await signIn(credentials)];
  expect((await phone.get('/students')).body.code).toBe('password_change_required');
  expect(
    (await phone.post('/me/password', { current: 'wrong', next: 'my-own-password' })).status,
  ).toBe(422);
  await ok(phone.post('/me/password', { current: temporaryPassword, next: 'my-own-password' }));
  expect((await phone.get('/students')).status).toBe(200);
  expect((await laptop.get('/me')).status).toBe(401);
});

test('the last active admin stays, even when two remove each other at once', async () => {
  const { admin, addAccount } = await startSchool();
  for (const change of [{ active: false }, { role: 'leader' }]) {
    expect((await admin.patch(`/users/${admin.user.id}`, change)).body.code).toBe('last_admin');
  }
  const second = await addAccount('admin');
  const replies = await Promise.all([
    admin.patch(`/users/${second.user.id}`, { role: 'leader' }),
    second.patch(`/users/${admin.user.id}`, { role: 'leader' }),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('an email and an NIS are each taken once', async () => {
  const { admin, addStudent, addAccount } = await startSchool();
  const [student, other, leader] = [
    await addStudent(),
    await addStudent(),
    await addAccount('leader'),
  ];
  expect((await admin.post('/students', { ...student, id: undefined })).body.code).toBe(
    'nis_taken',
  );
  expect((await admin.post('/students', student)).status).toBe(200);
  expect((await admin.patch(`/students/${other.id}`, { nis: student.nis })).status).toBe(409);
  expect((await admin.post('/users', { ...ADMIN, role: 'admin', fullName: 'Twin' })).status).toBe(
    409,
  );
  expect((await admin.patch(`/users/${leader.user.id}`, { email: ADMIN.email })).status).toBe(409);
});

test('a class typed in other letter case joins the class that exists', async () => {
  const { admin, addStudent } = await startSchool();
  const move = async ({ id }, classGroup) =>
    (await ok(admin.patch(`/students/${id}`, { classGroup }))).classGroup;
  const first = await addStudent({ classGroup: 'ula 1' });
  expect(await move(first, 'Ula 1')).toBe('Ula 1');
  expect((await addStudent({ classGroup: 'ULA  1' })).classGroup).toBe('Ula 1');
  expect(await move(await addStudent(), 'ula 1')).toBe('Ula 1');
  const session = { classGroup: 'ula 1', subject: 'Fiqih', date: '2026-01-05' };
  const { id } = await ok(admin.post('/sessions', session));
  expect((await ok(admin.get(`/sessions/${id}/roll`))).items).toHaveLength(3);
});

test('student search forgives case and accents, and takes wildcards as text', async () => {
  const { admin, addStudent } = await startSchool();
  const student = await addStudent({ fullName: "Nur'aini Zaé", nis: '0024' });
  await addStudent();
  for (const q of ['NURAINI', 'zae nur', '0024'])
    expect(await admin.all(`/students?q=${q}`)).toEqual([student]);
  expect(await admin.all('/students?q=%25')).toEqual([]);
});

test('the school refuses an unknown or shifting time zone, and half a location', async () => {
  const { admin } = await startSchool();
  for (const change of [
    { timezone: 'Mars/Base' },
    { timezone: 'Europe/London' },
    { latitude: 1 },
  ]) {
    expect((await admin.patch('/school', change)).status).toBe(422);
  }
  expect(await ok(admin.get('/school'))).toMatchObject({
    timezone: 'Asia/Jakarta',
    latitude: null,
  });
});
