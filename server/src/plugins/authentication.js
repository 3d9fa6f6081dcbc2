import fastifyPlugin from 'fastify-plugin';
import { createGuestCaller } from '../lib/caller.js';
import { UnauthorizedError } from '../lib/errors.js';
import { authenticateToken } from '../modules/authSessions/service.js';
import { createTokenSigner } from '../modules/authSessions/tokenSigner.js';

/** Sets `request.caller`. A route requires a token unless it sets `config.isPublic`. */
export default fastifyPlugin(async (app) => {
  app.decorate('tokenSigner', await createTokenSigner(app.config.JWT_SECRET));
  app.decorateRequest('caller', null);

  app.addHook('onRequest', async (request) => {
    const now = app.adapters.clock.getTime();
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];

    if (token) {
      request.caller = await authenticateToken(app.pool, app.tokenSigner, { token, now });
    } else if (request.routeOptions.config.isPublic || request.is404) {
      request.caller = createGuestCaller(now);
    } else {
      throw new UnauthorizedError('UNAUTHENTICATED', 'Authorization header has no bearer token');
    }
  });
});
