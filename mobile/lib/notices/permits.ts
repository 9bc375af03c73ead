import type { Notices } from './wording';

export const permitsNotices = {} satisfies Notices;
