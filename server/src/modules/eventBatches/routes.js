import { runTransaction } from '../../database/transaction.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { MAX_BATCH_BYTE_COUNT } from './limits.js';
import { eventBatchResultSchema, eventBatchSchema } from './schemas.js';
import { createEventBatch } from './service.js';

export default async function registerEventBatchRoutes(app) {
  app.post('/v1/calendars/:calendarId/event-batches', {
    bodyLimit: MAX_BATCH_BYTE_COUNT,
    schema: {
      operationId: 'createEventBatch',
      description: 'Creates all of the drafts or none. A 400 names the draft in details.sourceKey.',
      params: calendarParamsSchema,
      body: eventBatchSchema,
      response: { 200: eventBatchResultSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        createEventBatch(client, caller, { ...params, ...body }),
      ),
  });
}
