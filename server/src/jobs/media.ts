import type { Job } from './schedule';

export const mediaJobs: Job[] = [];
