import { z } from 'zod';
import { dateSchema, visibilitySchema } from '../../lib/schemas.js';

const setupSchema = z
  .object({
    hasMeetingSchedule: z.boolean(),
    hasEvents: z.boolean(),
    hasInvited: z.boolean(),
    hasOfficeRoles: z.boolean(),
    hasInstallations: z.boolean(),
  })
  .describe('Which steps of setting up a new calendar are done.');

export const manageSummarySchema = z
  .object({
    requestCount: z.int(),
    suggestionCount: z.int(),
    upcomingEventCount: z.int(),
    memberCount: z.int(),
    roleCount: z.int(),
    termEnd: dateSchema.nullable(),
    termHourTotal: z.number(),
    visibility: visibilitySchema,
    setup: setupSchema,
  })
  .partial()
  .meta({
    id: 'ManageSummary',
    description:
      'A value is omitted without the permission of its section. termEnd is the commonest end of the current terms.',
  });
