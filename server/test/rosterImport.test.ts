import { EXCEL_TYPE } from '@pondok/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readRosterFile } from '../src/lib/roster/readFile';
import { ok, startSchool } from './support/school';

// An invented class.
const STUDENTS = [
  { nis: '0071', fullName: "Ma'ruf Uji", gender: 'male', classGroup: '8A' },
  { nis: '0072', fullName: 'Renée Uji, S.', gender: 'female', classGroup: '8B' },
];
const HEADINGS = ['NIS', 'Nama', 'Jenis Kelamin', 'Kelas'];
const ROWS = [
  ['0071', 'Ma’ruf Uji', 'L', '8A'],
  ['0072', 'Renée Uji, S.', 'P', '8B'],
];

const csv = (rows, separator = ';', end = '\r\n') =>
  rows.map((cells) => cells.join(separator)).join(end);
const workbook = (...sheets) =>
  writeExcelFile(sheets.map((data, index) => ({ sheet: `Lembar ${index + 1}`, data }))).toBuffer();
const read = async (file) => readRosterFile(Buffer.from(await file));
const faultsOf = ({ errors }) => errors.map(({ row, field, code }) => [row, field, code]);
const manyRows = (count) => Array.from({ length: count }, (_, n) => [`N${n}`, 'Uji', 'L', '7A']);

async function editPart(file, name, edit) {
  const parts = unzipSync(await file);
  return zipSync({ ...parts, [name]: strToU8(edit(strFromU8(parts[name]))) });
}

describe('one roster, however it was saved', () => {
  const table = [HEADINGS, ...ROWS];
  const quoted = table.map((cells) => cells.map((cell) => `"${cell}"`));
  test.each(
    Object.entries({
      commas: () => csv(quoted, ',', '\n'),
      'tabs and old Mac line ends': () => csv(table, '\t', '\r'),
      'mixed line ends': () => csv(table).replace('\r\n', '\n'),
      'a byte-order mark': () => `\ufeff${csv(table)}`,
      'Windows-1252': () => iconv.encode(csv(table), 'win1252'),
      'UTF-16': () => iconv.encode(csv(table, '\t'), 'utf16'),
      'titles with another separator': () => `${'Desa, Kota, Provinsi\n'.repeat(12)}${csv(table)}`,
      'English headings in another order': () =>
        'CLASS|gender|Phone|Full_Name|Student ID\n8a|Male|1|Ma’ruf Uji|0071\n8b|f|2|Renée Uji, S.|0072',
      'guarded zeros and pasted spaces': () =>
        `${csv([HEADINGS])}\n'0071; Ma’ruf\u00a0 Uji\u200b;laki laki;8A\n="0072";Rene\u0301e Uji, S.;Putri ;8B`,
      'empty rows, repeated headings, a total and signatures': () =>
        csv([
          ...[[], HEADINGS, ['(1)', '(2)', '(3)', '(4)'], ROWS[0], ['', ''], HEADINGS, ROWS[1]],
          ...[
            ['Jumlah', '2'],
            ['', 'Kota, 1 Juli 2026'],
            ['', 'Mengetahui,'],
            ['', 'Kepala Pondok'],
          ],
        ]),
      'the year and the section apart': () =>
        'NISN;Nama;L/P;Kelas;Rombel\n0071;Ma’ruf Uji;L;8;A\n0072;Renée Uji, S.;P;8;8B',
      'a sheet for each class, and one of notes': () =>
        workbook([['Petunjuk'], ['Isi L atau P']], [HEADINGS, ROWS[0]], [HEADINGS, ROWS[1]]),
      'headings on two rows': () =>
        workbook([
          ['Nomor', null, 'Nama', 'JK', 'Tingkat - Rombel', 'Ayah'],
          ['NISN', 'Induk', null, null, null, 'Nama'],
          ...ROWS.map(([nis, name, gender, group]) => [
            ...[`9${nis}`, nis, name, gender, `Kelas 8 – ${group}`, 'Ayah Uji'],
          ]),
        ]),
      'numbers shown with zeros': () =>
        workbook([
          HEADINGS,
          ...ROWS.map(([nis, ...rest]) => [{ value: Number(nis), format: '0000' }, ...rest]),
        ]),
    }),
  )('%s', async (_, file) => {
    const { entries, errors } = await read(file());
    expect(errors).toEqual([]);
    expect(entries.map(({ student }) => student)).toEqual(STUDENTS);
  });
});

test('each fault is named, on the row that the spreadsheet shows', async () => {
  const rows = [
    ...[['Daftar'], [], HEADINGS, ['1', '"Dua\nBaris"', 'L', '7A'], ['2', '', 'X', '7A']],
    ...[[], ['1', 'Uji', 'P', '7-Jan'], ['1,21235E+17', 'ZaÃ©', 'P', 'k'.repeat(41)]],
  ];
  expect(faultsOf(await read(csv(rows)))).toEqual([
    [5, 'fullName', 'required'],
    [5, 'gender', 'roster_bad_gender'],
    [7, 'classGroup', 'roster_became_date'],
    [7, 'nis', 'roster_nis_twice'],
    [8, 'nis', 'roster_nis_rounded'],
    [8, 'fullName', 'roster_garbled'],
    [8, 'classGroup', 'too_long'],
  ]);
  expect(faultsOf(await read('Judul\nNIS,Nama,Nama,JK\n1,a,b,L'))).toEqual([
    [2, 'fullName', 'roster_column_twice'],
    [2, 'classGroup', 'roster_column_missing'],
  ]);
  expect(faultsOf(await read('NIS,JK,Kelas,Data Ayah,\n,,,NIK,Nama\n1,L,7A,2,a'))).toEqual([
    [1, 'fullName', 'roster_column_missing'],
  ]);
  expect(faultsOf(await read(csv([HEADINGS, ['1', '"Uji', 'L', '7A'], ROWS[0]])))).toEqual([
    [2, null, 'roster_open_quote'],
  ]);
});

test('a workbook’s faults name their sheet, and a class without headings is not passed over', async () => {
  const rounded = [121235780001240000, 'Uji', 'L', '7A'];
  const { errors } = await read(workbook([HEADINGS, [], rounded], ROWS));
  expect(errors[0]).toMatchObject({ sheet: 'Lembar 1', row: 3, code: 'roster_nis_rounded' });
  expect(errors[1].message).toBe('[Lembar 2] NIS: No column has this heading');
});

test('a preview saves nothing, an import saves, and another moves classes up', async () => {
  const { admin } = await startSchool();
  const send = (rows, query = '') =>
    ok(admin.upload(`/students/import${query}`, csv([HEADINGS, ...rows])));
  const preview = await send(ROWS, '?preview=true');
  expect(preview).toMatchObject({ created: 2, updated: 0, errors: [] });
  expect(await admin.all('/students')).toEqual([]);
  expect(await send(ROWS)).toEqual(preview);
  const [first, second] = await admin.all('/students');
  expect([first, second]).toMatchObject(STUDENTS);

  const passage = { type: 'ghaib', surah: 114, ayahStart: 1, ayahEnd: 6, grade: 'A' };
  await ok(admin.post('/deposits', { studentId: first.id, ...passage }));
  await ok(admin.patch(`/students/${second.id}`, { classGroup: 'Ula' }));
  expect(
    await send([
      ['0073', 'Baru', 'L', 'ULA'],
      ['0071', 'Makruf', 'L', '9A'],
    ]),
  ).toMatchObject({
    created: 1,
    updated: 1,
    unlisted: 1,
    changes: [{ classGroup: '9A', before: { classGroup: '8A' } }, { classGroup: 'Ula' }],
  });
  expect(await admin.all('/students?q=makruf')).toMatchObject([
    { id: first.id, classGroup: '9A', ayahsMemorised: 6 },
  ]);
});

test('one bad row, or zeros that Excel dropped, and nothing is saved', async () => {
  const { admin, addStudent } = await startSchool();
  await addStudent(STUDENTS[0]);
  const file = csv([HEADINGS, ROWS[1], ['71', 'Ma’ruf Uji', 'L', '9A']]);
  expect(await ok(admin.upload('/students/import', file))).toMatchObject({
    created: 0,
    errors: [{ row: 3, code: 'roster_zeros_lost', value: '0071' }],
  });
  expect(await admin.all('/students')).toMatchObject([STUDENTS[0]]);
});

test('two imports at once add each student once', async () => {
  const { admin } = await startSchool();
  const files = [manyRows(250), manyRows(250).reverse()].map((rows) => csv([HEADINGS, ...rows]));
  await Promise.all(files.map((file) => ok(admin.upload('/students/import', file))));
  expect(await admin.all('/students?limit=200')).toHaveLength(250);
});

test('the template’s cells are text, and it imports once filled in', async () => {
  const { admin } = await startSchool();
  for (const language of ['id', 'en']) {
    const { body, headers } = await admin.get(`/students/import/template?language=${language}`);
    expect(headers.get('content-type')).toBe(EXCEL_TYPE);
    await expect(read(body)).rejects.toMatchObject({ code: 'roster_empty' });
    const typed = [...ROWS[0]];
    const filled = editPart(body, 'xl/worksheets/sheet1.xml', (sheet) =>
      sheet.replace(
        /<c (r="[A-D]2" s="\d+")[^>]*?(\/>|>.*?<\/c>)/g,
        (_, cell) => `<c ${cell} t="inlineStr"><is><t>${typed.shift()}</t></is></c>`,
      ),
    );
    expect((await read(filled)).entries).toMatchObject([{ student: STUDENTS[0] }]);
  }
});

test('20,000 rows are the most', async () => {
  expect((await read(csv([HEADINGS, ...manyRows(20_000)]))).entries).toHaveLength(20_000);
  await expect(read(csv([HEADINGS, ...manyRows(20_001)]))).rejects.toMatchObject({
    code: 'roster_too_many_rows',
  });
});

test('files that are too large or no roster are refused, and the server lives', async () => {
  const { admin } = await startSchool();
  const good = await workbook([HEADINGS, ...ROWS]);
  const farCorner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  const refusals = [
    [Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 413, 'too_large'],
    [
      zipSync({ 'a.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 }),
      413,
      'roster_too_heavy',
    ],
    [
      await editPart(good, 'xl/worksheets/sheet1.xml', (xml) =>
        xml.replace('</sheetData>', farCorner),
      ),
      413,
      'roster_too_heavy',
    ],
    [good.subarray(0, 900), 415, 'roster_wrong_type'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 415, 'roster_old_excel'],
    ['%PDF-1.7', 415, 'roster_wrong_type'],
    ['', 422, 'roster_empty'],
  ];
  for (const [file, status, code] of refusals) {
    expect(await admin.upload('/students/import', file)).toMatchObject({ status, body: { code } });
  }
  expect(await ok(admin.upload('/students/import', good))).toMatchObject({ created: 2 });
});
