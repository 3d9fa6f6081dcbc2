import { z } from 'zod';
import { NotFoundError } from '../../lib/errors.js';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  noContentSchema,
  pageQuerySchema,
} from '../../lib/schemas.js';
import { deleteAuthSession, deleteOtherAuthSessions } from './repository.js';
import { hasRecentSignIn, listAuthSessions } from './service.js';

const authSessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    lastUsedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'AuthSession' });

export default async function registerAuthSessionRoutes(app) {
  app.post('/v1/auth/sign-out', {
    schema: { operationId: 'signOut', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await deleteAuthSession(app.pool, caller);
      reply.code(204);
    },
  });

  app.get('/v1/me/auth-sessions/current', {
    schema: {
      operationId: 'getCurrentAuthSession',
      response: { 200: z.object({ hasRecentSignIn: z.boolean() }) },
    },
    handler: async ({ caller }) => ({ hasRecentSignIn: hasRecentSignIn(caller) }),
  });

  app.get('/v1/me/auth-sessions', {
    schema: {
      operationId: 'listAuthSessions',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(authSessionSchema) },
    },
    handler: ({ caller, query }) => listAuthSessions(app.pool, caller, query),
  });

  app.delete('/v1/me/auth-sessions', {
    schema: { operationId: 'deleteOtherAuthSessions', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await deleteOtherAuthSessions(app.pool, caller);
      reply.code(204);
    },
  });

  app.delete('/v1/me/auth-sessions/:authSessionId', {
    schema: {
      operationId: 'deleteAuthSession',
      params: z.object({ authSessionId: idSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, params: { authSessionId } }, reply) {
      const isDeleted = await deleteAuthSession(app.pool, { userId: caller.userId, authSessionId });
      if (!isDeleted) throw new NotFoundError('Auth session', authSessionId);
      reply.code(204);
    },
  });
}
