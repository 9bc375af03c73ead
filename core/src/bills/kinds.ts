export const BILL_CATEGORIES = ['tuition', 'registration', 'other'] as const;
export type BillCategory = (typeof BILL_CATEGORIES)[number];

export const BILL_STATUSES = ['unpaid', 'pending', 'paid', 'overdue', 'void'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export const PAYMENT_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_METHODS = ['transfer', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const DISCOUNT_KINDS = ['percent', 'rupiah'] as const;
export type DiscountKind = (typeof DISCOUNT_KINDS)[number];
