import { calendarParamsSchema } from '../calendars/schemas.js';
import { manageSummarySchema } from './schemas.js';
import { getManageSummary } from './service.js';

export default async function registerManageSummaryRoutes(app) {
  app.get('/v1/calendars/:calendarId/manage-summary', {
    schema: {
      operationId: 'getManageSummary',
      params: calendarParamsSchema,
      response: { 200: manageSummarySchema },
    },
    handler: ({ caller, params }) => getManageSummary(app.pool, caller, params.calendarId),
  });
}
