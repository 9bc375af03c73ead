import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Blank, so that a developer's own environment or .env file cannot reach into a test. */
export const UNSET = Object.fromEntries(
  'PUBLIC_URL TLS_CERT TLS_KEY TRUST_PROXY DATABASE_URL BACKUP_DIR BACKUP_KEEP_DAYS ADMIN_EMAIL ADMIN_PASSWORD'
    .split(' ')
    .map((name) => [name, '']),
);

function launch(env, ...words) {
  return spawn(process.execPath, words, { env: { ...process.env, ...UNSET, ...env } });
}

/** Runs `pondok` with these arguments to its end. */
export async function pondok(env, ...words) {
  const child = launch(env, 'dist/server/main.js', ...words);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [status] = await once(child, 'close');
  return { status, output };
}

/** Starts the built server (or another entry) as its own process, and waits until it serves. */
export async function spawnServer(env, entry = 'dist/server/main.js') {
  const child = launch(env, entry);
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const served = /serving at (\S+)\n/.exec(output);
        if (served) resolve(served[1]);
      });
    }
    child.once('close', () => reject(new Error(`The server ended: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
