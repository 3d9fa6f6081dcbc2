import { z } from 'zod';
import { idSchema, instantSchema } from '../../lib/schemas.js';
import { memberParamsSchema } from '../memberships/schemas.js';

export const memberRoleParamsSchema = memberParamsSchema.extend({ roleId: idSchema });
export const removalSchema = z.object({ isBlocked: z.boolean().default(false) });

const namedUserSchema = z.object({ userId: idSchema, displayName: z.string() });

const reachableUserSchema = namedUserSchema.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export const contactSchema = reachableUserSchema.extend({
  isDependent: z.boolean(),
  guardians: z.array(reachableUserSchema),
});

export const memberSchema = contactSchema
  .extend({
    isAdult: z.boolean().nullable(),
    isAdvisor: z.boolean(),
    roles: z.array(z.object({ id: idSchema, name: z.string(), isDefault: z.boolean() })),
    officeTitles: z.array(z.string()),
    officeRoleIds: z.array(idSchema).describe('The roles of the offices held today.'),
    joinedAt: instantSchema.nullable(),
  })
  .meta({
    id: 'Member',
    description:
      'email, phone and isAdult are null, and guardians is empty, unless the caller is an advisor.',
  });

export const blockedUserSchema = namedUserSchema.meta({ id: 'BlockedUser' });
