import { setTimeout } from 'node:timers/promises';
import type { Services } from '../lib/call';
import { describeFault } from '../middleware/errors';

/** Runs at start-up and then at each interval. It must be safe for two servers to run it at once. */
export interface Job {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<void>;
}

/** Returns the way to stop, which waits for the runs under way. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map(async ({ name, everyMs, run }) => {
    while (!stopping.signal.aborted) {
      await run(services).catch((error) => services.log(`job ${name}: ${describeFault(error)}`));
      await setTimeout(everyMs, undefined, { signal: stopping.signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
