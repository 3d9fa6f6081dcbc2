import { z } from 'zod';
import { idSchema, nameSchema } from '../../lib/schemas.js';

const answerSchema = z.enum(['going', 'maybe', 'no']);
const guestCountSchema = z.int().min(0).max(3);

export const rsvpParamsSchema = z.object({ occurrenceId: idSchema, userId: idSchema });

export const rsvpFieldsSchema = z.object({
  answer: answerSchema,
  guestCount: guestCountSchema.default(0),
});

export const rsvpSchema = z
  .object({ userId: idSchema, answer: answerSchema, guestCount: guestCountSchema })
  .meta({ id: 'Rsvp' });

export const namedRsvpSchema = rsvpSchema
  .extend({ displayName: z.string() })
  .meta({ id: 'NamedRsvp' });

export const rsvpCursorSchema = z.tuple([nameSchema, idSchema]);
