import fastifyPlugin from 'fastify-plugin';
import { createGuestCaller } from '../lib/caller.js';
import { ForbiddenError, UnauthorizedError } from '../lib/errors.js';
import {
  authenticateToken,
  createAuthSessionLoader,
  hasRecentSignIn,
} from '../modules/authSessions/service.js';
import { createTokenSigner } from '../modules/authSessions/tokenSigner.js';

/**
 * Sets `request.caller`. A route requires a token unless it sets `config.isPublic`, and a sign-in
 * from the last 10 minutes if it sets `config.requiresRecentSignIn`.
 */
export default fastifyPlugin(async (app) => {
  app.decorate('tokenSigner', createTokenSigner(app.config.JWT_SECRET));
  app.decorate('authSessionLoader', createAuthSessionLoader(app.pool));
  app.decorateRequest('caller', null);

  app.addHook('onRequest', async (request) => {
    const now = app.adapters.clock.getTime();
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];

    if (token) {
      request.caller = await authenticateToken(app, { token, now });
    } else if (request.routeOptions.config.isPublic || request.is404) {
      request.caller = createGuestCaller(now);
    } else {
      throw new UnauthorizedError('UNAUTHENTICATED', 'Authorization header has no bearer token');
    }

    if (request.routeOptions.config.requiresRecentSignIn && !hasRecentSignIn(request.caller)) {
      throw new ForbiddenError(
        'RECENT_SIGN_IN_REQUIRED',
        'The auth session last presented credentials more than 10 minutes ago',
      );
    }
  });
});
