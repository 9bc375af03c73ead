import { billNoticesJob } from './bills';
import { deliveryJob } from './delivery';
import { erasureJobs } from './erasure';
import { mediaJobs } from './media';
import { operationsJobs } from './operations';
import { permitsJobs } from './permits';
import type { Job } from './schedule';
import { upkeepJobs } from './upkeep';

export const JOBS: Job[] = [
  deliveryJob,
  billNoticesJob,
  ...upkeepJobs,
  ...permitsJobs,
  ...mediaJobs,
  ...erasureJobs,
  ...operationsJobs,
];
