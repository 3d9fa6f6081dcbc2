import { z } from 'zod';
import { isTimeZone } from './time.js';

export const MAX_PAGE_SIZE = 200;

/** Trimmed text. PostgreSQL stores neither NUL characters nor unpaired surrogates. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Invalid text: expected well-formed Unicode without NUL characters',
    );
}

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(120).min(1);
export const noteSchema = createTextSchema(300);
export const addressSchema = createTextSchema(300);
export const descriptionSchema = createTextSchema(5000);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const instantSchema = z.iso.datetime();
/** For requests. PostgreSQL has no year 0, and refuses a very long fraction of a second. */
export const instantInputSchema = instantSchema
  .max(30)
  .refine((instant) => instant >= '1800', 'Expected a year from 1800');
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1900' && date < '2200', 'Expected a year from 1900 to 2199');
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');
export const visibilitySchema = z.enum(['public', 'members']);
export const noContentSchema = z.undefined();

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: z.unknown().optional() })
  .meta({ id: 'Error' });
