import { runTransaction } from '../../database/transaction.js';
import { CODE_RATE_LIMIT } from '../../lib/rateLimits.js';
import { noContentSchema } from '../../lib/schemas.js';
import {
  dependentParamsSchema,
  guardianClaimSchema,
  guardianInviteSchema,
  guardianParamsSchema,
} from './schemas.js';
import {
  claimGuardianInvite,
  confirmGuardian,
  createGuardianInvite,
  removeGuardian,
  revokeGuardianInvite,
} from './service.js';

export default async function registerGuardianRoutes(app) {
  app.post('/v1/me/dependents/:dependentId/guardian-invite', {
    schema: {
      operationId: 'createGuardianInvite',
      params: dependentParamsSchema,
      response: { 201: guardianInviteSchema },
    },
    handler({ caller, params }, reply) {
      reply.code(201);
      return runTransaction(app.pool, (client) => createGuardianInvite(client, caller, params));
    },
  });

  app.delete('/v1/me/dependents/:dependentId/guardian-invite', {
    schema: {
      operationId: 'revokeGuardianInvite',
      params: dependentParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => revokeGuardianInvite(client, caller, params));
      reply.code(204);
    },
  });

  app.post('/v1/me/guardian-claims', {
    config: { rateLimit: CODE_RATE_LIMIT },
    schema: {
      operationId: 'claimGuardianInvite',
      body: guardianClaimSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, body }, reply) {
      await runTransaction(app.pool, (client) => claimGuardianInvite(client, caller, body));
      reply.code(204);
    },
  });

  app.put('/v1/me/dependents/:dependentId/guardians/:guardianId', {
    schema: {
      operationId: 'confirmGuardian',
      params: guardianParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => confirmGuardian(client, caller, params));
      reply.code(204);
    },
  });

  app.delete('/v1/me/dependents/:dependentId/guardians/:guardianId', {
    schema: {
      operationId: 'removeGuardian',
      params: guardianParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => removeGuardian(client, caller, params));
      reply.code(204);
    },
  });
}
