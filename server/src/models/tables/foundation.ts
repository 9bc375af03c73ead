import type {
  DepositGrade,
  DepositType,
  JuzTable,
  Language,
  NotificationKind,
  Role,
  School,
  Student,
} from '@pondok/core';
import type { Generated } from 'kysely';

/** 0 or 1 on both engines. */
export type Flag = number;

export interface SchoolRow {
  id: number;
  name: string;
  timezone: string;
  latitude: number | null;
  longitude: number | null;
  highland: Flag;
  calcMethod: School['calcMethod'];
  prayerOffsets: string;
  juzTable: JuzTable;
  bankAccounts: string;
  /** Rises whenever someone is renamed or erased, which outdates the cached replies that name them. */
  namesRevision: number;
}

export interface UserRow {
  id: string;
  email: string | null;
  passwordHash: string | null;
  role: Role;
  fullName: string;
  searchText: string;
  active: Flag;
  mustChangePassword: Flag;
  prayerNotify: Generated<Flag>;
  language: Language | null;
  pushToken: string | null;
  /** Counts deliveries to this inbox, so a phone can ask for what came after. */
  inboxPosition: Generated<number>;
  deletionRequestedAt: string | null;
  erasedAt: string | null;
  createdBy: string | null;
  createdAt: string;
}

export interface StudentRow {
  id: string;
  nis: string;
  fullName: string;
  /** The folded name and NIS: what lists search and sort by. */
  searchText: string;
  gender: Student['gender'];
  classGroup: string;
  active: Flag;
  startingJuz: number;
  currentJuz: number;
  ayahsMemorised: number;
  lastRecitedAt: string | null;
  /** The `Standing` as JSON, and the school settings it was derived under. */
  standing: string;
  standingBasis: string;
  /** Rises with every change to the student or their deposits. */
  revision: number;
  createdBy: string | null;
  createdAt: string;
}

export interface DepositRow {
  id: string;
  studentId: string;
  type: DepositType;
  juz: number;
  surah: number;
  ayahStart: number;
  endSurah: number | null;
  ayahEnd: number;
  grade: DepositGrade;
  note: string;
  recordedBy: string;
  recordedAt: string;
  replacesId: string | null;
  voidedAt: string | null;
  voidedBy: string | null;
  voidReason: string | null;
}

export interface NotificationRow {
  id: string;
  userId: string;
  position: number;
  kind: NotificationKind;
  studentId: string | null;
  subjectId: string | null;
  detail: string;
  createdAt: string;
  readAt: string | null;
  deliveredAt: string | null;
}

export interface FoundationTables {
  school: SchoolRow;
  users: UserRow;
  students: StudentRow;
  studentLinks: { userId: string; studentId: string; position: number };
  authSessions: { tokenHash: string; userId: string; expiresAt: string };
  failedSignIns: { attemptKey: string; failedAt: string };
  deposits: DepositRow;
  broughtInJuz: {
    id: string;
    studentId: string;
    juz: number;
    recordedBy: string;
    recordedAt: string;
    voidedBy: string | null;
    voidedAt: string | null;
  };
  notifications: NotificationRow;
}
