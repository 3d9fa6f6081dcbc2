import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { hourEntrySchema, hoursSchema } from '../hours/schemas.js';
import { rsvpSchema } from '../occurrences/schemas.js';

export const attendanceParamsSchema = z.object({ occurrenceId: idSchema, userId: idSchema });

export const attendanceFieldsSchema = z.object({
  hours: hoursSchema.optional().describe('Default: the defaultHours of the occurrence.'),
});

export const attendanceSchema = z
  .object({
    defaultHours: z.number().describe('0 unless the occurrence is a service event.'),
    roster: z.array(
      z.object({
        userId: idSchema,
        displayName: z.string(),
        answer: rsvpSchema.shape.answer.nullable(),
        entry: hourEntrySchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'Attendance' });
