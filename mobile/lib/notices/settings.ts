import type { Notices } from './wording';

export const settingsNotices = {} satisfies Notices;
