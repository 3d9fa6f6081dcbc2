import { z } from 'zod';
import { birthFields } from '../../lib/age.js';
import { createPageSchema, emailSchema, idSchema, nameSchema } from '../../lib/schemas.js';
import { organizationSchema } from '../calendars/schemas.js';
import { codeSchema } from '../challenges/schemas.js';
import { guardianInviteSchema, guardianSchema } from '../guardians/schemas.js';
import { membershipSchema } from '../memberships/schemas.js';

export const dependentFieldsSchema = z.object({ displayName: nameSchema, ...birthFields });
export const conversionRequestSchema = z.object({ email: emailSchema });
export const conversionCodeSchema = z.object({ code: codeSchema });

const dependentMembershipSchema = membershipSchema
  .pick({ calendarId: true, status: true, declineReason: true })
  .extend({ calendarName: z.string(), organization: organizationSchema });

export const dependentSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    ...birthFields,
    age: z.int32(),
    canHaveAccount: z.boolean(),
    memberships: z.array(dependentMembershipSchema),
    guardians: z.array(guardianSchema).describe('In the order in which they were linked.'),
  })
  .meta({ id: 'Dependent' });

export const familySchema = createPageSchema(
  dependentSchema.extend({ guardianInvite: guardianInviteSchema.nullable() }),
).extend({
  pendingClaimCount: z.int32().describe('Codes that the caller used and that await confirmation.'),
});
