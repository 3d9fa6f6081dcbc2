import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { CODE_RATE_LIMIT } from '../invites/codes.js';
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

const NO_CONTENT = { 204: noContentSchema };

export default async function registerGuardianRoutes(app) {
  function createHandler(runAction, statusCode = 204) {
    return ({ caller, params, body }, reply) => {
      reply.code(statusCode);
      return runTransaction(app.pool, (client) =>
        runAction(client, caller, { ...body, ...params }),
      );
    };
  }

  app.post('/v1/me/dependents/:dependentId/guardian-invite', {
    schema: {
      operationId: 'createGuardianInvite',
      params: dependentParamsSchema,
      response: { 201: guardianInviteSchema },
    },
    handler: createHandler(createGuardianInvite, 201),
  });

  app.delete('/v1/me/dependents/:dependentId/guardian-invite', {
    schema: {
      operationId: 'revokeGuardianInvite',
      params: dependentParamsSchema,
      response: NO_CONTENT,
    },
    handler: createHandler(revokeGuardianInvite),
  });

  app.post('/v1/me/guardian-claims', {
    config: { rateLimit: CODE_RATE_LIMIT },
    schema: { operationId: 'claimGuardianInvite', body: guardianClaimSchema, response: NO_CONTENT },
    handler: createHandler(claimGuardianInvite),
  });

  app.put('/v1/me/dependents/:dependentId/guardians/:guardianId', {
    schema: { operationId: 'confirmGuardian', params: guardianParamsSchema, response: NO_CONTENT },
    handler: createHandler(confirmGuardian),
  });

  app.delete('/v1/me/dependents/:dependentId/guardians/:guardianId', {
    schema: { operationId: 'removeGuardian', params: guardianParamsSchema, response: NO_CONTENT },
    handler: createHandler(removeGuardian),
  });
}
