#!/usr/bin/env node
import { config } from 'dotenv';
import { runCommand } from './commands';
import { OperatorError } from './lib/operatorError';
import { isOutage } from './lib/outage';

/** What the operator can mend is one line; anything else is our fault, and keeps its stack. */
function explain(error: NodeJS.ErrnoException): string | undefined {
  if (isOutage(error)) return `The database cannot be used: ${error.message || error.code}`;
  if (error.syscall === 'listen') return `${error.message}. Set another PORT or HOST.`;
  return error instanceof OperatorError || error.syscall ? error.message : error.stack;
}

config({ quiet: true });

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(explain(error as Error));
  process.exit(1);
}
