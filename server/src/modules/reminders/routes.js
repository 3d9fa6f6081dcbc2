import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, pageQuerySchema } from '../../lib/schemas.js';
import { occurrenceParamsSchema } from '../occurrences/schemas.js';
import { reminderOffsetsSchema, savedOccurrenceSchema } from './schemas.js';
import { clearReminder, listSavedOccurrences, saveReminder } from './service.js';

export default async function registerReminderRoutes(app) {
  app.get('/v1/me/saved-occurrences', {
    schema: {
      operationId: 'listSavedOccurrences',
      description:
        'Upcoming occurrences that the caller or a dependent answered, or that the caller ' +
        'bookmarked or set a reminder on.',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(savedOccurrenceSchema) },
    },
    handler: ({ caller, query }) => listSavedOccurrences(app.pool, caller, query),
  });

  app.put('/v1/me/reminders/:occurrenceId', {
    schema: {
      operationId: 'saveReminder',
      params: occurrenceParamsSchema,
      body: z.object({ offsets: reminderOffsetsSchema }),
      response: { 200: savedOccurrenceSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => saveReminder(client, caller, { ...params, ...body })),
  });

  app.delete('/v1/me/reminders/:occurrenceId', {
    schema: {
      operationId: 'clearReminder',
      description: 'Returns the occurrence to the default reminders.',
      params: occurrenceParamsSchema,
      response: { 200: savedOccurrenceSchema },
    },
    handler: ({ caller, params }) => clearReminder(app.pool, caller, params.occurrenceId),
  });
}
