import { z } from 'zod';
import { idSchema, instantSchema } from '../../lib/schemas.js';
import { inviteCodeSchema } from '../invites/schemas.js';

export const dependentParamsSchema = z.object({ dependentId: idSchema });
export const guardianParamsSchema = dependentParamsSchema.extend({ guardianId: idSchema });
export const guardianClaimSchema = z.object({ code: inviteCodeSchema });

export const guardianSchema = z.object({ userId: idSchema, displayName: z.string() });

export const guardianInviteSchema = z
  .object({
    code: z.string().nullable(),
    claimant: guardianSchema.extend({ email: z.string() }).nullable(),
    expiresAt: instantSchema,
  })
  .meta({
    id: 'GuardianInvite',
    description: 'Has code until someone uses it, and claimant from then on.',
  });
