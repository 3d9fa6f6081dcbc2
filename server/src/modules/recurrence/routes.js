import { z } from 'zod';
import { dateSchema, timeZoneSchema } from '../../lib/schemas.js';
import { previewRule } from './expansion.js';
import { ruleSchema } from './schemas.js';

export default async function registerRecurrenceRoutes(app) {
  app.post('/v1/recurrence-previews', {
    schema: {
      operationId: 'previewRecurrence',
      body: z.object({ rrule: ruleSchema, startDate: dateSchema, timeZone: timeZoneSchema }),
      response: { 200: z.object({ dates: z.array(z.iso.date()) }) },
    },
    handler: async ({ caller, body }) => ({ dates: previewRule(body, caller.now) }),
  });
}
