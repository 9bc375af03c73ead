#!/usr/bin/env node
import { config } from 'dotenv';
import { serve } from './commands/serve';
import { readSettings } from './config/settings';
import { OperatorError } from './lib/operatorError';

config({ quiet: true });

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
