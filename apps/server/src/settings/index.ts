import { resolve } from 'node:path';
import * as z from 'zod';
import { httpUrl, readSettings, type Env } from './read';

const portError = 'must be a whole number from 0 to 65535';

const variables = {
  PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(0, portError)
    .max(65535, portError)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrl.optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

/** The server's own settings. Each provider's are read beside its adapter. */
export function loadSettings(env: Env) {
  const given = readSettings(env, variables);
  return {
    port: given.PORT,
    host: given.HOST,
    publicUrl: given.PUBLIC_URL,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    contactEmail: given.CONTACT_EMAIL ?? null,
    rateLimits: given.RATE_LIMITS === 'on',
    logLevel: given.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof loadSettings>;
