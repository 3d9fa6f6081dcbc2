import { z } from 'zod';

const commaSeparatedList = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  JWT_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string().min(1),
  CORS_ORIGINS: commaSeparatedList,
  TRUSTED_PROXIES: commaSeparatedList,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Parses environment variables with `schema`; the error names each invalid variable. */
export function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment) {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseConfig(environment) {
  const schema = configSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true });
  return parseEnvironment(schema, environment);
}
