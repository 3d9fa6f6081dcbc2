import { z } from 'zod';
import { occurrenceSchema } from '../occurrences/schemas.js';

const MAX_OFFSET_COUNT = 3;
const MAX_OFFSET_MINUTES = 10_080;

/** Minutes before the start. */
export const reminderOffsetsSchema = z
  .array(z.int32().min(0).max(MAX_OFFSET_MINUTES))
  .max(MAX_OFFSET_COUNT);

export const savedOccurrenceSchema = occurrenceSchema
  .extend({
    reminderOffsets: reminderOffsetsSchema
      .nullable()
      .describe('Minutes before the start. Null where the profile’s defaultReminders apply.'),
  })
  .meta({ id: 'SavedOccurrence' });
