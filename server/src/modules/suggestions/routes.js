import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { eventParamsSchema } from '../events/schemas.js';
import { getSuggestion } from './access.js';
import { createSuggestion, listOwnSuggestions, withdrawSuggestion } from './authorService.js';
import {
  applySuggestion,
  declineSuggestion,
  listCalendarSuggestions,
  previewApplication,
  rediffSuggestion,
} from './reviewService.js';
import {
  applicationPreviewSchema,
  applicationSchema,
  calendarSuggestionQuerySchema,
  declineSchema,
  ownSuggestionQuerySchema,
  suggestionCreationSchema,
  suggestionPageSchema,
  suggestionParamsSchema,
  suggestionSchema,
} from './schemas.js';

export default async function registerSuggestionRoutes(app) {
  app.post('/v1/events/:eventId/suggestions', {
    schema: {
      operationId: 'createSuggestion',
      params: eventParamsSchema,
      body: suggestionCreationSchema,
      response: { 201: suggestionSchema },
    },
    handler({ caller, params, body }, reply) {
      reply.code(201);
      return runTransaction(app.pool, (client) =>
        createSuggestion(client, caller, { ...params, ...body }),
      );
    },
  });

  app.get('/v1/me/suggestions', {
    schema: {
      operationId: 'listOwnSuggestions',
      querystring: ownSuggestionQuerySchema,
      response: { 200: suggestionPageSchema },
    },
    handler: ({ caller, query }) => listOwnSuggestions(app.pool, caller, query),
  });

  app.get('/v1/calendars/:calendarId/suggestions', {
    schema: {
      operationId: 'listCalendarSuggestions',
      params: calendarParamsSchema,
      querystring: calendarSuggestionQuerySchema,
      response: { 200: suggestionPageSchema },
    },
    handler: ({ caller, params, query }) =>
      listCalendarSuggestions(app.pool, caller, { ...params, ...query }),
  });

  app.get('/v1/suggestions/:suggestionId', {
    schema: {
      operationId: 'getSuggestion',
      params: suggestionParamsSchema,
      response: { 200: suggestionSchema },
    },
    handler: ({ caller, params }) => getSuggestion(app.pool, caller, params.suggestionId),
  });

  app.delete('/v1/suggestions/:suggestionId', {
    schema: {
      operationId: 'withdrawSuggestion',
      params: suggestionParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => withdrawSuggestion(client, caller, params));
      reply.code(204);
    },
  });

  app.get('/v1/suggestions/:suggestionId/preview', {
    schema: {
      operationId: 'previewSuggestion',
      params: suggestionParamsSchema,
      response: { 200: applicationPreviewSchema },
    },
    handler: ({ caller, params }) =>
      runTransaction(app.pool, (client) => previewApplication(client, caller, params)),
  });

  app.post('/v1/suggestions/:suggestionId/apply', {
    schema: {
      operationId: 'applySuggestion',
      params: suggestionParamsSchema,
      body: applicationSchema,
      response: { 200: suggestionSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => applySuggestion(client, caller, { ...params, ...body })),
  });

  app.post('/v1/suggestions/:suggestionId/decline', {
    schema: {
      operationId: 'declineSuggestion',
      params: suggestionParamsSchema,
      body: declineSchema,
      response: { 200: suggestionSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        declineSuggestion(client, caller, { ...params, ...body }),
      ),
  });

  app.post('/v1/suggestions/:suggestionId/rediff', {
    schema: {
      operationId: 'rediffSuggestion',
      params: suggestionParamsSchema,
      response: { 200: suggestionSchema },
    },
    handler: ({ caller, params }) =>
      runTransaction(app.pool, (client) => rediffSuggestion(client, caller, params)),
  });
}
