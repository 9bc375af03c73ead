import { statements } from './statements';

export const permits = statements(`
  create table permits (
    id text primary key,
    "studentId" text not null references students (id),
    type text not null,
    "startAt" text not null,
    "expectedReturnAt" text not null,
    reason text not null,
    "collectorName" text,
    "collectorPhone" text,
    status text not null,
    "requestedBy" text not null references users (id),
    "requestedAt" text not null,
    "decidedBy" text references users (id),
    "decidedAt" text,
    "returnedAt" text,
    "holidayId" text,
    "eventCount" integer not null
  );
  create unique index one_open_permit on permits ("studentId")
    where status in ('pending', 'approved', 'late');
  create index permits_running on permits ("expectedReturnAt", id, status, "startAt")
    where status in ('approved', 'late');
  create index permits_pending on permits ("requestedAt", id) where status = 'pending';
  create index permits_by_student on permits ("studentId", "startAt", id);
  create index permits_by_start on permits ("startAt", id, status, "returnedAt", "expectedReturnAt", type);
  create index permits_by_status on permits (status, "startAt", id, "returnedAt", "expectedReturnAt", type);
  create index permits_by_months_spanned on permits ((
    cast(substr(coalesce("returnedAt", "expectedReturnAt"), 1, 4) as integer) * 12
    + cast(substr(coalesce("returnedAt", "expectedReturnAt"), 6, 2) as integer)
    - cast(substr("startAt", 1, 4) as integer) * 12 - cast(substr("startAt", 6, 2) as integer)
  ));
  create index permits_by_holiday on permits ("holidayId", "studentId") where "holidayId" is not null;

  create table "permitEvents" (
    "permitId" text not null references permits (id),
    position integer not null,
    action text not null,
    at text not null,
    "by" text references users (id),
    note text,
    "expectedReturnAt" text not null,
    primary key ("permitId", position)
  )
`);
