import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../../lib/schemas.js';
import { organizationSchema } from '../calendars/schemas.js';

const contactRoleSchema = z.enum(['advisor', 'parent', 'member', 'other']);

export const calendarRequestParamsSchema = z.object({ calendarRequestId: idSchema });

export const calendarRequestFieldsSchema = z.object({
  name: nameSchema,
  organization: organizationSchema,
  address: addressSchema.describe('Ends in a US city and state, or a ZIP code.'),
  contactRole: contactRoleSchema,
  note: noteSchema.default(''),
});

export const similarCalendarQuerySchema = z.object({
  organization: organizationSchema,
  name: createTextSchema(120).default(''),
  address: addressSchema.default(''),
});

export const approvalSchema = z.object({
  advisorEmail: emailSchema.optional().describe('Default: the requester, who must be an adult.'),
});

export const declineSchema = z.object({ reason: noteSchema.min(1) });

export const calendarRequestSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    organization: organizationSchema,
    address: z.string(),
    city: z.string(),
    state: z.string(),
    contactRole: contactRoleSchema,
    note: z.string(),
    status: z.enum(['pending', 'approved', 'declined']),
    reason: z.string().nullable(),
    calendarId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'CalendarRequest' });

export const pendingCalendarRequestSchema = calendarRequestSchema
  .extend({
    requester: z.object({ displayName: z.string(), email: z.string(), isAdult: z.boolean() }),
  })
  .meta({ id: 'PendingCalendarRequest' });
