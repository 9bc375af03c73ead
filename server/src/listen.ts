import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { JOBS } from './jobs';
import { startJobs, type Job } from './jobs/schedule';
import type { Services } from './lib/call';

export interface Running {
  url: string;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop: () => Promise<void>;
}

export async function listen(
  services: Services,
  { before, jobs = JOBS }: { before?: RequestHandler; jobs?: Job[] } = {},
): Promise<Running> {
  const { host, port } = services.settings;
  const server = createServer(createApp(services, before)).listen(port, host);
  await once(server, 'listening');
  const stopJobs = startJobs(services, jobs);
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      await Promise.all([once(server.close(), 'close'), stopJobs()]);
      await services.store.close();
    },
  };
}

export function stopOnSignal({ stop }: Running): void {
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void stop());
}
