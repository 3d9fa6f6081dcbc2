import { readUploadedFile } from '../../lib/uploads.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { MAX_IMPORT_BYTE_COUNT } from '../eventBatches/limits.js';
import { getEditableCalendar } from '../eventBatches/service.js';
import { importPreviewSchema, importQuerySchema } from './schemas.js';
import { previewImport } from './service.js';

export default async function registerImportRoutes(app) {
  app.post('/v1/calendars/:calendarId/import-previews', {
    schema: {
      operationId: 'previewImport',
      description:
        'Takes the multipart part `file`: an iCalendar file of up to 5 MB. Stores nothing.',
      params: calendarParamsSchema,
      querystring: importQuerySchema,
      response: { 200: importPreviewSchema },
    },
    async handler(request) {
      const { caller, params, query } = request;
      const calendar = await getEditableCalendar(app.pool, caller, params.calendarId);
      const bytes = await readUploadedFile(request, MAX_IMPORT_BYTE_COUNT);
      return previewImport(app.pool, caller, { calendar, bytes, query });
    },
  });
}
