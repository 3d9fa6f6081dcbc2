import { z } from 'zod';
import { pageQuerySchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { occurrencePageSchema } from '../occurrences/schemas.js';
import { listManagedOccurrences } from './service.js';

export default async function registerEventManagementRoutes(app) {
  app.get('/v1/calendars/:calendarId/managed-occurrences', {
    schema: {
      operationId: 'listManagedOccurrences',
      params: calendarParamsSchema,
      querystring: pageQuerySchema.extend({
        period: z.enum(['upcoming', 'past']).default('upcoming'),
      }),
      response: { 200: occurrencePageSchema },
    },
    handler: ({ caller, params, query }) =>
      listManagedOccurrences(app.pool, caller, { ...params, ...query }),
  });
}
