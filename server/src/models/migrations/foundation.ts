import { statements } from './statements';

export const foundation = statements(`
  create table school (
    id integer primary key check (id = 1),
    name text not null,
    timezone text not null,
    latitude double precision,
    longitude double precision,
    highland integer not null,
    "calcMethod" text not null,
    "prayerOffsets" text not null,
    "juzTable" text not null,
    "bankAccounts" text not null,
    "namesRevision" integer not null
  );
  insert into school values (1, 'Pondok', 'Asia/Jakarta', null, null, 0, 'kemenag', '{}', 'kemenag', '[]', 0);

  create table users (
    id text primary key,
    email text unique,
    "passwordHash" text,
    role text not null,
    "fullName" text not null,
    "searchText" text not null,
    active integer not null,
    "mustChangePassword" integer not null,
    "prayerNotify" integer not null default 1,
    language text,
    "pushToken" text,
    "inboxPosition" integer not null default 0,
    "deletionRequestedAt" text,
    "erasedAt" text,
    "createdBy" text,
    "createdAt" text not null
  );
  create index users_by_name on users ("searchText", id);
  create index users_by_role on users (role, active);

  create table students (
    id text primary key,
    nis text not null unique,
    "fullName" text not null,
    "searchText" text not null,
    gender text not null,
    "classGroup" text not null,
    active integer not null,
    "startingJuz" integer not null,
    "currentJuz" integer not null,
    "ayahsMemorised" integer not null,
    "lastRecitedAt" text,
    "standingBasis" text not null,
    revision integer not null,
    "createdBy" text,
    "createdAt" text not null,
    standing text not null
  );
  create index students_by_name on students ("searchText", id);
  create index students_by_class on students ("classGroup", "searchText", id);

  create table "studentLinks" (
    "userId" text not null references users (id),
    "studentId" text not null references students (id),
    position integer not null,
    primary key ("userId", "studentId")
  );
  create index links_by_student on "studentLinks" ("studentId");

  create table "authSessions" (
    "tokenHash" text primary key,
    "userId" text not null references users (id),
    "expiresAt" text not null
  );
  create index sessions_by_user on "authSessions" ("userId");

  create table "failedSignIns" ("attemptKey" text not null, "failedAt" text not null);
  create index failures_by_key on "failedSignIns" ("attemptKey", "failedAt");

  create table deposits (
    id text primary key,
    "studentId" text not null references students (id),
    type text not null,
    juz integer not null,
    surah integer not null,
    "ayahStart" integer not null,
    "endSurah" integer,
    "ayahEnd" integer not null,
    grade text not null,
    note text not null,
    "recordedBy" text not null references users (id),
    "recordedAt" text not null,
    "replacesId" text,
    "voidedAt" text,
    "voidedBy" text references users (id),
    "voidReason" text
  );
  create index deposits_by_student on deposits ("studentId", "recordedAt", id);
  create index deposits_by_time on deposits ("recordedAt", id);
  create index deposits_by_type on deposits (type, "recordedAt");
  create index deposits_by_juz on deposits (juz, "recordedAt");

  create table "broughtInJuz" (
    id text primary key,
    "studentId" text not null references students (id),
    juz integer not null,
    "recordedBy" text not null references users (id),
    "recordedAt" text not null,
    "voidedBy" text references users (id),
    "voidedAt" text
  );
  create unique index brought_in_once on "broughtInJuz" ("studentId", juz) where "voidedAt" is null;

  create table notifications (
    id text primary key,
    "userId" text not null references users (id),
    position integer not null,
    kind text not null,
    "studentId" text references students (id),
    "subjectId" text,
    detail text not null,
    "createdAt" text not null,
    "readAt" text,
    "deliveredAt" text
  );
  create index inbox on notifications ("userId", "createdAt", id);
  create index inbox_unread on notifications ("userId", position) where "readAt" is null;
  create index notifications_by_student on notifications ("studentId", kind);
  create index notifications_undelivered on notifications (id) where "deliveredAt" is null
`);
