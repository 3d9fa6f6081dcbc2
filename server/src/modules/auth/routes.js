import { z } from 'zod';
import { SEND_RATE_LIMIT, SIGN_IN_RATE_LIMIT } from '../../lib/rateLimits.js';
import { createTextSchema, emailSchema, noContentSchema } from '../../lib/schemas.js';
import { codeSchema, phoneSchema } from '../challenges/schemas.js';
import { newPasswordSchema, passwordSchema, providerSchema } from '../credentials/schemas.js';
import {
  deviceNameSchema,
  secretTokenSchema,
  signInMethodsSchema,
  signInResultSchema,
  signUpSchema,
} from './schemas.js';
import {
  signInWithPassword,
  signInWithPlatform,
  startEmailSignIn,
  startPhoneSignIn,
} from './service.js';
import {
  addSignUpEmail,
  resendCode,
  resetPassword,
  signUp,
  verifyCode,
  verifyLink,
} from './stepService.js';

const startSchema = z.object({ deviceName: deviceNameSchema });
const stepSchema = z.object({ flowToken: secretTokenSchema });

// Each of these public routes responds with a SignInResult, and takes its service's name.
const SIGN_IN_ROUTES = [
  {
    path: '/v1/auth/password',
    body: startSchema.extend({ email: emailSchema, password: passwordSchema }),
    service: signInWithPassword,
  },
  {
    path: '/v1/auth/email',
    body: startSchema.extend({
      email: emailSchema,
      intent: z.enum(['signIn', 'passwordReset', 'twoStepReset']).default('signIn'),
    }),
    rateLimit: SEND_RATE_LIMIT,
    service: startEmailSignIn,
  },
  {
    path: '/v1/auth/phone',
    body: startSchema.extend({ phone: phoneSchema }),
    rateLimit: SEND_RATE_LIMIT,
    service: startPhoneSignIn,
  },
  {
    path: '/v1/auth/platform',
    body: startSchema.extend({
      provider: providerSchema,
      idToken: z.string().max(10_000),
      nonce: z.uuid().optional(),
      authorizationCode: z
        .string()
        .regex(/^[!-~]{1,1000}$/)
        .optional(),
      suggestedName: createTextSchema(300).optional(),
    }),
    service: signInWithPlatform,
  },
  {
    path: '/v1/auth/link',
    body: startSchema.extend({ linkToken: secretTokenSchema }),
    service: verifyLink,
  },
  { path: '/v1/auth/code', body: stepSchema.extend({ code: codeSchema }), service: verifyCode },
  {
    path: '/v1/auth/sign-up/email',
    body: stepSchema.extend({ email: emailSchema }),
    rateLimit: SEND_RATE_LIMIT,
    service: addSignUpEmail,
  },
  { path: '/v1/auth/sign-up', body: signUpSchema, service: signUp },
  {
    path: '/v1/auth/new-password',
    body: stepSchema.extend({ password: newPasswordSchema }),
    service: resetPassword,
  },
];

export default async function registerAuthRoutes(app) {
  app.get('/v1/auth/methods', {
    config: { isPublic: true },
    schema: { operationId: 'getSignInMethods', response: { 200: signInMethodsSchema } },
    handler: async () => ({
      hasTexts: Boolean(app.adapters.smsSender),
      providers: app.adapters.identityVerifier.providers,
    }),
  });

  for (const { path, body, service, rateLimit = SIGN_IN_RATE_LIMIT } of SIGN_IN_ROUTES) {
    app.post(path, {
      config: { isPublic: true, rateLimit },
      schema: { operationId: service.name, body, response: { 200: signInResultSchema } },
      handler: (request) => service(app, request.caller, request.body),
    });
  }

  app.post('/v1/auth/resend', {
    config: { isPublic: true, rateLimit: SEND_RATE_LIMIT },
    schema: { operationId: 'resendCode', body: stepSchema, response: { 204: noContentSchema } },
    async handler({ caller, body }, reply) {
      await resendCode(app, caller, body);
      reply.code(204);
    },
  });
}
