import path from 'node:path';
import { emailField, passwordField } from '@pondok/core';
import { z } from 'zod';
import { OperatorError } from '../lib/operatorError';

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.string().optional(),
    ADMIN_EMAIL: emailField.optional(),
    ADMIN_PASSWORD: passwordField.optional(),
  })
  .refine((values) => !values.ADMIN_EMAIL === !values.ADMIN_PASSWORD, {
    error: 'Set ADMIN_EMAIL and ADMIN_PASSWORD together',
  });

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  firstAdmin: { email: string; password: string } | undefined;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new OperatorError(z.prettifyError(result.error));
  const { PORT, HOST, DATA_DIR, DATABASE_URL, ADMIN_EMAIL, ADMIN_PASSWORD } = result.data;
  return {
    port: PORT,
    host: HOST,
    dataDir: path.resolve(DATA_DIR),
    databaseUrl: DATABASE_URL,
    firstAdmin:
      ADMIN_EMAIL && ADMIN_PASSWORD ? { email: ADMIN_EMAIL, password: ADMIN_PASSWORD } : undefined,
  };
}
