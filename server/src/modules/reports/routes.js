import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { listQueuePage } from '../adminQueue/service.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { occurrenceParamsSchema } from '../occurrences/schemas.js';
import { listOpenReports } from './repository.js';
import { reportFieldsSchema, reportParamsSchema, reportSchema } from './schemas.js';
import { dismissReport, readReportPoster, reportCalendar, reportEvent } from './service.js';

const reportRouteSchema = { body: reportFieldsSchema, response: { 204: noContentSchema } };

export default async function registerReportRoutes(app) {
  app.post('/v1/calendars/:calendarId/reports', {
    schema: { operationId: 'reportCalendar', params: calendarParamsSchema, ...reportRouteSchema },
    async handler({ caller, params, body }, reply) {
      await runTransaction(app.pool, (client) =>
        reportCalendar(client, caller, { ...params, ...body }),
      );
      reply.code(204);
    },
  });

  app.post('/v1/occurrences/:occurrenceId/reports', {
    schema: { operationId: 'reportEvent', params: occurrenceParamsSchema, ...reportRouteSchema },
    async handler({ caller, params, body }, reply) {
      await runTransaction(app.pool, (client) =>
        reportEvent(client, caller, { ...params, ...body }),
      );
      reply.code(204);
    },
  });

  app.get('/v1/admin/reports', {
    schema: {
      operationId: 'listOpenReports',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(reportSchema) },
    },
    handler: ({ caller, query }) => listQueuePage(app.pool, caller, query, listOpenReports),
  });

  app.get('/v1/admin/reports/:reportId/poster', {
    schema: {
      operationId: 'getReportPoster',
      params: reportParamsSchema,
      response: { 200: { content: { 'image/jpeg': { schema: z.file() } } } },
    },
    async handler({ caller, params }, reply) {
      const { posterStore } = app.adapters;
      const image = await readReportPoster(app.pool, posterStore, caller, params.reportId);
      reply.type('image/jpeg');
      return image;
    },
  });

  app.post('/v1/admin/reports/:reportId/dismiss', {
    schema: {
      operationId: 'dismissReport',
      params: reportParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await dismissReport(app.pool, caller, params.reportId);
      reply.code(204);
    },
  });
}
