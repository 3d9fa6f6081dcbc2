import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { memberParamsSchema } from '../memberships/schemas.js';
import { declineSchema, joinRequestSchema } from './schemas.js';
import { approveJoinRequest, declineJoinRequest, listJoinRequests } from './service.js';

const decisionRouteSchema = { params: memberParamsSchema, response: { 204: noContentSchema } };

export default async function registerJoinRequestRoutes(app) {
  app.get('/v1/calendars/:calendarId/join-requests', {
    schema: {
      operationId: 'listJoinRequests',
      params: calendarParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(joinRequestSchema) },
    },
    handler: ({ caller, params, query }) =>
      listJoinRequests(app.pool, caller, { ...params, ...query }),
  });

  app.post('/v1/calendars/:calendarId/join-requests/:userId/approve', {
    schema: { operationId: 'approveJoinRequest', ...decisionRouteSchema },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => approveJoinRequest(client, caller, params));
      reply.code(204);
    },
  });

  app.post('/v1/calendars/:calendarId/join-requests/:userId/decline', {
    schema: { operationId: 'declineJoinRequest', body: declineSchema, ...decisionRouteSchema },
    async handler({ caller, params, body }, reply) {
      await runTransaction(app.pool, (client) =>
        declineJoinRequest(client, caller, { ...params, ...body }),
      );
      reply.code(204);
    },
  });
}
