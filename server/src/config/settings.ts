import path from 'node:path';
import { emailField, passwordField } from '@pondok/core';
import { z } from 'zod';
import { OperatorError } from '../lib/operatorError';

const addressList = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'List the proxy’s IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24',
      ),
    ),
  );

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z.url({ protocol: /^https$/, error: 'Give an https:// address' }).optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: addressList.optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Give a postgres:// address, or leave it out to use SQLite')
      .optional(),
    BACKUP_DIR: z.string().optional(),
    BACKUP_KEEP_DAYS: z.coerce.number().int().min(1).max(3650).default(30),
    ADMIN_EMAIL: emailField.optional(),
    ADMIN_PASSWORD: passwordField.optional(),
  })
  .refine((values) => !values.ADMIN_EMAIL === !values.ADMIN_PASSWORD, {
    error: 'Set ADMIN_EMAIL and ADMIN_PASSWORD together',
  })
  .refine((values) => !values.TLS_CERT === !values.TLS_KEY, {
    error: 'Set TLS_CERT and TLS_KEY together',
  });

export interface Settings {
  port: number;
  host: string;
  /** The address that people use, where it is not the one listened on. */
  publicUrl: string | undefined;
  tls: { certFile: string; keyFile: string } | undefined;
  /** The addresses of the HTTPS proxies in front of this server. */
  proxies: string[] | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  backupDir: string;
  backupKeepDays: number;
  firstAdmin: { email: string; password: string } | undefined;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new OperatorError(z.prettifyError(result.error));
  const { ADMIN_EMAIL, ADMIN_PASSWORD, TLS_CERT, TLS_KEY, ...values } = result.data;
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL && new URL(values.PUBLIC_URL).origin,
    tls: TLS_CERT && TLS_KEY ? { certFile: TLS_CERT, keyFile: TLS_KEY } : undefined,
    proxies: values.TRUST_PROXY,
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    backupDir: path.resolve(values.BACKUP_DIR ?? path.join(values.DATA_DIR, 'backups')),
    backupKeepDays: values.BACKUP_KEEP_DAYS,
    firstAdmin:
      ADMIN_EMAIL && ADMIN_PASSWORD ? { email: ADMIN_EMAIL, password: ADMIN_PASSWORD } : undefined,
  };
}
