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
  startsAt: instantSchema,
  endsAt: instantSchema,
  status: z.enum(['scheduled', 'cancelled']),
});

const changedEventSchema = z.object({
  sourceKey: previewDraftSchema.shape.sourceKey,
  occurrenceId: idSchema.describe('The occurrence at, or nearest to, the first difference.'),
  title: z.string(),
  startDate: z.iso.date(),
  differences: z.array(z.enum(['cancellation', 'schedule', 'title', 'venue'])),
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
