import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts the built server (or another entry) as its own process, and waits until it serves. */
export async function spawnServer(env, entry = 'dist/server/main.js') {
  const child = spawn(process.execPath, [entry], { env: { ...process.env, ...env } });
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
