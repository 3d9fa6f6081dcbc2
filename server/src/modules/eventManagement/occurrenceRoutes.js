import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { baseVersionQuerySchema, baseVersionSchema } from '../../lib/versions.js';
import { deleteEvent } from '../events/deletion.js';
import { cancelOccurrence, restoreOccurrence } from '../events/service.js';
import { occurrenceParamsSchema, occurrenceSchema } from '../occurrences/schemas.js';
import { getOccurrence } from '../occurrences/service.js';

const STATUS_ACTIONS = { cancel: cancelOccurrence, restore: restoreOccurrence };

export default async function registerOccurrenceEditRoutes(app) {
  for (const [action, changeStatus] of Object.entries(STATUS_ACTIONS)) {
    app.post(`/v1/occurrences/:occurrenceId/${action}`, {
      schema: {
        operationId: `${action}Occurrence`,
        params: occurrenceParamsSchema,
        body: baseVersionSchema,
        response: { 200: occurrenceSchema },
      },
      handler: ({ caller, params, body }) =>
        runTransaction(app.pool, async (client) => {
          await changeStatus(client, caller, { ...params, ...body });
          return getOccurrence(client, caller, params.occurrenceId);
        }),
    });
  }

  app.delete('/v1/occurrences/:occurrenceId', {
    schema: {
      operationId: 'deleteOccurrence',
      params: occurrenceParamsSchema,
      querystring: baseVersionQuerySchema.extend({
        scope: z.enum(['this', 'following']).default('this'),
      }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, query }, reply) {
      const edit = { ...params, ...query };
      await runTransaction(app.pool, (client) => deleteEvent(client, caller, edit));
      reply.code(204);
    },
  });
}
