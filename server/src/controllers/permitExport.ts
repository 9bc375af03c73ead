import {
  dateAt,
  minutesLateAt,
  wallClockAt,
  ZONE_LABELS,
  type api,
  type Language,
  type Permit,
  type School,
} from '@pondok/core';
import type { Answer, Call } from '../lib/call';
import { Refusal } from '../lib/refusal';
import { spreadsheet, type Column } from '../lib/spreadsheet';
import { readEveryPage } from '../models/paging';
import { searchPermits } from '../models/permitSearch';
import { readSchool } from '../models/school';

/** The app gives up on a request after 15 seconds. */
const MAX_EXPORT_ROWS = 30_000;

const en = {
  file: 'permits',
  name: 'Name',
  classGroup: 'Class',
  type: 'Type',
  status: 'Status',
  start: 'Leaves',
  deadline: 'Due back',
  back: 'Returned at',
  minutesLate: 'Minutes late',
  reason: 'Reason',
  collector: 'Collected by',
  phone: 'Phone',
  requested: 'Requested at',
  decidedBy: 'Decided by',
  note: 'Note',
  types: { leave: 'Leave', home: 'Home', sick: 'Sick' },
  statuses: {
    pending: 'Pending',
    approved: 'Approved',
    late: 'Late',
    returned: 'Returned',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
};

const WORDS: Record<Language, typeof en> = {
  en,
  id: {
    file: 'izin',
    name: 'Nama',
    classGroup: 'Kelas',
    type: 'Jenis',
    status: 'Status',
    start: 'Berangkat',
    deadline: 'Batas kembali',
    back: 'Kembali',
    minutesLate: 'Terlambat (menit)',
    reason: 'Alasan',
    collector: 'Penjemput',
    phone: 'Telepon',
    requested: 'Diajukan',
    decidedBy: 'Diputuskan oleh',
    note: 'Catatan',
    types: { leave: 'Izin keluar', home: 'Izin pulang', sick: 'Sakit' },
    statuses: {
      pending: 'Menunggu persetujuan',
      approved: 'Disetujui',
      late: 'Terlambat',
      returned: 'Sudah kembali',
      rejected: 'Ditolak',
      cancelled: 'Dibatalkan',
    },
  },
};

function columnsFor(words: typeof en, school: School, now: string): Column<Permit>[] {
  const zone = ZONE_LABELS[school.timezone] ?? school.timezone;
  const time = (title: string, field: Extract<keyof Permit, `${string}At`>): Column<Permit> => ({
    title: `${title} (${zone})`,
    width: 19,
    value: (permit) => permit[field] && wallClockAt(school, permit[field]).replace('T', ' '),
  });
  return [
    { title: 'NIS', width: 12, value: (permit) => permit.nis },
    { title: words.name, width: 28, value: (permit) => permit.studentName },
    { title: words.classGroup, width: 8, value: (permit) => permit.classGroup },
    { title: words.type, width: 12, value: (permit) => words.types[permit.type] },
    { title: words.status, width: 20, value: (permit) => words.statuses[permit.status] },
    time(words.start, 'startAt'),
    time(words.deadline, 'expectedReturnAt'),
    time(words.back, 'returnedAt'),
    { title: words.minutesLate, width: 16, value: (permit) => minutesLateAt(permit, now) || null },
    { title: words.reason, width: 36, value: (permit) => permit.reason },
    { title: words.collector, width: 22, value: (permit) => permit.collectorName },
    { title: words.phone, width: 16, value: (permit) => permit.collectorPhone },
    time(words.requested, 'requestedAt'),
    { title: words.decidedBy, width: 22, value: (permit) => permit.decidedByName },
    { title: words.note, width: 36, value: (permit) => permit.lastNote },
  ];
}

export async function exportPermits(
  call: Call<typeof api.exportPermits>,
): Answer<typeof api.exportPermits> {
  const { store, query, now } = call;
  const school = await readSchool(store.db);
  const words = WORDS[query.language];
  const name = `${words.file}-${dateAt(school, now)}.xlsx`;
  let rows = 0;
  const permits = await readEveryPage(async (request) => {
    const page = await searchPermits(store.db, call, { ...query, ...request });
    rows += page.items.length;
    if (rows > MAX_EXPORT_ROWS) throw new Refusal('too_many_permits');
    return page;
  });
  return spreadsheet(name, columnsFor(words, school, now), permits);
}
