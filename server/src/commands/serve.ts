import type { Settings } from '../config/settings';
import { makeFirstAdmin } from '../controllers/setup';
import { listen, stopOnSignal } from '../listen';
import { migrate } from '../models/migrate';
import { openStore } from '../models/openStore';
import { hasAnyUser } from '../models/users';
import { createServices } from '../services';

export async function serve(settings: Settings): Promise<void> {
  const store = await openStore(settings);
  await migrate(store);
  const services = createServices(settings, store);
  await makeFirstAdmin(services);
  const running = await listen(services);
  stopOnSignal(running);
  if (!(await hasAnyUser(store.db))) {
    console.log(
      `Set up your school with this one-time link:\n  ${running.url}/app/setup?code=${services.setupCode}`,
    );
  }
  console.log(`Pondok is serving at ${running.url}`);
}
