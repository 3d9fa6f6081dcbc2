import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { rsvpSchema } from '../occurrences/schemas.js';

export const rsvpParamsSchema = z.object({ occurrenceId: idSchema, userId: idSchema });

export const rsvpFieldsSchema = z.object({
  answer: rsvpSchema.shape.answer,
  guestCount: rsvpSchema.shape.guestCount.default(0),
});

export const namedRsvpSchema = rsvpSchema
  .extend({ displayName: z.string() })
  .meta({ id: 'NamedRsvp' });
