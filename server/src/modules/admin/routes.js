import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { listQueuePage } from '../adminQueue/service.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { listCalendarsWithoutAdvisor, listTakedowns } from './repository.js';
import {
  appointedAdvisorSchema,
  appointmentSchema,
  calendarLabelSchema,
  takedownParamsSchema,
  takedownSchema,
} from './schemas.js';
import { appointAdvisorByEmail, restoreTarget, takeDownTarget } from './service.js';

const takedownRouteSchema = { params: takedownParamsSchema, response: { 204: noContentSchema } };

export default async function registerAdminRoutes(app) {
  app.get('/v1/admin/calendars-without-advisor', {
    schema: {
      operationId: 'listCalendarsWithoutAdvisor',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(calendarLabelSchema) },
    },
    handler: ({ caller, query }) =>
      listQueuePage(app.pool, caller, query, listCalendarsWithoutAdvisor),
  });

  app.post('/v1/admin/calendars/:calendarId/advisors', {
    schema: {
      operationId: 'appointAdvisor',
      params: calendarParamsSchema,
      body: appointmentSchema,
      response: { 200: appointedAdvisorSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        appointAdvisorByEmail(client, caller, { ...params, ...body }),
      ),
  });

  app.get('/v1/admin/takedowns', {
    schema: {
      operationId: 'listTakedowns',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(takedownSchema) },
    },
    handler: ({ caller, query }) => listQueuePage(app.pool, caller, query, listTakedowns),
  });

  app.put('/v1/admin/takedowns/:targetType/:targetId', {
    schema: { operationId: 'takeDownTarget', ...takedownRouteSchema },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => takeDownTarget(client, caller, params));
      reply.code(204);
    },
  });

  app.delete('/v1/admin/takedowns/:targetType/:targetId', {
    schema: { operationId: 'restoreTarget', ...takedownRouteSchema },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => restoreTarget(client, caller, params));
      reply.code(204);
    },
  });
}
