import { z } from 'zod';
import {
  addressSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timeZoneSchema,
  visibilitySchema,
} from '../../lib/schemas.js';
import { baseVersionSchema } from '../../lib/versions.js';

export const organizationSchema = z.enum(['demolay', 'jobsDaughters', 'rainbow']);

export const calendarParamsSchema = z.object({ calendarId: idSchema });

export const calendarSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    organization: organizationSchema,
    city: z.string(),
    state: z.string(),
    region: z.string(),
    geo: z.object({ lat: z.number(), lng: z.number() }),
    timeZone: z.string(),
    visibility: visibilitySchema,
  })
  .meta({ id: 'CalendarSummary' });

export const calendarSchema = calendarSummarySchema
  .extend({
    version: z.int(),
    description: z.string().nullable(),
    address: z.string().nullable(),
    meetingSchedule: z.string().nullable(),
    memberCount: z.int().nullable(),
  })
  .meta({
    id: 'Calendar',
    description: 'The nullable fields are null for a non-member of a members-only calendar.',
  });

export const calendarUpdateSchema = z
  .object({
    name: nameSchema,
    description: descriptionSchema,
    address: addressSchema,
    meetingSchedule: noteSchema,
    visibility: visibilitySchema,
    timeZone: timeZoneSchema,
  })
  .partial()
  .extend(baseVersionSchema.shape)
  .meta({ description: 'An omitted field keeps its stored value.' });
