import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from '../../lib/schemas.js';
import { contactSchema, removalSchema } from '../members/schemas.js';

export const declineSchema = removalSchema.extend({ reason: noteSchema.min(1) });

// PostgreSQL has no year 0.
export const joinRequestCursorSchema = z.tuple([
  instantSchema.refine((instant) => instant >= '1'),
  idSchema,
]);

export const joinRequestSchema = contactSchema
  .extend({ note: z.string(), isInvited: z.boolean(), requestedAt: instantSchema })
  .meta({
    id: 'JoinRequest',
    description:
      'email and phone are null, and guardians is empty, unless the caller is an advisor.',
  });
