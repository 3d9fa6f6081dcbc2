import formbody from '@fastify/formbody';
import { z } from 'zod';
import { UnauthorizedError } from '../../lib/errors.js';
import { noContentSchema } from '../../lib/schemas.js';
import { formatBasicAuthorization, hashSecret } from '../../lib/secrets.js';
import { handleSmsReply } from './service.js';

const WEBHOOK_USERNAME = 'gateway';

function hasWebhookCredentials(config, authorization = '') {
  if (!config.SMS_WEBHOOK_SECRET) return false;
  const expectedAuthorization = formatBasicAuthorization(
    WEBHOOK_USERNAME,
    config.SMS_WEBHOOK_SECRET,
  );
  // Comparing keyed hashes makes the comparison's duration independent of the secret.
  return hashSecret(config, authorization) === hashSecret(config, expectedAuthorization);
}

export default async function registerSmsReplyRoutes(app) {
  await app.register(formbody);

  app.post('/v1/webhooks/sms', {
    config: { isPublic: true },
    schema: {
      operationId: 'receiveSmsReply',
      body: z.object({ From: z.string().max(40), Body: z.string().default('') }),
      response: { 204: noContentSchema },
    },
    async onRequest({ headers }, reply) {
      if (hasWebhookCredentials(app.config, headers.authorization)) return;
      // Some gateways send their credentials only in answer to this header.
      reply.header('www-authenticate', 'Basic realm="sms"');
      throw new UnauthorizedError(
        'UNAUTHENTICATED',
        'Basic credentials do not match SMS_WEBHOOK_SECRET',
      );
    },
    async handler({ body }, reply) {
      await handleSmsReply(app.pool, { sender: body.From, text: body.Body });
      reply.code(204);
    },
  });
}
