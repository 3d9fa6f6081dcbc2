import path from 'node:path';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import { createLogger } from './lib/logger.js';
import authentication from './plugins/authentication.js';
import errors, { sendError } from './plugins/errors.js';
import http from './plugins/http.js';
import listLimits from './plugins/listLimits.js';
import openapi from './plugins/openapi.js';

// Long enough to upload a 10 MB poster over a poor mobile connection.
const REQUEST_TIMEOUT_MS = 300_000;

export async function createApiServer({ config, pool, adapters }) {
  const app = Fastify({
    loggerInstance: createLogger(config),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.decorate('config', config);
  app.decorate('pool', pool);
  app.decorate('adapters', adapters);

  // A connection that is busy when the server closes would otherwise stay open for 72 seconds.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await app.register(errors);
  await app.register(http);
  await app.register(listLimits);
  await app.register(openapi);
  await app.register(authentication);
  await app.register(autoload, {
    dir: path.join(import.meta.dirname, 'modules'),
    matchFilter: /[rR]outes\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
  });

  return app;
}
