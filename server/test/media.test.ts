import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES, mediaIdOf } from '@pondok/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { UPLOADS_PER_HOUR } from '../src/controllers/media';
import { clearUnattachedUploads } from '../src/jobs/media';
import { attachMedia } from '../src/models/media';
import { ok, startSchool } from './support/school';

const canvas = (width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const JPEG = await canvas().jpeg().toBuffer();
const PNG = await canvas().png().toBuffer();

async function startFamilies(options?) {
  const school = await startSchool(options);
  const [child, sibling] = [await school.addStudent(), await school.addStudent()];
  return {
    ...school,
    child,
    sibling,
    payer: await school.addAccount('student', child, sibling),
    attach: (by, url, { id }) =>
      school.services.store.write((tx) =>
        attachMedia(tx, { actor: by.user, url, studentId: id, field: 'proofUrl' }),
      ),
  };
}

test('an image is known by its content, whatever its name, and gets a thumbnail', async () => {
  const { payer } = await startFamilies();
  for (const [bytes, name, type] of [
    [JPEG, 'proof.png', 'image/jpeg'],
    [PNG, 'proof.exe', 'image/png'],
  ]) {
    const { status, body } = await payer.upload('/media', bytes, name);
    expect(status).toBe(201);
    const image = await payer.get(body.url);
    expect(image.headers.get('content-type')).toBe(type);
    expect(image.headers.get('cache-control')).toBe('no-store');
    expect(await sharp(image.body).metadata()).toMatchObject({ width: 600, height: 400 });
    const thumbnail = await sharp(await ok(payer.get(`${body.url}/thumbnail`))).metadata();
    expect(thumbnail).toMatchObject({ format: 'jpeg', width: 240, height: 160 });
  }
});

test('anything but a readable JPEG or PNG within the limits is refused', async () => {
  const { payer } = await startFamilies();
  const statusOf = async (bytes) => (await payer.upload('/media', bytes, 'proof.jpg')).status;
  const padded = (length) => Buffer.concat([JPEG], length);
  expect(await statusOf(padded(MAX_UPLOAD_BYTES + 1))).toBe(413);
  expect(await statusOf(padded(MAX_UPLOAD_BYTES))).toBe(201);
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await canvas().webp().toBuffer(),
    JPEG.subarray(0, JPEG.length / 2),
    PNG.subarray(0, PNG.length / 2),
    await canvas(8000, 6251).jpeg({ optimiseCoding: false }).toBuffer(),
  ]) {
    expect(await statusOf(bytes)).toBe(415);
  }
  expect((await payer.post('/media')).body.fields).toHaveProperty('file');
});

test('the location is dropped, and a photo taken sideways is stored upright', async () => {
  const { payer } = await startFamilies();
  const photo = await canvas()
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '7/1 20/1 11/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const { url } = await ok(payer.upload('/media', photo));
  const stored = await sharp(await ok(payer.get(url))).metadata();
  expect([stored.exif, stored.width, stored.height]).toEqual([undefined, 400, 600]);
});

test('only staff, the uploader and the student’s accounts can fetch an image', async () => {
  const { payer, child, sibling, admin, anyone, addAccount, addStudent, attach } =
    await startFamilies();
  const leader = await addAccount('leader');
  const siblingsOwn = await addAccount('student', sibling);
  const stranger = await addAccount('student', await addStudent());
  const { url } = await ok(payer.upload('/media', JPEG));
  const statuses = (path) =>
    Promise.all(
      [admin, leader, payer, siblingsOwn, stranger, anyone].map(
        async (account) => (await account.get(path)).status,
      ),
    );
  await attach(payer, url, child);
  expect(await statuses(url)).toEqual([200, 200, 200, 403, 403, 401]);
  await attach(payer, url, sibling);
  expect(await statuses(`${url}/thumbnail`)).toEqual([200, 200, 200, 200, 403, 401]);
  expect(await statuses(`/media/${randomUUID()}`)).toEqual([404, 404, 404, 404, 404, 401]);
  expect((await leader.upload('/media', JPEG)).status).toBe(403);
});

test('a payer attaches only their own upload, and equal files have equal hashes', async () => {
  const { payer, child, admin, attach } = await startFamilies();
  const own = await ok(payer.upload('/media', JPEG));
  const others = await ok(admin.upload('/media', JPEG));
  for (const url of [others.url, `/media/${randomUUID()}`]) {
    await expect(attach(payer, url, child)).rejects.toMatchObject({
      fields: { proofUrl: 'unknown_image' },
    });
  }
  const { hash } = await attach(payer, own.url, child);
  expect(await attach(admin, others.url, child)).toEqual({ id: mediaIdOf(others.url), hash });
});

test('a burst stops at the hourly limit, for that account and that hour only', async () => {
  const { payer, admin, setNow } = await startFamilies({ now: '2026-03-02T01:00:00Z' });
  const dot = await canvas(2, 2).png().toBuffer();
  const replies = await Promise.all(
    Array.from({ length: UPLOADS_PER_HOUR.payer + 5 }, () => payer.upload('/media', dot)),
  );
  expect(replies.filter(({ status }) => status !== 201).map(({ status }) => status)).toEqual(
    Array(5).fill(429),
  );
  expect((await admin.upload('/media', dot)).status).toBe(201);
  setNow('2026-03-02T02:00:01Z');
  expect((await payer.upload('/media', dot)).status).toBe(201);
});

test('uploads never attached are cleared after a day', async () => {
  const { payer, child, attach, services, setNow } = await startFamilies({
    now: '2026-03-02T01:00:00Z',
  });
  const upload = async () => (await ok(payer.upload('/media', JPEG))).url;
  const [kept, abandoned] = [await upload(), await upload()];
  await attach(payer, kept, child);
  setNow('2026-03-03T01:00:01Z');
  const fresh = await upload();
  await clearUnattachedUploads(services);
  const replies = await Promise.all([kept, abandoned, fresh].map((url) => payer.get(url)));
  expect(replies.map(({ status }) => status)).toEqual([200, 404, 200]);
});
