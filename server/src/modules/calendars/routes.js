import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, pageQuerySchema } from '../../lib/schemas.js';
import {
  calendarParamsSchema,
  calendarSchema,
  calendarSummarySchema,
  calendarUpdateSchema,
} from './schemas.js';
import { getCalendar, listCalendars, updateCalendar } from './service.js';

export default async function registerCalendarRoutes(app) {
  app.get('/v1/calendars', {
    config: { isPublic: true },
    schema: {
      operationId: 'listCalendars',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(calendarSummarySchema) },
    },
    handler: ({ query }) => listCalendars(app.pool, query),
  });

  app.get('/v1/calendars/:calendarId', {
    config: { isPublic: true },
    schema: {
      operationId: 'getCalendar',
      params: calendarParamsSchema,
      response: { 200: calendarSchema },
    },
    handler: ({ caller, params }) => getCalendar(app.pool, caller, params.calendarId),
  });

  app.put('/v1/calendars/:calendarId', {
    schema: {
      operationId: 'updateCalendar',
      params: calendarParamsSchema,
      body: calendarUpdateSchema,
      response: { 200: calendarSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => updateCalendar(client, caller, { ...params, ...body })),
  });
}
