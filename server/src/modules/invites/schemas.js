import { z } from 'zod';
import { idSchema, instantSchema } from '../../lib/schemas.js';
import { calendarSummarySchema } from '../calendars/schemas.js';

const kindSchema = z.enum(['standard', 'instant']);

export const inviteCodeSchema = z.string().max(100);
export const inviteCodeParamsSchema = z.object({ code: inviteCodeSchema });
export const inviteParamsSchema = z.object({ calendarId: idSchema, inviteId: idSchema });
export const inviteFieldsSchema = z.object({ kind: kindSchema.default('standard') });

export const inviteSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    url: z.url(),
    kind: kindSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invite' });

export const invitePreviewSchema = z
  .object({ code: z.string(), kind: kindSchema, calendar: calendarSummarySchema })
  .meta({ id: 'InvitePreview' });
