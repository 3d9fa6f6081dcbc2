import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, noContentSchema } from '../../lib/schemas.js';
import { baseVersionQuerySchema } from '../../lib/versions.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { deleteEvent } from './deletion.js';
import { publishOnce } from './publication.js';
import {
  editTargetSchema,
  eventCreationSchema,
  eventParamsSchema,
  eventSchema,
  eventUpdateSchema,
  mergePreviewSchema,
  mergeRequestSchema,
  updatePreviewSchema,
  venueSchema,
} from './schemas.js';
import {
  createEvent,
  listVenues,
  previewEventUpdate,
  previewMerge,
  updateEvent,
} from './service.js';
import { getEventSnapshot } from './targets.js';

function parseUpdate({ params, body }) {
  const { idempotencyKey, baseVersion, scope, occurrenceId, timeChange, ...fields } = body;
  const edit = { ...params, baseVersion, scope, occurrenceId, timeChange, fields };
  return { idempotencyKey, edit };
}

export default async function registerEventRoutes(app) {
  app.post('/v1/calendars/:calendarId/events', {
    schema: {
      operationId: 'createEvent',
      params: calendarParamsSchema,
      body: eventCreationSchema,
      response: { 201: eventSchema },
    },
    handler({ caller, params, body: { idempotencyKey, ...fields } }, reply) {
      const request = { ...params, fields };
      reply.code(201);
      return runTransaction(app.pool, (client) =>
        publishOnce(client, caller, { idempotencyKey, request }, () =>
          createEvent(client, caller, request),
        ),
      );
    },
  });

  app.get('/v1/calendars/:calendarId/venues', {
    schema: {
      operationId: 'listVenues',
      params: calendarParamsSchema,
      response: { 200: createPageSchema(venueSchema.pick({ name: true, address: true })) },
    },
    handler: ({ caller, params }) => listVenues(app.pool, caller, params.calendarId),
  });

  app.get('/v1/events/:eventId', {
    config: { isPublic: true },
    schema: {
      operationId: 'getEvent',
      params: eventParamsSchema,
      querystring: editTargetSchema,
      response: { 200: eventSchema },
    },
    handler: ({ caller, params, query }) =>
      getEventSnapshot(app.pool, caller, { ...params, ...query }),
  });

  app.put('/v1/events/:eventId', {
    schema: {
      operationId: 'updateEvent',
      params: eventParamsSchema,
      body: eventUpdateSchema,
      response: { 200: eventSchema },
    },
    handler({ caller, params, body }) {
      const { idempotencyKey, edit } = parseUpdate({ params, body });
      return runTransaction(app.pool, (client) =>
        publishOnce(client, caller, { idempotencyKey, request: edit }, () =>
          updateEvent(client, caller, edit),
        ),
      );
    },
  });

  app.delete('/v1/events/:eventId', {
    schema: {
      operationId: 'deleteEvent',
      params: eventParamsSchema,
      querystring: baseVersionQuerySchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, query }, reply) {
      const edit = { ...params, ...query };
      await runTransaction(app.pool, (client) => deleteEvent(client, caller, edit));
      reply.code(204);
    },
  });

  app.post('/v1/events/:eventId/update-previews', {
    schema: {
      operationId: 'previewEventUpdate',
      params: eventParamsSchema,
      body: eventUpdateSchema,
      response: { 200: updatePreviewSchema },
    },
    handler({ caller, params, body }) {
      const { edit } = parseUpdate({ params, body });
      return runTransaction(app.pool, (client) => previewEventUpdate(client, caller, edit));
    },
  });

  app.post('/v1/events/:eventId/merge-previews', {
    schema: {
      operationId: 'previewEventMerge',
      params: eventParamsSchema,
      body: mergeRequestSchema,
      response: { 200: mergePreviewSchema },
    },
    handler: ({ caller, params, body }) => previewMerge(app.pool, caller, { ...params, ...body }),
  });
}
