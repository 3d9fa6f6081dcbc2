import {
  occurrencePageSchema,
  occurrenceParamsSchema,
  occurrenceQuerySchema,
  occurrenceSchema,
} from './schemas.js';
import { getOccurrenceAsJson, listOccurrencesAsJson } from './service.js';

export default async function registerOccurrenceRoutes(app) {
  app.get('/v1/occurrences', {
    config: { isPublic: true },
    schema: {
      operationId: 'listOccurrences',
      querystring: occurrenceQuerySchema,
      response: { 200: occurrencePageSchema },
    },
    handler({ caller, query }, reply) {
      reply.type('application/json');
      return listOccurrencesAsJson(app.pool, caller, query);
    },
  });

  app.get('/v1/occurrences/:occurrenceId', {
    config: { isPublic: true },
    schema: {
      operationId: 'getOccurrence',
      params: occurrenceParamsSchema,
      response: { 200: occurrenceSchema },
    },
    handler({ caller, params }, reply) {
      reply.type('application/json');
      return getOccurrenceAsJson(app.pool, caller, params.occurrenceId);
    },
  });
}
