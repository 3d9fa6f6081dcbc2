import { z } from 'zod';
import {
  idSchema,
  instantInputSchema,
  noContentSchema,
  pageQuerySchema,
} from '../../lib/schemas.js';
import { updateNotificationsToRead } from './repository.js';
import { notificationPageSchema } from './schemas.js';
import { listNotifications, markNotificationRead } from './service.js';

export default async function registerNotificationRoutes(app) {
  app.get('/v1/me/notifications', {
    schema: {
      operationId: 'listNotifications',
      querystring: pageQuerySchema,
      response: { 200: notificationPageSchema },
    },
    handler: ({ caller, query }) => listNotifications(app.pool, caller, query),
  });

  app.post('/v1/me/notifications/read', {
    schema: {
      operationId: 'markNotificationsRead',
      body: z.object({ createdUntil: instantInputSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, body }, reply) {
      await updateNotificationsToRead(app.pool, caller, body.createdUntil);
      reply.code(204);
    },
  });

  app.post('/v1/me/notifications/:notificationId/read', {
    schema: {
      operationId: 'markNotificationRead',
      params: z.object({ notificationId: idSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await markNotificationRead(app.pool, caller, params.notificationId);
      reply.code(204);
    },
  });
}
