import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  timeSchema,
  timeZoneSchema,
  visibilitySchema,
} from '../../lib/schemas.js';
import { baseVersionSchema } from '../../lib/versions.js';
import { POSTER_URL_PATTERN } from '../posters/url.js';
import { MAX_SERIES_DATE_COUNT } from '../recurrence/expansion.js';
import { ruleSchema } from '../recurrence/schemas.js';

const MAX_AGENDA_SESSION_COUNT = 100;

export const eventTypeSchema = z.enum(['meeting', 'service', 'social', 'fundraiser', 'other']);
export const eventParamsSchema = z.object({ eventId: idSchema });

const venueFieldsSchema = z.object({
  name: createTextSchema(120).nullish(),
  address: addressSchema.nullish(),
});

const agendaSessionFieldsSchema = z.object({
  id: idSchema.optional().describe('Default: a new id.'),
  title: nameSchema,
  startDate: dateSchema,
  startTime: timeSchema,
  endDate: dateSchema.optional().describe('Default: startDate.'),
  endTime: timeSchema,
  venue: venueFieldsSchema.nullish(),
});

export const eventFieldsSchema = z.object({
  title: nameSchema,
  type: eventTypeSchema,
  allDay: z.boolean(),
  startDate: dateSchema,
  startTime: timeSchema.nullable().default(null),
  endDate: dateSchema,
  endTime: timeSchema.nullable().default(null),
  timeZone: timeZoneSchema.optional(),
  rrule: ruleSchema.nullish(),
  venue: venueFieldsSchema.nullish(),
  description: descriptionSchema.nullish(),
  visibility: visibilitySchema.optional(),
  posterUrl: z.string().regex(POSTER_URL_PATTERN).nullish(),
  posterDescription: noteSchema.nullish(),
  agendaSessions: z
    .array(agendaSessionFieldsSchema)
    .max(MAX_AGENDA_SESSION_COUNT)
    .nullish()
    .describe('Makes the event an itinerary, whose start and end come from its sessions.'),
});

const overrideSchema = z.object({
  recurrenceDate: dateSchema,
  isCancelled: z.boolean().optional(),
  fields: eventFieldsSchema
    .omit({ rrule: true, visibility: true, posterUrl: true, agendaSessions: true })
    .extend({ startTime: timeSchema.nullable(), endTime: timeSchema.nullable() })
    .partial()
    .optional(),
});

/** An event to create together with its deleted, changed and cancelled dates. */
export const eventDraftSchema = eventFieldsSchema.extend({
  excludedDates: z.array(dateSchema).max(MAX_SERIES_DATE_COUNT).optional(),
  overrides: z.array(overrideSchema).max(MAX_SERIES_DATE_COUNT).optional(),
});

export const editTargetSchema = z.object({
  scope: z.enum(['this', 'following', 'all']).default('all'),
  occurrenceId: idSchema
    .optional()
    .describe(
      'Required for scope "this". Without it, "following" starts at the first date of the event.',
    ),
});

export const eventCreationSchema = eventFieldsSchema.extend({
  idempotencyKey: idSchema.optional().describe('A repeated request returns the first response.'),
});

export const eventUpdateSchema = eventCreationSchema
  .extend({
    ...baseVersionSchema.shape,
    ...editTargetSchema.shape,
    timeChange: z
      .enum(['move', 'correct'])
      .default('move')
      .describe('How a new time applies to a date that was already rescheduled.'),
  })
  .describe('An omitted optional field keeps its stored value, and null clears it.');

export const venueSchema = z
  .object({
    name: z.string(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  })
  .meta({ id: 'Venue', description: 'lat and lng locate the ZIP code or city, not the street.' });

const agendaSessionSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startDate: z.iso.date(),
    startTime: timeSchema,
    endDate: z.iso.date(),
    endTime: timeSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    venue: venueSchema.nullable(),
  })
  .meta({ id: 'AgendaSession' });

export const eventSchema = z
  .object({
    id: idSchema,
    calendarId: idSchema,
    version: z.int(),
    title: z.string(),
    type: eventTypeSchema,
    allDay: z.boolean(),
    startDate: z.iso.date(),
    startTime: timeSchema.nullable(),
    endDate: z.iso.date(),
    endTime: timeSchema.nullable(),
    timeZone: z.string(),
    rrule: z.string().nullable(),
    venue: venueSchema.nullable(),
    description: z.string(),
    visibility: visibilitySchema,
    posterUrl: z.string().nullable(),
    posterDescription: z.string(),
    agendaSessions: z.array(agendaSessionSchema).nullable(),
    source: z.enum(['app', 'paste', 'import']),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Event' });

export const updatePreviewSchema = z.object({
  isAlreadyRescheduled: z.boolean().describe('True if timeChange affects the result.'),
  droppedDates: z
    .array(z.object({ startDate: z.iso.date(), participantCount: z.int() }))
    .describe('Dates that people answered or saved and that the update would cancel.'),
  retainedRules: z
    .array(z.object({ nextDate: z.iso.date(), rrule: z.string() }))
    .optional()
    .describe('Other parts of a split series, which a new rrule or startDate does not apply to.'),
  hidesPublicDates: z
    .boolean()
    .optional()
    .describe(
      'True if changes to a members-only part of a split series make a public part members-only.',
    ),
});

export const fieldChangeSchema = z
  .object({
    field: z.string().describe('An event field, "schedule" or "agendaSessions.<id>".'),
    from: z.unknown(),
    to: z.unknown(),
  })
  .meta({ id: 'FieldChange' });

export const mergeRequestSchema = editTargetSchema.extend({
  base: eventFieldsSchema.describe('The values that the draft started from.'),
  draft: eventFieldsSchema,
  resolutions: z
    .record(z.string().max(64), z.enum(['draft', 'stored']))
    .default({})
    .describe('The side to keep for each conflicting field. Default: "draft".'),
});

export const mergePreviewSchema = z.object({
  event: eventSchema,
  editorName: z.string().nullable().describe('Who saved the stored version.'),
  fields: eventFieldsSchema,
  storedChanges: z.array(fieldChangeSchema),
  draftChanges: z.array(fieldChangeSchema),
  conflicts: z.array(fieldChangeSchema).describe('From the stored value to the draft value.'),
});
