import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, noContentSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { roleFieldsSchema, roleParamsSchema, roleSchema, roleUpdateSchema } from './schemas.js';
import { createRole, deleteRole, listRoles, updateRole } from './service.js';

export default async function registerRoleRoutes(app) {
  app.get('/v1/calendars/:calendarId/roles', {
    schema: {
      operationId: 'listRoles',
      params: calendarParamsSchema,
      response: { 200: createPageSchema(roleSchema) },
    },
    handler: ({ caller, params }) => listRoles(app.pool, caller, params.calendarId),
  });

  app.post('/v1/calendars/:calendarId/roles', {
    schema: {
      operationId: 'createRole',
      params: calendarParamsSchema,
      body: roleFieldsSchema,
      response: { 201: roleSchema },
    },
    handler({ caller, params, body }, reply) {
      reply.code(201);
      return runTransaction(app.pool, (client) =>
        createRole(client, caller, { ...params, ...body }),
      );
    },
  });

  app.put('/v1/calendars/:calendarId/roles/:roleId', {
    schema: {
      operationId: 'updateRole',
      params: roleParamsSchema,
      body: roleUpdateSchema,
      response: { 200: roleSchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) => updateRole(client, caller, { ...params, ...body })),
  });

  app.delete('/v1/calendars/:calendarId/roles/:roleId', {
    schema: {
      operationId: 'deleteRole',
      params: roleParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => deleteRole(client, caller, params));
      reply.code(204);
    },
  });
}
