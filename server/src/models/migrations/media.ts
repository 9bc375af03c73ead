import { statements } from './statements';

// The large columns come last, so that SQLite reads the others without paging through them.
export const media = statements(`
  create table media (
    id text primary key,
    "uploadedBy" text not null references users (id),
    "uploadedAt" text not null,
    attached integer not null,
    hash text not null,
    type text not null,
    thumbnail bytea not null,
    bytes bytea not null
  );
  create index media_by_uploader on media ("uploadedBy", "uploadedAt");
  create index media_unattached on media ("uploadedAt") where attached = 0;

  create table "mediaLinks" (
    "mediaId" text not null references media (id) on delete cascade,
    "studentId" text not null references students (id),
    primary key ("mediaId", "studentId")
  );
  create index media_by_student on "mediaLinks" ("studentId")
`);
