import { z } from 'zod';
import { instantSchema, noteSchema } from '../../lib/schemas.js';
import { contactSchema, removalSchema } from '../members/schemas.js';

export const declineSchema = removalSchema.extend({ reason: noteSchema.min(1) });

export const joinRequestSchema = contactSchema
  .extend({ note: z.string(), isInvited: z.boolean(), requestedAt: instantSchema })
  .meta({
    id: 'JoinRequest',
    description:
      'email and phone are null, and guardians is empty, unless the caller is an advisor.',
  });
