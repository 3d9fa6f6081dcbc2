import { z } from 'zod';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  MAX_PAGE_SIZE,
  nameSchema,
  pageQuerySchema,
} from '../../lib/schemas.js';
import { baseVersionSchema } from '../../lib/versions.js';

export const HOURS_STEP = 0.25;
export const MAX_ENTRY_HOURS = 200;

function createHoursSchema(minHours) {
  return z
    .number()
    .min(minHours)
    .max(MAX_ENTRY_HOURS)
    .refine((hours) => hours % HOURS_STEP === 0, `Expected a multiple of ${HOURS_STEP}`);
}

export const hoursSchema = createHoursSchema(HOURS_STEP);

const entryFieldsSchema = z.object({ title: nameSchema, date: dateSchema, hours: hoursSchema });

export const entryParamsSchema = z.object({ entryId: idSchema });

export const newEntriesSchema = entryFieldsSchema.extend({
  userIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
  idempotencyKey: idSchema
    .optional()
    .describe('A repeated key updates the uncorrected entries of the first request.'),
});

export const entryUpdateSchema = entryFieldsSchema.extend({
  ...baseVersionSchema.shape,
  hours: createHoursSchema(0).describe('0 only for an entry with the source "attendance".'),
});

export const hourEntrySchema = z
  .object({
    id: idSchema,
    version: z.int(),
    calendarId: idSchema,
    calendarName: z.string(),
    userId: idSchema,
    displayName: z.string(),
    source: z.enum(['attendance', 'manual']),
    title: z.string(),
    date: z.iso.date(),
    hours: z.number().describe('0 for attendance that earns no service hours.'),
    recordedByName: z.string().nullable().describe('Null once that account is deleted.'),
    correctedByName: z.string().nullable(),
  })
  .meta({ id: 'HourEntry' });

export const entryPageSchema = createPageSchema(hourEntrySchema);
export const entryCursorSchema = z.tuple([dateSchema, idSchema]);

export const rangeQuerySchema = z.object({
  fromDate: dateSchema.optional().describe('Default: the start of the current term.'),
  toDate: dateSchema.optional().describe('Inclusive. Default: the end of the current term.'),
});

export const entryQuerySchema = pageQuerySchema.extend({
  ...rangeQuerySchema.shape,
  userId: idSchema.optional(),
});

export const calendarTotalsSchema = z
  .object({
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    totalHours: z.number(),
    members: z.array(
      z.object({
        userId: idSchema,
        displayName: z.string(),
        isActive: z.boolean(),
        hours: z.number(),
        attendanceCount: z.int(),
      }),
    ),
  })
  .meta({ id: 'CalendarHourTotals' });

export const familyTotalsSchema = z
  .object({
    people: z.array(
      z.object({
        userId: idSchema,
        displayName: z.string(),
        totalHours: z.number(),
        calendars: z.array(
          z.object({
            calendarId: idSchema,
            calendarName: z.string(),
            termHours: z.number(),
            totalHours: z.number(),
          }),
        ),
      }),
    ),
  })
  .meta({ id: 'FamilyHourTotals', description: 'The caller first, then their dependents.' });
