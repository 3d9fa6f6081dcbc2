import { noContentSchema } from '../../lib/schemas.js';
import { deleteAuthSession } from './repository.js';

export default async function registerAuthSessionRoutes(app) {
  app.post('/v1/auth/sign-out', {
    schema: { operationId: 'signOut', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await deleteAuthSession(app.pool, caller.authSessionId);
      reply.code(204);
    },
  });
}
