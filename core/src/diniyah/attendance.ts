import { z } from 'zod';

export const ATTENDANCE_MARKS = ['present', 'permitted', 'sick', 'absent'] as const;
export type AttendanceMark = (typeof ATTENDANCE_MARKS)[number];
export const markField = z.enum(ATTENDANCE_MARKS);

export const attendanceTallySchema = z.object({
  present: z.int(),
  permitted: z.int(),
  sick: z.int(),
  absent: z.int(),
  /** Taken while the student was in the class, including any in which they were left unmarked. */
  sessions: z.int(),
  /** 0–100 to one decimal, or null before the first session. */
  percent: z.number().nullable(),
});
export type AttendanceTally = z.output<typeof attendanceTallySchema>;

export function tallyAttendance(
  counts: readonly { mark: AttendanceMark | null; times: number }[],
): AttendanceTally {
  const tally = { present: 0, permitted: 0, sick: 0, absent: 0, sessions: 0 };
  for (const { mark, times } of counts) {
    if (mark) tally[mark] += times;
    tally.sessions += times;
  }
  const accountedFor = tally.present + tally.permitted + tally.sick;
  const percent = tally.sessions ? Math.round((1000 * accountedFor) / tally.sessions) / 10 : null;
  return { ...tally, percent };
}

/** Everyone starts as present, except a student who is away on a permit of this type. */
export function startingMarkFor(permitType: string | undefined): AttendanceMark {
  if (permitType === undefined) return 'present';
  return permitType === 'sick' ? 'sick' : 'permitted';
}
