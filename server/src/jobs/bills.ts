import { MINUTE_MS } from '@pondok/core';
import { announceWaitingBills } from '../controllers/billNotices';
import type { Job } from './schedule';

export const billNoticesJob: Job = {
  name: 'bill notices',
  everyMs: MINUTE_MS,
  run: ({ store, clock }) => announceWaitingBills(store, clock()),
};
