import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, pageQuerySchema } from '../../lib/schemas.js';
import { occurrenceParamsSchema, occurrenceSchema } from '../occurrences/schemas.js';
import { namedRsvpSchema, rsvpFieldsSchema, rsvpParamsSchema } from './schemas.js';
import { clearRsvp, listRsvps, saveRsvp } from './service.js';

export default async function registerRsvpRoutes(app) {
  app.get('/v1/occurrences/:occurrenceId/rsvps', {
    schema: {
      operationId: 'listRsvps',
      params: occurrenceParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(namedRsvpSchema) },
    },
    handler: ({ caller, params, query }) => listRsvps(app.pool, caller, { ...params, ...query }),
  });

  app.put('/v1/occurrences/:occurrenceId/rsvps/:userId', {
    schema: {
      operationId: 'saveRsvp',
      params: rsvpParamsSchema,
      body: rsvpFieldsSchema,
      response: { 200: occurrenceSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => saveRsvp(client, caller, { ...params, ...body })),
  });

  app.delete('/v1/occurrences/:occurrenceId/rsvps/:userId', {
    schema: {
      operationId: 'clearRsvp',
      params: rsvpParamsSchema,
      response: { 200: occurrenceSchema },
    },
    handler: ({ caller, params }) =>
      runTransaction(app.pool, (client) => clearRsvp(client, caller, params)),
  });
}
