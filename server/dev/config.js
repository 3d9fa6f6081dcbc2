import path from 'node:path';
import { parseConfig } from '../src/config.js';

const DEFAULT_PORT = 3000;

/** Fills the settings that production requires with values for a local machine. */
export function createDevConfig(overrides = {}) {
  return parseConfig({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/trestle',
    // A phone on the same network must be able to connect.
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? DEFAULT_PORT}`,
    JWT_SECRET: 'development-only-secret-never-used-in-production',
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../media'),
    // The fake mail sender opens no connection.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'trestle@example.org',
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'warn',
    ...process.env,
    ...overrides,
  });
}
