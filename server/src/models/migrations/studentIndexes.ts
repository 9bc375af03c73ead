import { statements } from './statements';

// Over the years one student's rows scatter through the file, a page each, while their index entries
// stay together. So these indexes carry what the student's screens total or filter by. None carries
// personal text, which erasure must be able to zero where it lies.
export const studentIndexes = statements(`
  drop index deposits_by_student;
  create index deposits_by_student on deposits (
    "studentId", "recordedAt", id, type, juz, surah, "ayahStart", "endSurah", "ayahEnd", grade,
    "recordedBy", "replacesId", "voidedAt", "voidedBy", (length(note))
  );
  drop index deposits_by_type;
  drop index deposits_by_juz;
  create index deposits_by_kind on deposits (juz, type, "recordedAt", id);

  drop index bills_by_student;
  create index bills_by_student on bills (
    "studentId", "createdAt", id, month, amount, paid, outstanding, "voidedAt"
  );
  drop index bills_open;
  create index bills_open on bills ("createdAt", id, "dueDate", "pendingAmount") where outstanding > 0;

  drop index payments_by_student;
  drop index payments_by_student_status;
  create index payments_by_student on payments (
    "studentId", "submittedAt", id, status, "transferDate", amount, "claimedAmount"
  );
  create index payments_waiting on payments ("submittedBy", status, "proofUrl") where status = 'pending';

  drop index permits_by_student;
  create index permits_by_student on permits (
    "studentId", "startAt", id, type, status, "expectedReturnAt", "returnedAt"
  );
  create index permits_with_contact on permits ("studentId", "startAt") where "collectorPhone" <> '';
  create index permits_by_type on permits (type, "startAt", id, status, "returnedAt", "expectedReturnAt")
`);
