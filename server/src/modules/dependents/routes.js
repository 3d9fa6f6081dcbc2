import { runTransaction } from '../../database/transaction.js';
import { SEND_RATE_LIMIT } from '../../lib/rateLimits.js';
import { noContentSchema } from '../../lib/schemas.js';
import { challengeSchema } from '../challenges/schemas.js';
import { dependentParamsSchema } from '../guardians/schemas.js';
import { confirmConversion, startConversion } from './conversion.js';
import {
  conversionCodeSchema,
  conversionRequestSchema,
  dependentFieldsSchema,
  dependentSchema,
  familySchema,
} from './schemas.js';
import { createDependent, deleteDependent, getFamily, updateDependent } from './service.js';

export default async function registerDependentRoutes(app) {
  app.get('/v1/me/dependents', {
    schema: { operationId: 'listDependents', response: { 200: familySchema } },
    handler: ({ caller }) => getFamily(app.pool, caller),
  });

  app.post('/v1/me/dependents', {
    schema: {
      operationId: 'createDependent',
      body: dependentFieldsSchema,
      response: { 201: dependentSchema },
    },
    handler({ caller, body }, reply) {
      reply.code(201);
      return runTransaction(app.pool, (client) => createDependent(client, caller, body));
    },
  });

  app.patch('/v1/me/dependents/:dependentId', {
    schema: {
      operationId: 'updateDependent',
      params: dependentParamsSchema,
      body: dependentFieldsSchema.partial(),
      response: { 200: dependentSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => updateDependent(client, caller, { ...params, ...body })),
  });

  app.delete('/v1/me/dependents/:dependentId', {
    schema: {
      operationId: 'deleteDependent',
      params: dependentParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => deleteDependent(client, caller, params));
      reply.code(204);
    },
  });

  app.post('/v1/me/dependents/:dependentId/conversion', {
    config: { requiresRecentSignIn: true, rateLimit: SEND_RATE_LIMIT },
    schema: {
      operationId: 'startDependentConversion',
      params: dependentParamsSchema,
      body: conversionRequestSchema,
      response: { 200: challengeSchema },
    },
    handler: ({ caller, params, body }) => startConversion(app, caller, { ...params, ...body }),
  });

  app.post('/v1/me/dependents/:dependentId/conversion/confirm', {
    schema: {
      operationId: 'confirmDependentConversion',
      params: dependentParamsSchema,
      body: conversionCodeSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, body }, reply) {
      await confirmConversion(app, caller, { ...params, ...body });
      reply.code(204);
    },
  });
}
