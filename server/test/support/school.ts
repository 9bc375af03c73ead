import { onTestFinished } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { makeFirstAdmin } from '../../src/controllers/setup';
import { listen } from '../../src/listen';
import { migrate } from '../../src/models/migrate';
import { openStore } from '../../src/models/openStore';
import { createServices } from '../../src/services';
import { ADMIN, peopleOf } from './client';
import { emptyDatabase } from './database';

export { ok } from './client';

/** The real server on a real, empty database, for one test. No job runs unless the test runs it. */
export async function startServer(extraEnv = {}) {
  const database = await emptyDatabase();
  const settings = readSettings({ ...database.env, ...extraEnv });
  const store = await openStore(settings);
  await migrate(store);
  const logged = [];
  let frozenAt;
  const services = createServices(settings, store, {
    log: (line) => logged.push(line),
    clock: () => new Date(frozenAt ?? Date.now()).toISOString(),
  });
  await makeFirstAdmin(services);
  const running = await listen(services, { jobs: [] });
  onTestFinished(async () => {
    await running.stop();
    await database.discard();
  });
  return {
    url: running.url,
    services,
    logged,
    /** Stops the server's clock at an instant. Sessions end after 60 idle days of it. */
    setNow: (instant) => void (frozenAt = instant),
  };
}

export async function startSchool({ now, env }: { now?: string; env?: object } = {}) {
  const server = await startServer({
    ADMIN_EMAIL: ADMIN.email,
    ADMIN_PASSWORD: ADMIN.password,
    ...env,
  });
  server.setNow(now);
  return { ...server, ...(await peopleOf(server.url)) };
}
