import type { Job } from './schedule';

export const permitsJobs: Job[] = [];
