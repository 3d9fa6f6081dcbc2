import { z } from 'zod';
import { idSchema, noteSchema } from '../../lib/schemas.js';
import { inviteCodeSchema } from '../invites/schemas.js';
import { permissionsSchema } from '../permissions/schemas.js';

const statusSchema = z.enum(['requested', 'active', 'declined']);

export const membershipSchema = z
  .object({
    calendarId: idSchema,
    status: statusSchema,
    declineReason: z.string().nullable(),
    isAdvisor: z.boolean(),
    permissions: permissionsSchema,
  })
  .meta({ id: 'Membership' });

export const joinFieldsSchema = z.object({
  note: noteSchema.default(''),
  inviteCode: inviteCodeSchema.optional(),
});

export const joinResultSchema = z.object({ status: statusSchema.exclude(['declined']) });

export const leaveQuerySchema = z.object({ expectedStatus: statusSchema.optional() });

export const memberParamsSchema = z.object({ calendarId: idSchema, userId: idSchema });
