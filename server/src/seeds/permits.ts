import { api, HOUR_MS, MINUTE_MS, shiftInstant, type PermitType, type Student } from '@pondok/core';
import { markLatePermits } from '../jobs/permits';
import type { Cast, Stage } from './stage';

const REASONS: Record<PermitType, string[]> = {
  leave: ['Membeli kitab', 'Periksa gigi', 'Mengurus kartu keluarga', 'Mengganti kacamata'],
  home: ['Pernikahan kakak', 'Menjenguk nenek', 'Akikah adik', 'Mengantar orang tua umrah'],
  sick: ['Demam, istirahat di rumah', 'Kontrol ke puskesmas', 'Batuk dan sesak'],
};
const REJECTIONS = ['Bertepatan dengan ujian', 'Baru saja pulang', 'Penjemput belum jelas'];
const HOLIDAY = { leaves: 100, back: 92 };

interface Trip {
  student: Student;
  type: PermitType;
  startAt: string;
  expectedReturnAt: string;
}

function runStatusJob({ services }: Stage, at: string): Promise<void> {
  return markLatePermits({ ...services, clock: () => at });
}

async function request(stage: Stage, cast: Cast, trip: Trip, at: string): Promise<{ id: string }> {
  const { student, ...fields } = trip;
  const { id } = await stage.act(api.requestPermit, {
    by: cast.guardian.studentIds.includes(student.id) ? cast.guardian : cast.admin,
    at,
    body: {
      ...fields,
      studentId: student.id,
      reason: stage.dice.pick(REASONS[trip.type]),
      collectorName: `${stage.dice.pick(['Bapak', 'Ibu'])} ${student.fullName.split(' ').pop()}`,
      // No Indonesian number starts with 000, so the demo's call button reaches nobody.
      collectorPhone: `000${student.nis}`,
    },
  });
  return { id };
}

async function grant(stage: Stage, cast: Cast, trip: Trip): Promise<{ id: string }> {
  const early = [trip.startAt, stage.now].sort()[0]!;
  const params = await request(stage, cast, trip, shiftInstant(early, -20 * HOUR_MS));
  const by = stage.dice.pick([cast.leader, ...cast.teachers]);
  await stage.act(api.approvePermit, { by, params, at: shiftInstant(early, -18.5 * HOUR_MS) });
  return params;
}

async function playPastTrip(
  stage: Stage,
  cast: Cast,
  student: Student,
  day: number,
): Promise<void> {
  const { act, dice, daysAgo } = stage;
  const type = dice.pick(['leave', 'leave', 'home', 'home', 'sick'] as const);
  const startAt = daysAgo(day, dice.pick(['08:00', '09:30', '13:00']));
  let deadline = daysAgo(day - (type === 'leave' ? 0 : dice.between(1, 2)), '17:00');
  const trip = { student, type, startAt, expectedReturnAt: deadline };
  if (dice.chance(0.1)) {
    const params = await request(stage, cast, trip, daysAgo(day + 1, '10:10'));
    const at = daysAgo(day + 1, '14:25');
    await (dice.chance(0.7)
      ? act(api.rejectPermit, {
          by: cast.leader,
          at,
          params,
          body: { reason: dice.pick(REJECTIONS) },
        })
      : act(api.cancelPermit, { by: cast.admin, at, params, body: { reason: 'Acara ditunda' } }));
    return;
  }
  const params = await grant(stage, cast, trip);
  const by = dice.pick(cast.teachers);
  if (type === 'sick' && dice.chance(0.4)) {
    const at = shiftInstant(deadline, -5 * HOUR_MS);
    deadline = shiftInstant(deadline, 24 * HOUR_MS);
    const body = { expectedReturnAt: deadline, reason: 'Belum pulih, ada surat dokter' };
    await act(api.extendPermit, { by, at, params, body });
  }
  const isLate = dice.chance(0.14);
  if (isLate) await runStatusJob(stage, shiftInstant(deadline, 5000));
  const minutes = isLate ? dice.between(15, 200) : -dice.between(5, 120);
  await act(api.returnPermit, { by, params, at: shiftInstant(deadline, minutes * MINUTE_MS) });
}

async function playHoliday(stage: Stage, { admin }: Cast): Promise<void> {
  const { act, daysAgo } = stage;
  await act(api.issueHoliday, {
    by: admin,
    at: daysAgo(HOLIDAY.leaves + 1, '09:00'),
    body: {
      startAt: daysAgo(HOLIDAY.leaves, '08:00'),
      expectedReturnAt: daysAgo(HOLIDAY.back, '17:00'),
      reason: 'Libur tengah semester',
    },
  });
  const { items } = await act(api.listAway, { by: admin, query: { limit: '200' } });
  const ids = items.map(({ id }) => id);
  const stragglers = ids.splice(-3);
  await act(api.returnPermits, { by: admin, at: daysAgo(HOLIDAY.back, '16:20'), body: { ids } });
  await runStatusJob(stage, shiftInstant(daysAgo(HOLIDAY.back, '17:00'), 5000));
  const at = daysAgo(HOLIDAY.back, '19:45');
  await act(api.returnPermits, { by: admin, at, body: { ids: stragglers } });
}

/** The guardian's second child is away; the first is left free for a visitor to request a permit. */
async function playToday(stage: Stage, cast: Cast): Promise<void> {
  const thisHour = `${stage.now.slice(0, 13)}:00:00.000Z`;
  const trip = (seat: number, type: PermitType, from: number, until: number): Trip => ({
    student: cast.students[seat]!,
    type,
    startAt: shiftInstant(thisHour, from * HOUR_MS),
    expectedReturnAt: shiftInstant(thisHour, until * HOUR_MS),
  });
  for (const late of [trip(13, 'home', -68, -20), trip(22, 'leave', -5, -1)]) {
    await grant(stage, cast, late);
    await runStatusJob(stage, shiftInstant(late.expectedReturnAt, 5000));
  }
  const granted = [
    trip(1, 'home', -24, 27),
    trip(16, 'leave', -2, 2),
    trip(27, 'leave', -1, 3),
    trip(34, 'sick', -28, 50),
    trip(41, 'home', 44, 96),
  ];
  for (const each of granted) await grant(stage, cast, each);
  const waiting = [trip(19, 'home', 42, 98), trip(30, 'leave', 20, 25), trip(45, 'sick', 2, 51)];
  for (const [index, each] of waiting.entries()) {
    await request(stage, cast, each, shiftInstant(stage.now, (index * 95 - 215) * MINUTE_MS));
  }
}

export async function seedPermits(stage: Stage, cast: Cast): Promise<void> {
  for (const [seat, student] of cast.students.entries()) {
    const longestStay = seat < 2 ? 35 : 80;
    let day = stage.dice.between(150, 180);
    for (; day > 8; day -= stage.dice.between(14, longestStay)) {
      const meetsHoliday = day < HOLIDAY.leaves + 6 && day > HOLIDAY.back - 3;
      if (!meetsHoliday) await playPastTrip(stage, cast, student, day);
    }
  }
  await playHoliday(stage, cast);
  await playToday(stage, cast);
}
