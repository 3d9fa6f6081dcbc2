import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  timeSchema,
} from '../../lib/schemas.js';
import { eventSchema, eventTypeSchema } from '../events/schemas.js';

const MAX_GUEST_COUNT = 3;

export const occurrenceParamsSchema = z.object({ occurrenceId: idSchema });

export const rsvpSchema = z
  .object({
    userId: idSchema,
    answer: z.enum(['going', 'maybe', 'no']),
    guestCount: z.int().min(0).max(MAX_GUEST_COUNT),
  })
  .meta({ id: 'Rsvp' });

export const occurrenceSchema = eventSchema
  .extend({
    eventId: idSchema,
    calendarName: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    status: z.enum(['scheduled', 'cancelled']),
    rescheduledFrom: instantSchema.nullable().describe('The start before the latest reschedule.'),
    rescheduledFromDate: z.iso.date().nullable(),
    rescheduledFromTime: timeSchema.nullable(),
    posterThumbhash: z.string().nullable(),
    posterAspectRatio: z.number().nullable(),
    goingCount: z.int(),
    rsvps: z.array(rsvpSchema).describe('The answers of the caller and of their dependents.'),
    isBookmarked: z.boolean(),
  })
  .meta({ id: 'Occurrence' });

export const occurrencePageSchema = createPageSchema(occurrenceSchema);

export const dateRangeQuerySchema = pageQuerySchema.extend({
  fromDate: dateSchema.optional().describe('Default: the earliest current date in the US.'),
  toDate: dateSchema.optional().describe('Inclusive. Default: no end.'),
});

export const occurrenceQuerySchema = dateRangeQuerySchema.extend({
  calendarIds: z
    .preprocess(
      (value) => String(value).split(',').filter(Boolean),
      z.array(idSchema).max(MAX_PAGE_SIZE),
    )
    .optional()
    .describe('Comma-separated or repeated. Default: the calendars that the caller follows.'),
  type: eventTypeSchema.optional(),
  search: createTextSchema(120).optional(),
});
