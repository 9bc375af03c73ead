import { daysBetween } from '../time';
import type { BillStatus, PaymentStatus } from './kinds';

export interface BillBalance {
  paid: number;
  outstanding: number;
  /** What the proofs awaiting review claim. It reduces nothing. */
  pendingAmount: number;
}

export function billBalance(
  amount: number,
  payments: readonly { amount: number; status: PaymentStatus }[],
): BillBalance {
  const sumOf = (status: PaymentStatus): number =>
    totalAmount(payments.filter((payment) => payment.status === status));
  const paid = sumOf('confirmed');
  return { paid, outstanding: Math.max(0, amount - paid), pendingAmount: sumOf('pending') };
}

export function totalAmount(items: readonly { amount: number }[]): number {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}

export function billStatusOn(
  today: string,
  bill: BillBalance & { dueDate: string; voidedAt: string | null },
): BillStatus {
  if (bill.voidedAt) return 'void';
  if (bill.outstanding === 0) return 'paid';
  if (bill.pendingAmount > 0) return 'pending';
  return today > bill.dueDate ? 'overdue' : 'unpaid';
}

/** Such a bill keeps its amount and student, and cannot be voided. */
export function hasLivePayments(bill: BillBalance): boolean {
  return bill.paid > 0 || bill.pendingAmount > 0;
}

/** What a payment form offers: the part that no proof covers yet, or else the whole remainder. */
export function amountToOffer({ outstanding, pendingAmount }: BillBalance): number {
  return outstanding > pendingAmount ? outstanding - pendingAmount : outstanding;
}

export function isFutureTransfer(transferDate: string, today: string): boolean {
  return transferDate > today;
}

/** The first day overdue of each age of arrears. */
export const ARREARS_AGES = [1, 31, 61, 91] as const;

export function arrearsAgeOf(dueDate: string, today: string): number {
  const days = daysBetween(dueDate, today);
  return ARREARS_AGES.filter((first) => first <= days).pop() ?? 0;
}

export function formatReceiptNumber(receiptNumber: number): string {
  return `KW-${String(receiptNumber).padStart(6, '0')}`;
}
