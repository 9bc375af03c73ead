import type { Notices } from './wording';

export const billsNotices = {} satisfies Notices;
