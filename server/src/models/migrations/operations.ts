import { statements } from './statements';

export const operations = statements(`
  create table "backupState" (
    id integer primary key check (id = 1),
    "lastBackupAt" text,
    "lastFailed" integer not null,
    "claimedAt" text
  );
  insert into "backupState" values (1, null, 0, null)
`);
