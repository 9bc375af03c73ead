import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { ProblemCode } from '@pondok/core';
import { Refusal } from '../refusal';
import type { RosterReading } from './readRoster';

type Outcome = RosterReading | ProblemCode;

const THIS_FILE = fileURLToPath(import.meta.url);
const LOADER = THIS_FILE.endsWith('.ts') ? ['--import', 'tsx'] : [];
const TIME_LIMIT_MS = 12_000;

/**
 * Reads a roster in a process of its own. Parsing takes seconds of CPU, and one stray cell in a
 * sheet's far corner takes all the memory there is; neither may reach the server.
 *
 * This module is that process's entry too, so load it only with `import()`: the build then gives
 * it a file to itself.
 */
export async function readRosterApart(bytes: Buffer): Promise<RosterReading> {
  const outcome = await new Promise<Outcome>((resolve, reject) => {
    const reader = fork(THIS_FILE, {
      execArgv: [...LOADER, '--max-old-space-size=512'],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIME_LIMIT_MS,
      killSignal: 'SIGKILL',
    });
    reader.on('error', reject).once('message', (message) => {
      resolve(message as Outcome);
      reader.kill();
    });
    reader.once('exit', (code, signal) => {
      if (signal) resolve('roster_too_heavy');
      else reject(new Error(`The roster reader ended with ${code}`));
    });
    reader.send(bytes);
  });
  if (typeof outcome === 'string') throw new Refusal(outcome);
  return outcome;
}

if (process.argv[1] === THIS_FILE) {
  process.on('message', async (bytes: Buffer) => {
    const { readRosterFile } = await import('./readFile');
    const outcome: Outcome = await readRosterFile(bytes).catch((error) =>
      error instanceof Refusal ? error.code : 'roster_wrong_type',
    );
    process.send!(outcome);
  });
}
