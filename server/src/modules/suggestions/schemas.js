import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  noteSchema,
  pageQuerySchema,
} from '../../lib/schemas.js';
import {
  eventFieldsSchema,
  eventUpdateSchema,
  fieldChangeSchema,
  updatePreviewSchema,
} from '../events/schemas.js';

const suggestedFieldsSchema = eventFieldsSchema.omit({ visibility: true });

export const suggestionParamsSchema = z.object({ suggestionId: idSchema });

export const suggestionCreationSchema = z.object({
  occurrenceId: idSchema.optional().describe('Limits the suggestion to one date of a series.'),
  base: suggestedFieldsSchema.describe('The values that the author started from.'),
  draft: suggestedFieldsSchema,
  note: noteSchema.default(''),
});

export const applicationSchema = eventUpdateSchema.pick({ baseVersion: true, timeChange: true });
export const declineSchema = z.object({ reason: noteSchema.min(1) });

export const calendarSuggestionQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'reviewed']).default('open'),
});

export const ownSuggestionQuerySchema = pageQuerySchema.extend({ eventId: idSchema.optional() });

export const suggestionSchema = z
  .object({
    id: idSchema,
    calendarId: idSchema,
    calendarName: z.string(),
    eventId: idSchema,
    eventTitle: z.string(),
    occurrenceId: idSchema.nullable().describe('Null for the whole event, or for a deleted date.'),
    occurrenceDate: z.iso.date().nullable().describe('Null for the whole event.'),
    firstOccurrenceId: idSchema.nullable().describe('The first date that the suggestion affects.'),
    isSeries: z.boolean(),
    baseVersion: z.int(),
    isStale: z.boolean().describe('True if open and the event has changed since baseVersion.'),
    changes: z.array(fieldChangeSchema),
    note: z.string(),
    authorId: idSchema,
    authorName: z.string(),
    status: z.enum(['open', 'applied', 'declined']),
    reason: z.string().nullable(),
    reviewerName: z.string().nullable(),
    createdAt: instantSchema,
    reviewedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Suggestion' });

export const suggestionPageSchema = createPageSchema(suggestionSchema);

export const applicationPreviewSchema = updatePreviewSchema.extend({
  recipientCount: z.int().describe('The number of people to notify of the change.'),
});
