import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { membershipSchema } from '../memberships/schemas.js';
import { placeSchema } from '../places/schemas.js';

export const profileSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    isAdmin: z.boolean(),
    homeGeo: placeSchema.nullable(),
    followedCalendarIds: z.array(idSchema),
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'Profile' });

export const profileChangesSchema = z
  .object({ homeZipCode: z.string().trim().max(10).nullable() })
  .partial();
