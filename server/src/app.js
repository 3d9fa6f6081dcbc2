import path from 'node:path';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import { createLogger } from './lib/logger.js';
import authentication from './plugins/authentication.js';
import errors from './plugins/errors.js';
import http from './plugins/http.js';
import openapi from './plugins/openapi.js';

export async function createApiServer({ config, pool, adapters }) {
  const app = Fastify({
    loggerInstance: createLogger(config),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
  });
  app.decorate('config', config);
  app.decorate('pool', pool);
  app.decorate('adapters', adapters);

  await app.register(errors);
  await app.register(http);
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
