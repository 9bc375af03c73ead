import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { createListener, urlOf } from './config/transport';
import { JOBS } from './jobs';
import { startJobs, type Job } from './jobs/schedule';
import type { Services } from './lib/call';
import { drainable } from './lib/drain';

/** Longer than a proxy keeps an idle connection, and than the app waits between two polls. */
const KEEP_ALIVE_MS = 65_000;

export interface Running {
  url: string;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop: () => Promise<void>;
}

export async function listen(
  services: Services,
  { before, jobs = JOBS }: { before?: RequestHandler; jobs?: Job[] } = {},
): Promise<Running> {
  const { settings } = services;
  const server = createListener(settings, createApp(services, before));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const drain = drainable(server);
  await once(server.listen(settings.port, settings.host), 'listening');
  const stopJobs = startJobs(services, jobs);
  return {
    url: urlOf(settings, (server.address() as AddressInfo).port),
    async stop() {
      await Promise.all([drain(), stopJobs()]);
      await services.store.close();
    },
  };
}

export function stopOnSignal({ stop }: Running): void {
  // Under npm one Ctrl-C arrives twice, and the second must not cut the first short.
  let stopping: Promise<void> | undefined;
  const shutDown = (): void => void (stopping ??= stop().then(() => process.exit(0)));
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, shutDown);
  // npm hands SIGTERM to a shell, and Debian's dies without passing it on.
  if (/^(start|serve|demo)$/.test(process.env.npm_lifecycle_event ?? '')) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && shutDown(), 250).unref();
  }
}
