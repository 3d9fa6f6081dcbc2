import { runTransaction } from '../../database/transaction.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { occurrenceParamsSchema, occurrenceSchema } from '../occurrences/schemas.js';
import {
  baseVersionSchema,
  eventFieldsSchema,
  eventParamsSchema,
  eventSchema,
  eventUpdateSchema,
} from './schemas.js';
import { cancelOccurrence, createEvent, getEvent, updateEvent } from './service.js';

export default async function registerEventRoutes(app) {
  app.post('/v1/calendars/:calendarId/events', {
    schema: {
      operationId: 'createEvent',
      params: calendarParamsSchema,
      body: eventFieldsSchema,
      response: { 201: eventSchema },
    },
    handler({ caller, params, body }, reply) {
      reply.code(201);
      return runTransaction(app.pool, (client) =>
        createEvent(client, caller, { calendarId: params.calendarId, fields: body }),
      );
    },
  });

  app.get('/v1/events/:eventId', {
    config: { isPublic: true },
    schema: { operationId: 'getEvent', params: eventParamsSchema, response: { 200: eventSchema } },
    handler: ({ caller, params }) => getEvent(app.pool, caller, params.eventId),
  });

  app.put('/v1/events/:eventId', {
    schema: {
      operationId: 'updateEvent',
      params: eventParamsSchema,
      body: eventUpdateSchema,
      response: { 200: eventSchema },
    },
    handler: ({ caller, params, body: { baseVersion, ...fields } }) =>
      runTransaction(app.pool, (client) =>
        updateEvent(client, caller, { eventId: params.eventId, baseVersion, fields }),
      ),
  });

  app.post('/v1/occurrences/:occurrenceId/cancel', {
    schema: {
      operationId: 'cancelOccurrence',
      params: occurrenceParamsSchema,
      body: baseVersionSchema,
      response: { 200: occurrenceSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        cancelOccurrence(client, caller, { ...params, ...body }),
      ),
  });
}
