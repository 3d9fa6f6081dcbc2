import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../../lib/schemas.js';
import { providerSchema } from '../credentials/schemas.js';
import { dependentSchema } from '../dependents/schemas.js';
import { membershipSchema } from '../memberships/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { reminderOffsetsSchema } from '../reminders/schemas.js';

const notificationSettings = {
  notifyNew: z.boolean(),
  notifyChanges: z.boolean(),
  digest: z.enum(['none', 'weekly', 'monthly']),
  defaultReminders: reminderOffsetsSchema,
};

export const profileSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    phoneVerified: z.boolean(),
    smsOptOut: z.boolean(),
    hasPassword: z.boolean(),
    providers: z.array(providerSchema),
    twoStep: z.boolean(),
    needsTwoStepReview: z.boolean(),
    twoStepResetAt: instantSchema.nullable(),
    recoveryCodeCount: z.int32(),
    isAdmin: z.boolean(),
    isAdult: z.boolean(),
    homeGeo: placeSchema.nullable(),
    ...notificationSettings,
    followedCalendarIds: z.array(idSchema),
    memberCalendarIds: z.array(idSchema),
    memberships: z.array(membershipSchema),
    dependents: z.array(dependentSchema),
  })
  .meta({ id: 'Profile' });

export const profileChangesSchema = z
  .object({
    displayName: nameSchema,
    homeZipCode: z.string().trim().max(10).nullable(),
    ...notificationSettings,
  })
  .partial();
