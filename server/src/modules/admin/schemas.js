import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from '../../lib/schemas.js';
import { calendarSummarySchema } from '../calendars/schemas.js';
import { targetTypeSchema } from '../reports/schemas.js';

export const takedownParamsSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });

export const takedownSchema = z
  .object({
    id: idSchema.describe('The id of the calendar or event.'),
    targetType: targetTypeSchema,
    title: z.string(),
    calendarName: z.string(),
    createdAt: instantSchema.describe('When it was taken down.'),
  })
  .meta({ id: 'Takedown' });

export const calendarLabelSchema = calendarSummarySchema.pick({
  id: true,
  name: true,
  organization: true,
  city: true,
  state: true,
});

export const appointmentSchema = z.object({ email: emailSchema });
export const appointedAdvisorSchema = z.object({ userId: idSchema, displayName: z.string() });
