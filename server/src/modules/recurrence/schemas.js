import { createTextSchema } from '../../lib/schemas.js';

export const ruleSchema = createTextSchema(300)
  .min(1)
  .describe('An RFC 5545 RRULE value with at most one date a day.');
