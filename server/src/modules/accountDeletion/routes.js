import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { deleteAccount } from './service.js';

export default async function registerAccountDeletionRoutes(app) {
  app.delete('/v1/me', {
    config: { requiresRecentSignIn: true },
    schema: { operationId: 'deleteAccount', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await runTransaction(app.pool, (client) => deleteAccount(client, caller));
      reply.code(204);
    },
  });
}
