import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { memberParamsSchema } from '../memberships/schemas.js';
import { blockGuardian } from './service.js';

export default async function registerGuardianBlockRoutes(app) {
  app.put('/v1/calendars/:calendarId/blocked-users/:userId', {
    schema: {
      operationId: 'blockGuardian',
      params: memberParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => blockGuardian(client, caller, params));
      reply.code(204);
    },
  });
}
