import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { permissionsSchema } from '../permissions/schemas.js';

export const membershipSchema = z
  .object({
    calendarId: idSchema,
    status: z.enum(['requested', 'active', 'declined']),
    declineReason: z.string().nullable(),
    isAdvisor: z.boolean(),
    permissions: permissionsSchema,
  })
  .meta({ id: 'Membership' });
