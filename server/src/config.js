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
  TRUSTED_PROXIES: commaSeparatedList.prefault('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_GATEWAY_USERNAME: z.string().min(1).optional(),
  SMS_GATEWAY_PASSWORD: z.string().min(1).optional(),
  SMS_FROM: z.string().min(1).optional(),
  SMS_WEBHOOK_SECRET: z.string().min(32).optional(),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SEND_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
  DAILY_EMAIL_CODE_LIMIT: z.coerce.number().int().min(1).default(10_000),
  DAILY_SMS_CODE_LIMIT: z.coerce.number().int().min(1).default(1000),
  APPLE_CLIENT_IDS: commaSeparatedList,
  GOOGLE_CLIENT_IDS: commaSeparatedList,
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  APPLE_KEY_ID: z.string().min(1).optional(),
  // Many process managers cannot hold a line break in a variable.
  APPLE_PRIVATE_KEY: z
    .string()
    .trim()
    .startsWith('-----BEGIN PRIVATE KEY-----')
    .transform((key) => key.replaceAll('\\n', '\n'))
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaSeparatedList.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
    ),
  ),
});

const SMS_SETTING_NAMES = Object.keys(configSchema.shape).filter((name) => name.startsWith('SMS_'));

function hasConsistentSmsSettings(config) {
  const isSet = (name) => config[name] !== undefined;
  return SMS_SETTING_NAMES.every(isSet) || !SMS_SETTING_NAMES.some(isSet);
}

function hasConsistentAppleKey({ APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY }) {
  return APPLE_PRIVATE_KEY ? Boolean(APPLE_TEAM_ID && APPLE_KEY_ID) : !APPLE_KEY_ID;
}

/** Parses environment variables with `schema`; the error names each invalid variable. */
function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment) {
  const schema = configSchema
    .refine(hasConsistentSmsSettings, `Expected all or none of ${SMS_SETTING_NAMES.join(', ')}`)
    .refine(
      hasConsistentAppleKey,
      'APPLE_KEY_ID and APPLE_PRIVATE_KEY need each other and APPLE_TEAM_ID',
    );
  return parseEnvironment(schema, environment);
}

export function parseDatabaseConfig(environment) {
  const schema = configSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true });
  return parseEnvironment(schema, environment);
}
