import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeSchema,
  timeZoneSchema,
  visibilitySchema,
} from '../../lib/schemas.js';
import { POSTER_URL_PATTERN } from '../posters/url.js';
import { ruleSchema } from '../recurrence/schemas.js';

export const eventTypeSchema = z.enum(['meeting', 'service', 'social', 'fundraiser', 'other']);
export const eventParamsSchema = z.object({ eventId: idSchema });
export const baseVersionSchema = z.object({ baseVersion: z.int32().min(1) });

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
  venue: z
    .object({ name: createTextSchema(120).nullish(), address: addressSchema.nullish() })
    .nullish(),
  description: descriptionSchema.nullish(),
  visibility: visibilitySchema.optional(),
  posterUrl: z.string().regex(POSTER_URL_PATTERN).nullish(),
});

export const eventUpdateSchema = eventFieldsSchema
  .extend(baseVersionSchema.shape)
  .describe('An omitted optional field keeps its stored value, and null clears it.');

export const venueSchema = z
  .object({
    name: z.string(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  })
  .meta({ id: 'Venue', description: 'lat and lng locate the ZIP code or city, not the street.' });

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
    source: z.enum(['app', 'paste', 'import']),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Event' });
