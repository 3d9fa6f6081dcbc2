import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from '../../lib/schemas.js';

export const targetTypeSchema = z.enum(['calendar', 'event']);
const categorySchema = z.enum(['safety', 'privacy', 'inappropriate', 'spam', 'other']);

export const reportParamsSchema = z.object({ reportId: idSchema });

export const reportFieldsSchema = z.object({
  category: categorySchema,
  note: noteSchema.default(''),
});

export const reportSchema = z
  .object({
    id: idSchema,
    targetType: targetTypeSchema,
    targetId: idSchema,
    isTargetDeleted: z.boolean(),
    calendarId: idSchema,
    calendarName: z.string(),
    occurrenceId: idSchema.nullable().describe('Null unless the caller may open the event.'),
    category: categorySchema,
    note: z.string(),
    reporterName: z.string().nullable(),
    title: z.string(),
    content: z.string(),
    posterUrl: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({
    id: 'Report',
    description: 'title, content and posterUrl show the target as it was when reported.',
  });
