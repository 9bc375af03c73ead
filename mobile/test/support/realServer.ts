import { runInThisContext } from 'node:vm';
import { ADMIN, peopleOf } from '../../../server/test/support/client';
import { emptyDatabase } from '../../../server/test/support/database';
import { spawnServer } from '../../../server/test/support/process';

// jest-expo puts stubs in place of these; Node's own are in the outer context.
const node = runInThisContext('({ fetch, AbortController, FormData, Blob, URL })');

/** The built server as its own process, with the app pointed at it. */
export async function startRealServer() {
  for (const [name, value] of Object.entries(node))
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  const database = await emptyDatabase({ postgres: false });
  const env = { ...database.env, ADMIN_EMAIL: ADMIN.email, ADMIN_PASSWORD: ADMIN.password };
  const server = await spawnServer(env, require.resolve('../../../dist/server/main.js'));
  process.env.EXPO_PUBLIC_API_URL = server.url;
  return {
    ...(await peopleOf(server.url)),
    async stop() {
      await server.stop('SIGKILL');
      await database.discard();
    },
  };
}
