import { statements } from './statements';

export const diniyah = statements(`
  create table "diniyahSessions" (
    id text primary key,
    "classGroup" text not null,
    subject text not null,
    date text not null,
    "takenAt" text,
    "createdBy" text not null references users (id),
    "createdAt" text not null
  );
  create index diniyah_by_date on "diniyahSessions" (date, id);
  create index diniyah_by_class on "diniyahSessions" ("classGroup", date, id);

  create table attendance (
    "sessionId" text not null references "diniyahSessions" (id),
    "studentId" text not null references students (id),
    date text not null,
    mark text,
    "markedBy" text not null references users (id),
    "markedAt" text not null,
    primary key ("sessionId", "studentId")
  );
  create index attendance_by_student on attendance ("studentId", date, mark);

  create table grades (
    id text primary key,
    "studentId" text not null references students (id),
    subject text not null,
    term text not null,
    "subjectKey" text not null,
    "termKey" text not null,
    score integer not null,
    "gradedBy" text not null references users (id),
    "gradedAt" text not null
  );
  create unique index graded_once on grades ("studentId", "termKey", "subjectKey")
`);
