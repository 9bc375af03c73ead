import { statements } from './statements';

export const bills = statements(`
  create table "billRuns" (
    id text primary key,
    "studentId" text references students (id),
    "classGroup" text,
    category text not null,
    title text not null,
    amount bigint not null,
    "dueDate" text not null,
    month text not null,
    created integer not null,
    skipped integer not null,
    total bigint not null,
    "createdBy" text not null references users (id),
    "createdAt" text not null,
    "voidedAt" text
  );
  create index runs_by_time on "billRuns" ("createdAt", id);
  create index runs_by_month on "billRuns" (month);

  create table bills (
    id text primary key,
    "studentId" text not null references students (id),
    "runId" text references "billRuns" (id),
    category text not null,
    title text not null,
    amount bigint not null,
    discount bigint not null,
    "dueDate" text not null,
    month text not null,
    paid bigint not null,
    outstanding bigint not null,
    "pendingAmount" bigint not null,
    "createdBy" text not null references users (id),
    "createdAt" text not null,
    "voidedAt" text,
    "voidedBy" text references users (id),
    "voidReason" text
  );
  create index bills_by_student on bills ("studentId", "createdAt", id);
  create index bills_by_time on bills ("createdAt", id);
  create index bills_by_month on bills (month, "createdAt", id);
  create index bills_by_run on bills ("runId");
  create index bills_live on bills (month, "studentId", amount, paid, outstanding, "voidedAt")
    where "voidedAt" is null;
  create index bills_open on bills ("createdAt", id) where outstanding > 0;
  create index bills_owed on bills ("dueDate", "studentId", outstanding) where outstanding > 0;
  create index bills_pending on bills ("createdAt", id) where "pendingAmount" > 0;
  create index bills_voided on bills ("createdAt", id) where "voidedAt" is not null;

  create table "unannouncedBills" ("billId" text primary key references bills (id));

  create table "billEdits" (
    id text primary key,
    "billId" text not null references bills (id),
    "studentId" text not null references students (id),
    category text not null,
    title text not null,
    amount bigint not null,
    "dueDate" text not null,
    month text not null,
    "editedBy" text not null references users (id),
    "editedAt" text not null
  );
  create index edits_by_bill on "billEdits" ("billId");

  create table payments (
    id text primary key,
    "transferId" text not null,
    "billId" text not null references bills (id),
    "studentId" text not null references students (id),
    method text not null,
    amount bigint not null,
    "claimedAmount" bigint not null,
    "transferDate" text not null,
    "proofUrl" text,
    "proofHash" text,
    status text not null,
    "submittedBy" text not null references users (id),
    "submittedAt" text not null,
    "reviewedBy" text references users (id),
    "reviewedAt" text,
    "rejectReason" text,
    "reversedBy" text references users (id),
    "reversedAt" text,
    "receiptNumber" integer unique
  );
  create index payments_by_bill on payments ("billId");
  create index payments_by_transfer on payments ("transferId");
  create index payments_by_student on payments ("studentId", "submittedAt", id);
  create index payments_by_student_status on payments ("studentId", status, "submittedAt", id);
  create index payments_by_time on payments ("submittedAt", id);
  create index payments_by_status on payments (status, "submittedAt", id);
  create index payments_by_date on payments ("transferDate", id);
  create index payments_by_status_date on payments (status, "transferDate", id);
  create index payments_by_image on payments ("proofHash");

  create table "receiptCounter" (id integer primary key check (id = 1), last integer not null);
  insert into "receiptCounter" values (1, 0);

  create table discounts (
    id text primary key,
    "studentId" text not null references students (id),
    kind text not null,
    value bigint not null,
    note text not null,
    "setBy" text not null references users (id),
    "setAt" text not null,
    "endedBy" text references users (id),
    "endedAt" text
  );
  create unique index one_standing_discount on discounts ("studentId") where "endedAt" is null
`);
