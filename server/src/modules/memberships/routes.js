import { runTransaction } from '../../database/transaction.js';
import { CODE_RATE_LIMIT } from '../../lib/rateLimits.js';
import { noContentSchema } from '../../lib/schemas.js';
import {
  joinFieldsSchema,
  joinResultSchema,
  leaveQuerySchema,
  memberParamsSchema,
} from './schemas.js';
import { joinCalendar, leaveCalendar } from './service.js';

export default async function registerMembershipRoutes(app) {
  app.put('/v1/calendars/:calendarId/memberships/:userId', {
    config: { rateLimit: CODE_RATE_LIMIT },
    schema: {
      operationId: 'joinCalendar',
      params: memberParamsSchema,
      body: joinFieldsSchema,
      response: { 200: joinResultSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => joinCalendar(client, caller, { ...params, ...body })),
  });

  app.delete('/v1/calendars/:calendarId/memberships/:userId', {
    schema: {
      operationId: 'leaveCalendar',
      params: memberParamsSchema,
      querystring: leaveQuerySchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, query }, reply) {
      await runTransaction(app.pool, (client) =>
        leaveCalendar(client, caller, { ...params, ...query }),
      );
      reply.code(204);
    },
  });
}
