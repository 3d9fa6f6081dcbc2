import { z } from 'zod';
import { timeSchema, visibilitySchema } from '../../lib/schemas.js';
import { eventDraftSchema, eventTypeSchema } from '../events/schemas.js';
import { MAX_BATCH_EVENT_COUNT } from './limits.js';

const sourceKeySchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .describe('A calendar creates at most one event for each key.');

const draftWarningSchema = z.enum([
  'WEEKDAY_MISMATCH',
  'MERIDIEM_GUESSED',
  'TIME_NOT_FOUND',
  'DAY_FIRST_DATE',
  'IN_PAST',
  'TEXT_TRUNCATED',
  'LIKELY_DUPLICATE',
  'ALREADY_IMPORTED',
]);

export const previewDraftSchema = z.object({
  sourceKey: sourceKeySchema,
  sourceText: z.string(),
  title: z.string().nullable(),
  type: eventTypeSchema,
  allDay: z.boolean(),
  startDate: z.iso.date().nullable(),
  startTime: timeSchema.nullable(),
  endDate: z.iso.date().nullable(),
  endTime: timeSchema.nullable(),
  timeZone: z.string(),
  rrule: z.string().nullable(),
  excludedDates: eventDraftSchema.shape.excludedDates,
  venue: z.object({ name: z.string(), address: z.string() }).nullable(),
  description: z.string(),
  visibility: visibilitySchema,
  warnings: z.array(draftWarningSchema),
  duplicateTitle: z.string().nullable().describe('The existing event behind LIKELY_DUPLICATE.'),
});

export const skippedEntrySchema = z
  .object({
    sourceText: z.string(),
    reason: z.enum([
      'CANCELLED',
      'NOT_AN_EVENT',
      'UNREADABLE',
      'UNKNOWN_TIME_ZONE',
      'INVALID_RULE',
      'END_BEFORE_START',
      'EVENT_TOO_LONG',
    ]),
  })
  .meta({ id: 'SkippedEntry' });

export const eventBatchSchema = z.object({
  source: z.enum(['paste', 'import']),
  drafts: z
    .array(eventDraftSchema.extend({ sourceKey: sourceKeySchema }))
    .min(1)
    .max(MAX_BATCH_EVENT_COUNT),
});

export const eventBatchResultSchema = z.object({
  createdCount: z.int(),
  existingCount: z.int().describe('Drafts whose sourceKey already had an event.'),
});
