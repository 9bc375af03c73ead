import { statements } from './statements';

export const safekeeping = statements(`
  create table "safekeepingItems" (
    id text primary key,
    "studentId" text not null references students (id),
    description text not null,
    "photoUrl" text,
    status text not null,
    "receivedBy" text not null references users (id),
    "receivedAt" text not null,
    "returnedBy" text references users (id),
    "returnedAt" text
  );
  create index items_by_student on "safekeepingItems" ("studentId", "receivedAt", id);
  create index items_held on "safekeepingItems" ("receivedAt", id) where status = 'held';
  create index items_by_time on "safekeepingItems" ("receivedAt", id)
`);
