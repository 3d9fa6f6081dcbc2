import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { deleteTwoStepReset } from './repository.js';
import { disableTwoStep, enableTwoStep, regenerateRecoveryCodes } from './service.js';

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

// Hashing a set of codes takes about a second of processor time.
const CODE_GENERATION_CONFIG = {
  requiresRecentSignIn: true,
  rateLimit: { max: 5, timeWindow: '1 minute', keyGenerator: (request) => request.caller.userId },
};

export default async function registerTwoStepRoutes(app) {
  app.put('/v1/me/two-step', {
    config: CODE_GENERATION_CONFIG,
    schema: { operationId: 'enableTwoStep', response: { 200: recoveryCodesSchema } },
    handler: async ({ caller }) => ({ recoveryCodes: await enableTwoStep(app, caller.userId) }),
  });

  app.delete('/v1/me/two-step', {
    config: { requiresRecentSignIn: true },
    schema: { operationId: 'disableTwoStep', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await runTransaction(app.pool, (client) => disableTwoStep(client, caller.userId));
      reply.code(204);
    },
  });

  app.post('/v1/me/recovery-codes', {
    config: CODE_GENERATION_CONFIG,
    schema: { operationId: 'regenerateRecoveryCodes', response: { 200: recoveryCodesSchema } },
    handler: async ({ caller }) => ({
      recoveryCodes: await regenerateRecoveryCodes(app.pool, caller.userId),
    }),
  });

  app.delete('/v1/me/two-step-reset', {
    schema: { operationId: 'cancelTwoStepReset', response: { 204: noContentSchema } },
    async handler({ caller }, reply) {
      await deleteTwoStepReset(app.pool, { userId: caller.userId });
      reply.code(204);
    },
  });
}
