import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';

export const MAX_OFFICE_COUNT = 60;

const hasDistinctValues = (values) => new Set(values).size === values.length;

export const officeParamsSchema = calendarParamsSchema.extend({ officeId: idSchema });
export const installationParamsSchema = calendarParamsSchema.extend({ installationId: idSchema });

export const officeFieldsSchema = z.object({
  title: nameSchema,
  roleId: idSchema.nullable().default(null),
  isContinuing: z.boolean().default(false),
});

export const officeChangesSchema = z
  .object({ title: nameSchema, roleId: idSchema.nullable(), isContinuing: z.boolean() })
  .partial();

export const officeOrderSchema = z.object({
  officeIds: z
    .array(idSchema)
    .max(MAX_OFFICE_COUNT)
    .refine(hasDistinctValues, 'Expected each officeId once'),
});

const termSchema = z
  .object({ termStart: dateSchema, termEnd: dateSchema.describe('Inclusive.') })
  .refine(({ termStart, termEnd }) => termEnd >= termStart, {
    path: ['termEnd'],
    message: 'Expected termEnd on or after termStart',
  });

export const termUpdateSchema = termSchema.safeExtend({
  baseTerm: termSchema.describe('The dates that the edit started from.'),
});

export const installationFieldsSchema = termSchema.safeExtend({ userId: idSchema });

export const slateSchema = termSchema.safeExtend({
  assignments: z
    .array(z.object({ officeId: idSchema, userId: idSchema }))
    .min(1)
    .max(MAX_OFFICE_COUNT)
    .refine(
      (assignments) => hasDistinctValues(assignments.map(({ officeId }) => officeId)),
      'Expected each officeId once',
    ),
});

const installationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    displayName: z.string(),
    termStart: dateSchema,
    termEnd: dateSchema,
    status: z.enum(['past', 'current', 'future']),
  })
  .meta({ id: 'Installation' });

const officeSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    roleId: idSchema.nullable(),
    roleName: z.string().nullable(),
    isContinuing: z.boolean(),
    installations: z.array(installationSchema).describe('Earliest first.'),
  })
  .meta({ id: 'Office' });

export const officeRosterSchema = z
  .object({
    today: dateSchema.describe("The date in the calendar's time zone."),
    offices: z.array(officeSchema),
  })
  .meta({ id: 'OfficeRoster' });

export const officerSchema = z
  .object({
    officeId: idSchema,
    title: z.string(),
    holderName: z.string().nullable(),
    termEnd: dateSchema.nullable(),
  })
  .meta({
    id: 'Officer',
    description: 'holderName is null for a vacant office and for a holder hidden from the caller.',
  });

export const slateChangeSchema = z
  .object({
    officeId: idSchema,
    title: z.string(),
    outcome: z.enum(['installed', 'continuing', 'vacant']),
    shortenedInstallation: installationSchema.nullable().describe('With its stored termEnd.'),
    continuingInstallation: installationSchema.nullable(),
  })
  .meta({ id: 'SlateChange' });
