import { runTransaction } from '../../database/transaction.js';
import { createSinglePage } from '../../lib/pagination.js';
import { createPageSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { calendarLabelSchema } from '../admin/schemas.js';
import { listUserCalendarRequests } from './repository.js';
import {
  approvalSchema,
  calendarRequestFieldsSchema,
  calendarRequestParamsSchema,
  calendarRequestSchema,
  declineSchema,
  pendingCalendarRequestSchema,
  similarCalendarQuerySchema,
} from './schemas.js';
import {
  approveCalendarRequest,
  createCalendarRequest,
  declineCalendarRequest,
  deleteCalendarRequest,
  listPendingCalendarRequests,
} from './service.js';
import { listSimilarCalendars } from './similarCalendars.js';

export default async function registerCalendarRequestRoutes(app) {
  app.get('/v1/similar-calendars', {
    schema: {
      operationId: 'listSimilarCalendars',
      querystring: similarCalendarQuerySchema,
      response: { 200: createPageSchema(calendarLabelSchema) },
    },
    handler: ({ query }) => listSimilarCalendars(app.pool, query),
  });

  app.get('/v1/me/calendar-requests', {
    schema: {
      operationId: 'listCalendarRequests',
      response: { 200: createPageSchema(calendarRequestSchema) },
    },
    handler: async ({ caller }) =>
      createSinglePage(await listUserCalendarRequests(app.pool, caller.userId)),
  });

  app.post('/v1/me/calendar-requests', {
    schema: {
      operationId: 'createCalendarRequest',
      body: calendarRequestFieldsSchema,
      response: { 201: calendarRequestSchema },
    },
    handler({ caller, body }, reply) {
      reply.code(201);
      return runTransaction(app.pool, (client) => createCalendarRequest(client, caller, body));
    },
  });

  app.delete('/v1/me/calendar-requests/:calendarRequestId', {
    schema: {
      operationId: 'deleteCalendarRequest',
      params: calendarRequestParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await deleteCalendarRequest(app.pool, caller, params.calendarRequestId);
      reply.code(204);
    },
  });

  app.get('/v1/admin/calendar-requests', {
    schema: {
      operationId: 'listPendingCalendarRequests',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(pendingCalendarRequestSchema) },
    },
    handler: ({ caller, query }) => listPendingCalendarRequests(app.pool, caller, query),
  });

  app.post('/v1/admin/calendar-requests/:calendarRequestId/approve', {
    schema: {
      operationId: 'approveCalendarRequest',
      params: calendarRequestParamsSchema,
      body: approvalSchema,
      response: { 200: calendarRequestSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        approveCalendarRequest(client, caller, { ...params, ...body }),
      ),
  });

  app.post('/v1/admin/calendar-requests/:calendarRequestId/decline', {
    schema: {
      operationId: 'declineCalendarRequest',
      params: calendarRequestParamsSchema,
      body: declineSchema,
      response: { 200: calendarRequestSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        declineCalendarRequest(client, caller, { ...params, ...body }),
      ),
  });
}
