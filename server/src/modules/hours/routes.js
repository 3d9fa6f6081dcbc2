import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { idSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { baseVersionQuerySchema } from '../../lib/versions.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { CSV_REPORTS } from './csv.js';
import { listFamilyTotals } from './repository.js';
import {
  calendarTotalsSchema,
  entryPageSchema,
  entryParamsSchema,
  entryQuerySchema,
  entryUpdateSchema,
  familyTotalsSchema,
  hourEntrySchema,
  newEntriesSchema,
  rangeQuerySchema,
} from './schemas.js';
import {
  correctEntry,
  createEntries,
  exportReport,
  getCalendarTotals,
  listCalendarEntries,
  listUserEntries,
  removeEntry,
} from './service.js';

export default async function registerHourRoutes(app) {
  app.get('/v1/me/hour-totals', {
    schema: { operationId: 'getFamilyHourTotals', response: { 200: familyTotalsSchema } },
    handler: async ({ caller }) => ({ people: await listFamilyTotals(app.pool, caller) }),
  });

  app.get('/v1/users/:userId/hour-entries', {
    schema: {
      operationId: 'listUserHourEntries',
      params: z.object({ userId: idSchema }),
      querystring: pageQuerySchema,
      response: { 200: entryPageSchema },
    },
    handler: ({ caller, params, query }) =>
      listUserEntries(app.pool, caller, { ...params, ...query }),
  });

  app.get('/v1/calendars/:calendarId/hour-totals', {
    schema: {
      operationId: 'getCalendarHourTotals',
      params: calendarParamsSchema,
      querystring: rangeQuerySchema,
      response: { 200: calendarTotalsSchema },
    },
    handler: ({ caller, params, query }) =>
      getCalendarTotals(app.pool, caller, { ...params, ...query }),
  });

  app.get('/v1/calendars/:calendarId/hour-entries', {
    schema: {
      operationId: 'listCalendarHourEntries',
      params: calendarParamsSchema,
      querystring: entryQuerySchema,
      response: { 200: entryPageSchema },
    },
    handler: ({ caller, params, query }) =>
      listCalendarEntries(app.pool, caller, { ...params, ...query }),
  });

  app.get('/v1/calendars/:calendarId/hour-export', {
    schema: {
      operationId: 'exportHourEntries',
      params: calendarParamsSchema,
      querystring: rangeQuerySchema.extend({
        report: z.enum(Object.keys(CSV_REPORTS)).default('hours'),
      }),
      response: { 200: { content: { 'text/csv': { schema: z.string() } } } },
    },
    async handler({ caller, params, query }, reply) {
      const { fileName, csv } = await exportReport(app.pool, caller, { ...params, ...query });
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${fileName}"`);
      return csv;
    },
  });

  app.post('/v1/calendars/:calendarId/hour-entries', {
    schema: {
      operationId: 'createHourEntries',
      params: calendarParamsSchema,
      body: newEntriesSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, body }, reply) {
      await runTransaction(app.pool, (client) =>
        createEntries(client, caller, { ...params, ...body }),
      );
      reply.code(204);
    },
  });

  app.put('/v1/hour-entries/:entryId', {
    schema: {
      operationId: 'updateHourEntry',
      params: entryParamsSchema,
      body: entryUpdateSchema,
      response: { 200: hourEntrySchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => correctEntry(client, caller, { ...params, ...body })),
  });

  app.delete('/v1/hour-entries/:entryId', {
    schema: {
      operationId: 'deleteHourEntry',
      params: entryParamsSchema,
      querystring: baseVersionQuerySchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, query }, reply) {
      await runTransaction(app.pool, (client) =>
        removeEntry(client, caller, { ...params, ...query }),
      );
      reply.code(204);
    },
  });
}
