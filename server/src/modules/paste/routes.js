import { z } from 'zod';
import { dateSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { MAX_PASTED_TEXT_LENGTH } from '../eventBatches/limits.js';
import { previewDraftSchema, skippedEntrySchema } from '../eventBatches/schemas.js';
import { previewPaste } from './service.js';

export default async function registerPasteRoutes(app) {
  app.post('/v1/calendars/:calendarId/paste-previews', {
    schema: {
      operationId: 'previewPaste',
      description: 'Reads draft events from free text. Stores nothing.',
      params: calendarParamsSchema,
      body: z.object({
        text: z.string().max(MAX_PASTED_TEXT_LENGTH),
        referenceDate: dateSchema
          .optional()
          .describe('Default: today in the zone of the calendar.'),
      }),
      response: {
        200: z.object({
          drafts: z.array(previewDraftSchema),
          skippedEntries: z.array(skippedEntrySchema),
        }),
      },
    },
    handler: ({ caller, params, body }) => previewPaste(app.pool, caller, { ...params, ...body }),
  });
}
