import { z } from 'zod';
import { dateSchema, visibilitySchema } from '../../lib/schemas.js';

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
  })
  .partial()
  .meta({
    id: 'ManageSummary',
    description:
      'A value is omitted without the permission of its section. termEnd is the commonest end of the current terms.',
  });
