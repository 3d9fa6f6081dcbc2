import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { noContentSchema } from '../../lib/schemas.js';
import { deletePushToken, replacePushToken } from './repository.js';

const tokenValueSchema = z
  .string()
  .regex(/^[\w:-]{1,1024}$/, 'Expected an APNs or FCM token of at most 1024 characters');

export default async function registerPushTokenRoutes(app) {
  app.put('/v1/me/push-token', {
    schema: {
      operationId: 'registerPushToken',
      body: z.object({
        value: tokenValueSchema,
        platform: z.enum(['ios', 'android']),
        canAlert: z.boolean().default(true),
      }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, body }, reply) {
      // Without a relay, a stored token would only suppress the mail that replaces a push.
      if (app.adapters.pushSender) {
        await runTransaction(app.pool, (client) =>
          replacePushToken(client, caller.authSessionId, body),
        );
      }
      reply.code(204);
    },
  });

  app.post('/v1/push-token-removals', {
    config: { isPublic: true },
    schema: {
      operationId: 'unregisterPushToken',
      description: 'Public, because a device that signed out while offline has no credentials.',
      body: z.object({ value: tokenValueSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ body }, reply) {
      await deletePushToken(app.pool, body.value);
      reply.code(204);
    },
  });
}
