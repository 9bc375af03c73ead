import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { ADMIN, clientOf, ok, PASSWORD, peopleOf } from './support/client';
import { NGINX, OPENSSL, proxyTo, secureClientOf, selfSignedCertificate } from './support/https';
import { emptyHome, eventually, FIRST_ADMIN, serverProcess } from './support/operations';
import { pondok } from './support/process';

const STUDENT = { nis: '0077', fullName: 'Zulaikha Rahasia', gender: 'female', classGroup: '7A' };

function formWith(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'file');
  return form;
}

describe.skipIf(!OPENSSL)('with a certificate', () => {
  test('the server speaks HTTPS and nothing else', async () => {
    const certificate = selfSignedCertificate();
    const { url } = await serverProcess({ ...(await emptyHome()), ...FIRST_ADMIN, ...certificate });
    const signedIn = await secureClientOf(url, certificate)('POST', '/auth/login', { body: ADMIN });
    expect(signedIn.body.user.role).toBe('admin');
    expect(signedIn.headers['strict-transport-security']).toMatch(/max-age=\d+/);
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
  });

  test('a key that belongs to another certificate is named as the fault', async () => {
    const mismatched = { ...selfSignedCertificate(), TLS_KEY: selfSignedCertificate().TLS_KEY };
    const { status, output } = await pondok({ ...(await emptyHome()), ...mismatched });
    expect(status).toBe(1);
    expect(output).toMatch(/^TLS_CERT and TLS_KEY cannot be used/);
  });
});

test.skipIf(!OPENSSL || !NGINX)('behind nginx, as deploy/nginx.conf sets it up', async () => {
  const certificate = selfSignedCertificate();
  const home = await emptyHome();
  const server = await serverProcess({ ...home, ...FIRST_ADMIN, TRUST_PROXY: '127.0.0.1' });
  const proxy = await proxyTo(server.url, certificate);
  const send = secureClientOf(proxy.url, certificate);
  const { token } = await ok(send('POST', '/auth/login', { body: ADMIN }));
  const headers = { authorization: `Bearer ${token}` };

  const redirect = await fetch(`${proxy.plainUrl}/app/`, { redirect: 'manual' });
  expect(redirect.headers.get('location')).toBe('https://127.0.0.1/app/');

  const raw = { width: 1000, height: 1000, channels: 3 };
  const threeMegabytes = await sharp(randomBytes(3_000_000), { raw }).png().toBuffer();
  const upload = (bytes) => send('POST', '/media', { headers, body: formWith(bytes) });
  expect((await upload(threeMegabytes)).status).toBe(201);
  expect((await upload(Buffer.alloc(6_000_000))).status).toBe(413);

  // The sign-in limit counts by the visitor's address, which a visitor cannot claim to be another.
  const guess = { ...ADMIN, password: 'not-the-password' };
  for (let tries = 1; tries <= 10; tries++) {
    const claimed = { 'x-forwarded-for': `127.0.1.${tries}` };
    await send('POST', '/auth/login', { body: guess, headers: claimed });
  }
  expect((await send('POST', '/auth/login', { body: ADMIN })).status).toBe(429);
  if (process.platform === 'linux') {
    expect((await send('POST', '/auth/login', { body: ADMIN, from: '127.0.0.2' })).status).toBe(
      200,
    );
  }

  await ok(send('GET', '/students?q=Zulaikha', { headers }));
  await eventually(proxy.log).toContain('GET /students 200');
  expect(proxy.log()).not.toContain('Zulaikha');
});

test('with a proxy declared, only what came through it over HTTPS is answered', async () => {
  const home = { ...(await emptyHome()), PUBLIC_URL: 'https://pondok.example/' };
  const claim = (scheme) => ({ 'x-forwarded-proto': scheme });
  const server = await serverProcess({ ...home, TRUST_PROXY: '127.0.0.1' });
  const proxy = clientOf(server.url);
  expect(server.output()).toContain('https://pondok.example/app/setup?code=');
  expect((await proxy.get('/me', claim('https'))).body.code).toBe('signed_out');
  expect((await proxy.get('/me', claim('http'))).body.code).toBe('https_required');
  expect((await proxy.get('/app/')).body.code).toBe('https_required');
  expect((await proxy.get('/health')).status).toBe(200);
  await server.stop();

  const stranger = clientOf((await serverProcess({ ...home, TRUST_PROXY: '127.0.0.2' })).url);
  expect((await stranger.get('/me', claim('https'))).body.code).toBe('https_required');
});

test('the log holds no token, password or personal text', async () => {
  const server = await serverProcess({ ...(await emptyHome()), ...FIRST_ADMIN });
  const { admin, anyone, addStudent, addAccount } = await peopleOf(server.url);
  const student = await addStudent(STUDENT);
  const family = await addAccount('student', student);
  const passage = { surah: 78, ayahStart: 1, endSurah: 114, ayahEnd: 6, note: 'Catatan pribadi' };
  await ok(
    admin.post('/deposits', { studentId: student.id, type: 'ghaib', grade: 'A', ...passage }),
  );
  await admin.post('/students', STUDENT);
  await admin.get('/students?q=Zulaikha&limit=0');
  await admin.get(`/Zulaikha/${admin.token}`);
  await admin.post('/students', '{"fullName": "Zulaikha');
  await anyone.post('/auth/login', { email: family.email, password: 'a-wrong-password' });
  await eventually(server.output).toContain('push juz_completed');
  await eventually(server.output).toContain('POST /auth/login 401');

  const secrets = [admin.token, family.token, ADMIN.password, PASSWORD, 'a-wrong-password'];
  for (const text of [...secrets, ADMIN.email, family.email, 'Zulaikha', 'Catatan']) {
    expect(server.output()).not.toContain(text);
  }
});
