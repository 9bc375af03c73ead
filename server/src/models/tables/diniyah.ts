import type { AttendanceMark } from '@pondok/core';

export interface DiniyahSessionRow {
  id: string;
  classGroup: string;
  subject: string;
  date: string;
  /** When attendance was first saved, which fixed the session's roll. */
  takenAt: string | null;
  createdBy: string;
  createdAt: string;
}

/** One student on a session's roll. */
export interface AttendanceRow {
  sessionId: string;
  studentId: string;
  /** The session's date, repeated so that a month is counted from one index. */
  date: string;
  /** Null for a student who was in the class but was left unmarked. */
  mark: AttendanceMark | null;
  markedBy: string;
  markedAt: string;
}

export interface GradeRow {
  id: string;
  studentId: string;
  subject: string;
  term: string;
  /** Folded, so that "Fiqih" and "fiqih" are one subject. */
  subjectKey: string;
  termKey: string;
  score: number;
  gradedBy: string;
  gradedAt: string;
}

export interface DiniyahTables {
  diniyahSessions: DiniyahSessionRow;
  attendance: AttendanceRow;
  grades: GradeRow;
}
