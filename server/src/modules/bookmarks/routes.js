import { runTransaction } from '../../database/transaction.js';
import {
  dateRangeQuerySchema,
  occurrencePageSchema,
  occurrenceParamsSchema,
  occurrenceSchema,
} from '../occurrences/schemas.js';
import { listBookmarksAsJson } from '../occurrences/service.js';
import { setBookmark } from './service.js';

const bookmarkRouteSchema = { params: occurrenceParamsSchema, response: { 200: occurrenceSchema } };

export default async function registerBookmarkRoutes(app) {
  app.get('/v1/me/bookmarks', {
    schema: {
      operationId: 'listBookmarks',
      querystring: dateRangeQuerySchema,
      response: { 200: occurrencePageSchema },
    },
    handler({ caller, query }, reply) {
      reply.type('application/json');
      return listBookmarksAsJson(app.pool, caller, query);
    },
  });

  app.put('/v1/me/bookmarks/:occurrenceId', {
    schema: { operationId: 'addBookmark', ...bookmarkRouteSchema },
    handler: ({ caller, params }) =>
      runTransaction(app.pool, (client) =>
        setBookmark(client, caller, { ...params, isBookmarked: true }),
      ),
  });

  app.delete('/v1/me/bookmarks/:occurrenceId', {
    schema: { operationId: 'removeBookmark', ...bookmarkRouteSchema },
    handler: ({ caller, params }) =>
      runTransaction(app.pool, (client) =>
        setBookmark(client, caller, { ...params, isBookmarked: false }),
      ),
  });
}
