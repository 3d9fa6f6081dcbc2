import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { SEND_RATE_LIMIT } from '../../lib/rateLimits.js';
import { emailSchema, noContentSchema } from '../../lib/schemas.js';
import { parseTextableNumber } from '../challenges/phoneNumbers.js';
import { challengeSchema, codeSchema, phoneSchema } from '../challenges/schemas.js';
import { deleteIdentities } from './repository.js';
import { newPasswordSchema, providerSchema } from './schemas.js';
import {
  changePassword,
  confirmContactChange,
  removePhone,
  startContactChange,
} from './service.js';

const CREDENTIAL_CHANGE_CONFIG = { requiresRecentSignIn: true, rateLimit: SEND_RATE_LIMIT };

export default async function registerCredentialRoutes(app) {
  app.put('/v1/me/password', {
    config: CREDENTIAL_CHANGE_CONFIG,
    schema: {
      operationId: 'changePassword',
      body: z.object({ password: newPasswordSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, body }, reply) {
      await changePassword(app.pool, caller, body.password);
      reply.code(204);
    },
  });

  app.post('/v1/me/email-change', {
    config: CREDENTIAL_CHANGE_CONFIG,
    schema: {
      operationId: 'startEmailChange',
      body: z.object({ email: emailSchema }),
      response: { 200: challengeSchema },
    },
    handler: ({ caller, body }) =>
      startContactChange(app, caller, { channel: 'email', destination: body.email }),
  });

  app.post('/v1/me/phone-change', {
    config: CREDENTIAL_CHANGE_CONFIG,
    schema: {
      operationId: 'startPhoneChange',
      body: z.object({ phone: phoneSchema }),
      response: { 200: challengeSchema },
    },
    handler: ({ caller, body }) =>
      startContactChange(app, caller, {
        channel: 'sms',
        destination: parseTextableNumber(body.phone),
      }),
  });

  app.post('/v1/me/contact-verification', {
    schema: {
      operationId: 'confirmContactChange',
      body: z.object({ code: codeSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, body }, reply) {
      await confirmContactChange(app, caller, body.code);
      reply.code(204);
    },
  });

  app.delete('/v1/me/platform-identities/:provider', {
    config: { requiresRecentSignIn: true },
    schema: {
      operationId: 'disconnectProvider',
      params: z.object({ provider: providerSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await deleteIdentities(app.pool, caller.userId, params.provider);
      reply.code(204);
    },
  });

  app.delete('/v1/me/phone', {
    config: { requiresRecentSignIn: true },
    schema: { operationId: 'removePhone', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await runTransaction(app.pool, (client) => removePhone(client, caller.userId));
      reply.code(204);
    },
  });
}
