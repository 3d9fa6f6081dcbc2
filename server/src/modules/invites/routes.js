import { runTransaction } from '../../database/transaction.js';
import { createSinglePage } from '../../lib/pagination.js';
import { CODE_RATE_LIMIT } from '../../lib/rateLimits.js';
import { createPageSchema, noContentSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import {
  inviteCodeParamsSchema,
  inviteFieldsSchema,
  inviteParamsSchema,
  invitePreviewSchema,
  inviteSchema,
} from './schemas.js';
import { createInvite, listInvites, previewInvite, revokeInvite } from './service.js';

export default async function registerInviteRoutes(app) {
  const addUrl = (invite) => ({ ...invite, url: `${app.config.PUBLIC_URL}/invite/${invite.code}` });

  app.get('/v1/calendars/:calendarId/invites', {
    schema: {
      operationId: 'listInvites',
      params: calendarParamsSchema,
      response: { 200: createPageSchema(inviteSchema) },
    },
    async handler({ caller, params }) {
      const invites = await listInvites(app.pool, caller, params.calendarId);
      return createSinglePage(invites.map(addUrl));
    },
  });

  app.post('/v1/calendars/:calendarId/invites', {
    schema: {
      operationId: 'createInvite',
      params: calendarParamsSchema,
      body: inviteFieldsSchema,
      response: { 201: inviteSchema },
    },
    async handler({ caller, params, body }, reply) {
      const invite = await runTransaction(app.pool, (client) =>
        createInvite(client, caller, { ...params, ...body }),
      );
      reply.code(201);
      return addUrl(invite);
    },
  });

  app.delete('/v1/calendars/:calendarId/invites/:inviteId', {
    schema: {
      operationId: 'revokeInvite',
      params: inviteParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await revokeInvite(app.pool, caller, params);
      reply.code(204);
    },
  });

  app.get('/v1/invites/:code', {
    config: { isPublic: true, rateLimit: CODE_RATE_LIMIT },
    schema: {
      operationId: 'previewInvite',
      params: inviteCodeParamsSchema,
      response: { 200: invitePreviewSchema },
    },
    handler: ({ caller, params }) => previewInvite(app.pool, caller, params.code),
  });
}
