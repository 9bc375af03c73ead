import { api, shiftDate, termOn, type AttendanceMark } from '@pondok/core';
import type { Cast, Stage } from './stage';

const SUBJECTS = ['Fiqih', 'Nahwu', 'Tajwid', 'Aqidah', 'Akhlak'];
const MISSED: AttendanceMark[] = ['permitted', 'sick', 'absent'];

async function seedAttendance(stage: Stage, cast: Cast, classGroup: string): Promise<void> {
  const { act, dice, daysAgo, today } = stage;
  for (let days = 44; days >= 0; days -= 2) {
    const deed = { by: dice.pick(cast.teachers), at: daysAgo(days, '19:30') };
    const subject = SUBJECTS[(days / 2) % SUBJECTS.length]!;
    const { id } = await act(api.addSession, {
      ...deed,
      body: { classGroup, subject, date: shiftDate(today, -days) },
    });
    // Today's session is left for the visitor to take.
    if (days === 0) return;
    const roll = await act(api.getRoll, { ...deed, params: { id } });
    const marks = roll.items.map(({ studentId, startingMark }) => ({
      studentId,
      mark: startingMark === 'present' && dice.chance(0.1) ? dice.pick(MISSED) : startingMark,
    }));
    await act(api.markAttendance, { ...deed, params: { id }, body: { marks } });
  }
}

async function seedGrades(stage: Stage, cast: Cast, classGroup: string): Promise<void> {
  const { act, dice, daysAgo, today } = stage;
  const students = cast.students.filter((student) => student.classGroup === classGroup);
  for (const days of [185, 1]) {
    const term = termOn(shiftDate(today, -days));
    for (const subject of SUBJECTS) {
      const scores = students.map(({ id }) => ({ studentId: id, score: dice.between(62, 98) }));
      await act(api.saveGradeSheet, {
        by: cast.admin,
        at: daysAgo(days, '10:00'),
        body: { classGroup, subject, term, scores },
      });
    }
  }
}

export async function seedDiniyah(stage: Stage, cast: Cast): Promise<void> {
  for (const classGroup of new Set(cast.students.map((student) => student.classGroup))) {
    await seedAttendance(stage, cast, classGroup);
    await seedGrades(stage, cast, classGroup);
  }
}
