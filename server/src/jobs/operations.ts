import type { Job } from './schedule';

export const operationsJobs: Job[] = [];
