import { statements } from './statements';

// The student's index holds direction and amount, so a balance is summed from it alone.
export const pocket = statements(`
  create table "pocketTransactions" (
    id text primary key,
    "studentId" text not null references students (id),
    direction text not null,
    amount bigint not null,
    note text not null,
    "reversesId" text references "pocketTransactions" (id),
    "createdBy" text not null references users (id),
    "createdAt" text not null
  );
  create index pocket_by_student on "pocketTransactions" ("studentId", "createdAt", id, direction, amount);
  create index pocket_by_time on "pocketTransactions" ("createdAt", id);
  create unique index pocket_reversed_once on "pocketTransactions" ("reversesId") where "reversesId" is not null
`);
