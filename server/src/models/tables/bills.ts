import type { BillCategory, DiscountKind, PaymentMethod, PaymentStatus } from '@pondok/core';

interface BillTerms {
  category: BillCategory;
  title: string;
  amount: number;
  dueDate: string;
  month: string;
}

export interface BillRunRow extends BillTerms {
  id: string;
  studentId: string | null;
  classGroup: string | null;
  created: number;
  skipped: number;
  total: number;
  createdBy: string;
  createdAt: string;
  voidedAt: string | null;
}

export interface BillRow extends BillTerms {
  id: string;
  studentId: string;
  runId: string | null;
  /** What a standing discount took off; `amount` is what was left. */
  discount: number;
  /** These three follow from the payments, and are rewritten in the transaction that changes one. */
  paid: number;
  outstanding: number;
  pendingAmount: number;
  createdBy: string;
  createdAt: string;
  voidedAt: string | null;
  voidedBy: string | null;
  voidReason: string | null;
}

/** A bill as it stood before an edit. */
export interface BillEditRow extends BillTerms {
  id: string;
  billId: string;
  studentId: string;
  editedBy: string;
  editedAt: string;
}

export interface PaymentRow {
  id: string;
  /** The id of the transfer's first payment, which for a single payment is its own. */
  transferId: string;
  billId: string;
  studentId: string;
  method: PaymentMethod;
  amount: number;
  claimedAmount: number;
  transferDate: string;
  proofUrl: string | null;
  proofHash: string | null;
  status: PaymentStatus;
  submittedBy: string;
  submittedAt: string;
  reviewedBy: string | null;
  reviewedAt: string | null;
  rejectReason: string | null;
  reversedBy: string | null;
  reversedAt: string | null;
  receiptNumber: number | null;
}

export interface DiscountRow {
  id: string;
  studentId: string;
  kind: DiscountKind;
  value: number;
  note: string;
  setBy: string;
  setAt: string;
  endedBy: string | null;
  endedAt: string | null;
}

export interface BillsTables {
  billRuns: BillRunRow;
  bills: BillRow;
  /** Bills of a run whose families have yet to be told. */
  unannouncedBills: { billId: string };
  billEdits: BillEditRow;
  payments: PaymentRow;
  receiptCounter: { id: number; last: number };
  discounts: DiscountRow;
}
