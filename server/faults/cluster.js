import { systemClock } from '../src/adapters/clock.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { createTokenSigner } from '../src/modules/authSessions/tokenSigner.js';
import { startDatabaseProxy } from '../test/support/databaseProxy.js';
import { createTemporaryStorage } from '../test/support/temporaryStorage.js';
import { startMailReceiver, startPushReceiver } from './receivers.js';
import { ServiceProcess } from './serviceProcess.js';

export const APPLICATION_NAME = 'trestle-faults';
export const PUBLIC_HOST = 'trestle.example.org';

/**
 * Prepares two API processes and two workers, which reach a new database through a proxy. `pool`
 * connects directly, and the result serves as the `server` of the test fixtures.
 */
export async function createCluster() {
  const { config, removeStorage } = await createTemporaryStorage();
  const pool = createPool(config);
  await migrateDatabase(pool);

  const databaseProxy = await startDatabaseProxy(config.DATABASE_URL);
  const mailReceiver = await startMailReceiver();
  const pushReceiver = await startPushReceiver();
  const environment = {
    DATABASE_URL: databaseProxy.url,
    PGAPPNAME: APPLICATION_NAME,
    PORT: '0',
    PUBLIC_URL: `https://${PUBLIC_HOST}`,
    JWT_SECRET: config.JWT_SECRET,
    MEDIA_DIRECTORY: config.MEDIA_DIRECTORY,
    MAIL_FROM: config.MAIL_FROM,
    SMTP_URL: mailReceiver.url,
    PUSH_RELAY_URL: pushReceiver.url,
  };
  const apis = ['api', 'api'].map((name) => new ServiceProcess(name, environment));
  const workers = ['worker', 'worker'].map((name) => new ServiceProcess(name, environment));
  const services = [...apis, ...workers];

  async function removeCluster() {
    const runningServices = services.filter(({ isRunning }) => isRunning);
    await Promise.all(runningServices.map((service) => service.stop('SIGKILL')));
    for (const server of [databaseProxy, mailReceiver, pushReceiver]) server.stop();
    await pool.end();
    await removeStorage();
  }

  return {
    app: { tokenSigner: createTokenSigner(config.JWT_SECRET) },
    adapters: { clock: systemClock },
    pool,
    apis,
    workers,
    services,
    databaseProxy,
    mailReceiver,
    pushReceiver,
    remove: removeCluster,
  };
}

/** Returns `{ status, body }`. `status` is null if no complete response arrives. */
export async function sendRequest(api, { user, method, path, body }) {
  const headers = {
    ...(user && { authorization: `Bearer ${user.token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  try {
    const response = await fetch(api.url + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, body: await response.text() };
  } catch {
    return { status: null };
  }
}
