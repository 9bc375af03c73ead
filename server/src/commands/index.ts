import { readSettings, type Settings } from '../config/settings';
import { OperatorError } from '../lib/operatorError';
import { packageVersion } from '../paths';
import { backup } from './backup';
import { moveToPostgres } from './moveToPostgres';
import { resetPassword } from './resetPassword';
import { restore } from './restore';
import { serve } from './serve';

interface Command {
  name: string;
  /** In brackets when it may be left out. */
  argument?: string;
  summary: string;
  run: (settings: Settings, argument: string) => Promise<void>;
}

const COMMANDS: Command[] = [
  { name: 'serve', summary: 'Serve the API and the web app (the default)', run: serve },
  { name: 'backup', argument: '[FILE]', summary: 'Back up, even while serving', run: backup },
  { name: 'restore', argument: 'FILE', summary: 'Restore into an empty DATA_DIR', run: restore },
  {
    name: 'reset-password',
    argument: 'EMAIL',
    summary: 'Give a locked-out account a temporary password',
    run: resetPassword,
  },
  {
    name: 'move-to-postgres',
    summary: 'Copy the school from DATA_DIR to DATABASE_URL',
    run: moveToPostgres,
  },
];

const USAGE = [
  'Usage:',
  ...COMMANDS.map(
    ({ name, argument = '', summary }) => `  pondok ${name} ${argument}`.padEnd(32) + summary,
  ),
  'Settings come from the environment or a .env file: see docs/going-live.md.',
].join('\n');

function accepts({ argument }: Command, given: string[]): boolean {
  if (given.length === 0) return !argument || argument.startsWith('[');
  return Boolean(argument) && given.length === 1 && !given[0]!.startsWith('-');
}

export async function runCommand([name = 'serve', ...given]: string[]): Promise<void> {
  if (name === 'help' || [name, ...given].some((word) => /^(-h|--help)$/.test(word))) {
    return console.log(USAGE);
  }
  if (name === '--version') return console.log(packageVersion());
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command || !accepts(command, given)) throw new OperatorError(USAGE);
  await command.run(readSettings(process.env), given[0]!);
}
