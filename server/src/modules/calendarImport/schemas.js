import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
  timeZoneSchema,
} from '../../lib/schemas.js';
import { previewDraftSchema, skippedEntrySchema } from '../eventBatches/schemas.js';
import { eventDraftSchema } from '../events/schemas.js';

export const importQuerySchema = z.object({
  fromDate: dateSchema.optional().describe('Default: today.'),
  toDate: dateSchema.optional().describe('Inclusive. Default: 24 months after fromDate.'),
  timeZone: timeZoneSchema
    .optional()
    .describe('The zone of floating times. Default: the zone of the file, then of the calendar.'),
});

const previewOccurrenceSchema = z.object({
  title: z.string().nullable(),
  allDay: z.boolean(),
  startDate: z.iso.date(),
  startTime: timeSchema.nullable(),
  endDate: z.iso.date(),
  endTime: timeSchema.nullable(),
  venue: previewDraftSchema.shape.venue,
  startsAt: instantSchema,
  endsAt: instantSchema,
  status: z.enum(['scheduled', 'cancelled']),
});

const differenceSchema = z.enum([
  'addition',
  'removal',
  'cancellation',
  'schedule',
  'title',
  'venue',
]);

const changedEventSchema = z.object({
  sourceKey: previewDraftSchema.shape.sourceKey,
  dateCount: z.int().describe('How many dates differ. The other fields describe the first.'),
  occurrenceId: idSchema.describe('For an addition, the last occurrence of the event.'),
  title: z.string(),
  startDate: z.iso.date(),
  differences: z.array(differenceSchema),
  fileOccurrence: previewOccurrenceSchema.nullable().describe('Null for a removal.'),
});

const importDraftSchema = previewDraftSchema.extend({
  overrides: eventDraftSchema.shape.overrides,
  occurrences: z.array(previewOccurrenceSchema).describe('Those that overlap the date range.'),
});

export const importPreviewSchema = z.object({
  drafts: z.array(importDraftSchema),
  skippedEntries: z.array(skippedEntrySchema),
  changedEvents: z
    .array(changedEventSchema)
    .describe('Events of an earlier import that differ from the file. No import updates them.'),
});
