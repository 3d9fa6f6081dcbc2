import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { memberParamsSchema } from '../memberships/schemas.js';
import {
  blockedUserSchema,
  memberRoleParamsSchema,
  memberSchema,
  removalSchema,
} from './schemas.js';
import {
  assignRole,
  listBlockedUsers,
  listMembers,
  removeMember,
  unassignRole,
  unblockUser,
} from './service.js';

const memberRoleRouteSchema = {
  params: memberRoleParamsSchema,
  response: { 204: noContentSchema },
};

export default async function registerMemberRoutes(app) {
  app.get('/v1/calendars/:calendarId/members', {
    schema: {
      operationId: 'listMembers',
      params: calendarParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(memberSchema) },
    },
    handler: ({ caller, params, query }) => listMembers(app.pool, caller, { ...params, ...query }),
  });

  app.put('/v1/calendars/:calendarId/members/:userId/roles/:roleId', {
    schema: { operationId: 'assignRole', ...memberRoleRouteSchema },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => assignRole(client, caller, params));
      reply.code(204);
    },
  });

  app.delete('/v1/calendars/:calendarId/members/:userId/roles/:roleId', {
    schema: { operationId: 'unassignRole', ...memberRoleRouteSchema },
    async handler({ caller, params }, reply) {
      await runTransaction(app.pool, (client) => unassignRole(client, caller, params));
      reply.code(204);
    },
  });

  app.post('/v1/calendars/:calendarId/members/:userId/remove', {
    schema: {
      operationId: 'removeMember',
      params: memberParamsSchema,
      body: removalSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params, body }, reply) {
      await runTransaction(app.pool, (client) =>
        removeMember(client, caller, { ...params, ...body }),
      );
      reply.code(204);
    },
  });

  app.get('/v1/calendars/:calendarId/blocked-users', {
    schema: {
      operationId: 'listBlockedUsers',
      params: calendarParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(blockedUserSchema) },
    },
    handler: ({ caller, params, query }) =>
      listBlockedUsers(app.pool, caller, { ...params, ...query }),
  });

  app.delete('/v1/calendars/:calendarId/blocked-users/:userId', {
    schema: {
      operationId: 'unblockUser',
      params: memberParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await unblockUser(app.pool, caller, params);
      reply.code(204);
    },
  });
}
