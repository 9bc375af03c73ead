import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { seededDice } from '../src/seeds/dice';
import { ENDPOINTS, pathOf, sampleFor, send } from './samples';
import { startSchool } from './support/school';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 114);
// Values that a route's schema lets through reach the database, so more of those are sent.
const TRIES = { passing: 6, failing: 2 };

const base64 = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const NOBODYS_ID = '00000000-0000-4000-8000-000000000000';

const BAD_VALUES = [
  ...[
    null,
    true,
    false,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    [NOBODYS_ID],
    [NOBODYS_ID, NOBODYS_ID],
  ],
  ...[0, -1, 0.5, 30, 114, 1e9, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', "'", '%_\\', '=1+1', '__proto__', 'constructor', 'رَبِّ 🕌'],
  ...['x'.repeat(40), 'x'.repeat(5000), 'a '.repeat(50), 'NaN', NOBODYS_ID, `/media/${NOBODYS_ID}`],
  ...[
    '2026-02-30',
    '0000-00-00',
    '1970-01-01',
    '2199-12-31',
    '9999-12-31',
    '2026-13',
    '1970-01',
    '2199-12',
  ],
  ...['2026-02-30T00:00:00Z', '1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'],
];

const BAD_CURSORS = [
  ...['!', '\0', base64({}), base64([1, 2]), base64([null, null])],
  ...[1, 2, 3].flatMap((length) =>
    ['x', '\0', '1e999'].map((key) => base64(Array(length).fill(key))),
  ),
];

const BAD_JSON = [
  ...['', '{', 'null', '[]', '"text"', '{"amount":1e999}', '{"__proto__":{"role":"admin"}}'],
  `{"id":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  `${'{"body":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  JSON.stringify({ note: 'x'.repeat(1_100_000) }),
  Buffer.from([0xff, 0xfe, 0x00]),
].map((body) => ({ body, headers: {} }));

const BAD_HEADERS = [
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'unheard-of' },
  { 'content-type': 'application/json; charset=unheard-of' },
  { 'content-type': ';;' },
].map((headers) => ({ body: '{}', headers }));

const part = (disposition, content = 'x') =>
  `--cut\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const FILE_PART = 'name="file"; filename="a"';
const BAD_MULTIPART = [
  ...['', '--cut', '--cut\r\nno header\r\n\r\n', part(FILE_PART)],
  ...[
    ...[part(FILE_PART, ''), part(FILE_PART).repeat(2), part(FILE_PART, 'PK\x03\x04')],
    ...[part('name="other"; filename="a"'), part('name=""'), part('name="file"').repeat(50)],
    part('name="a[999999999][b]"'),
  ].map((parts) => `${parts}--cut--\r\n`),
]
  .map((body) => ({ body, headers: { 'content-type': 'multipart/form-data; boundary=cut' } }))
  .concat({ body: 'x', headers: { 'content-type': 'multipart/form-data' } });

/** Every field that the schema knows, and every place inside the sample's own values. */
function placesIn(value, schema?) {
  const own = typeof value === 'object' && value ? Object.keys(value) : [];
  const keys = Array.isArray(value)
    ? own.slice(0, 1)
    : [...Object.keys(schema?.shape ?? {}), ...own];
  return [...new Set(keys)].flatMap((key) => [
    [key],
    ...placesIn(value?.[key]).map((place) => [key, ...place]),
  ]);
}

function withValueAt(whole, [key, ...deeper], value) {
  const changed = deeper.length ? withValueAt(whole[key], deeper, value) : value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: changed });
}

function someOf(dice, items, count) {
  const left = [...items];
  return items.slice(0, count).map(() => left.splice(dice.between(0, left.length - 1), 1)[0]);
}

const asQueryText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Edits that each spoil one value of a good request. */
function spoilers(dice, endpoint, sample) {
  return ['query', 'body'].flatMap((side) =>
    placesIn(sample[side], endpoint[side]).flatMap((place) => {
      const values = side === 'body' ? BAD_VALUES : BAD_VALUES.map(asQueryText);
      const spoil = (value) => (good) => ({
        ...good,
        [side]: withValueAt(good[side], place, value),
      });
      if (place[0] === 'cursor') return BAD_CURSORS.map(spoil);
      const passes = (edit) => endpoint[side]?.safeParse(edit(sample)[side]).success;
      const edits = values.map(spoil);
      return [
        ...someOf(dice, edits.filter(passes), TRIES.passing),
        ...someOf(
          dice,
          edits.filter((edit) => !passes(edit)),
          TRIES.failing,
        ),
      ];
    }),
  );
}

function rawRequests(name, sample) {
  const { upload, body, query } = ENDPOINTS[name];
  const path = pathOf(name, sample);
  const good = { body: JSON.stringify(sample.body), headers: {} };
  const ids = sample.id ? [randomUUID(), 'x', '%00', '%E0%A4%A', '%27'] : [];
  const repeated = Object.keys(query?.shape ?? {}).map((key) => `${key}=1&${key}=2`);
  const queries = query ? [repeated.join('&'), 'q=%E0%A4%A', 'limit[a]=1&__proto__=1'] : [];
  const bodies = upload ? BAD_MULTIPART : body ? [...BAD_JSON, ...BAD_HEADERS] : [];
  return [
    ...ids.map((id) => ({ ...good, path: pathOf(name, { ...sample, id }) })),
    ...queries.map((text) => ({ ...good, path: `${path.split('?')[0]}?${text}` })),
    ...bodies.map((bad) => ({ ...bad, path })),
  ];
}

// A student account is tried too, since its ownership rules read the input first.
test.each(['admin', 'student'])(
  'bad input from the %s role never gives 500',
  async (role) => {
    const { url, admin, anyone, logged, addStudent, addAccount } = await startSchool();
    const dice = seededDice(SEED);
    async function expectNoFault(response, label) {
      const text = await response.text();
      expect
        .soft(response.status, `${label.slice(0, 600)}\n${logged.slice(-2).join('\n')}`)
        .toBeLessThan(500);
      if (response.status >= 400)
        expect.soft(text, label.slice(0, 600)).toMatch(/^\{"code":"\w+","message":"/);
    }

    for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
      if (role === 'student' && !endpoint.roles.includes(role)) continue;
      const student = await addStudent({ classGroup: name });
      const { token } = role === 'student' ? await addAccount(role, student) : admin;
      const scene = { url, adminToken: admin.token, caller: { role, token }, student };
      let sample = await sampleFor(name, scene);
      for (const { path, body, headers } of rawRequests(name, sample)) {
        const authorization = `Bearer ${sample.token ?? token}`;
        const request = { method: endpoint.method, body, headers: { ...headers, authorization } };
        await expectNoFault(await fetch(url + path, request), `${path} ${String(body)}`);
      }
      sample = await sampleFor(name, scene);
      for (const spoil of spoilers(dice, endpoint, sample)) {
        const { file: _, ...shown } = spoil(sample);
        const response = await send(url, name, spoil(sample), token);
        await expectNoFault(response, `${name} ${JSON.stringify(shown)}`);
        // An accepted write may have used its record up.
        if (response.ok && endpoint.method !== 'GET') {
          scene.student = role === 'student' ? student : await addStudent({ classGroup: name });
          sample = await sampleFor(name, scene).catch(() => sample);
        }
      }
    }

    // Whatever was accepted above must not break the reading of it.
    for (const [name, { method, path }] of Object.entries(ENDPOINTS)) {
      if (method !== 'GET' || path.includes(':')) continue;
      await expectNoFault(await send(url, name, {}, admin.token), name);
    }
    expect((await anyone.get('/health')).status).toBe(200);
  },
  600_000,
);
