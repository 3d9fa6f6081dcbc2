import { z } from 'zod';
import { birthFields } from '../../lib/age.js';
import { createTextSchema, instantSchema, nameSchema } from '../../lib/schemas.js';
import { challengeSchema } from '../challenges/schemas.js';
import { newPasswordSchema, providerSchema } from '../credentials/schemas.js';
import { profileSchema } from '../profile/schemas.js';

export const secretTokenSchema = z.string().max(200);
export const deviceNameSchema = createTextSchema(120).optional();

export const signUpSchema = z.object({
  flowToken: secretTokenSchema,
  displayName: nameSchema,
  ...birthFields,
  hasAcceptedTerms: z.literal(true),
  password: newPasswordSchema.optional(),
});

export const signInMethodsSchema = z.object({
  hasTexts: z.boolean(),
  providers: z.array(providerSchema),
});

/** A finished sign-in has `token`; any other result names its `step`. */
export const signInResultSchema = z
  .union([
    z.object({ token: z.string(), user: profileSchema }),
    z.object({
      step: z.enum(['code', 'secondStep', 'email', 'signUp', 'newPassword']),
      flowToken: z.string(),
      challenge: challengeSchema.optional(),
      isCodeSent: z.boolean().optional(),
      suggestedName: z.string().optional(),
    }),
    z.object({ step: z.literal('twoStepResetScheduled'), twoStepResetAt: instantSchema }),
    z.object({ step: z.literal('accountDeleted') }),
  ])
  .meta({ id: 'SignInResult' });
