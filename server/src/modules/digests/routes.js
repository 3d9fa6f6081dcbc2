import { z } from 'zod';
import { noContentSchema, timeZoneSchema } from '../../lib/schemas.js';
import { updateTimeZone } from './repository.js';

export default async function registerDigestRoutes(app) {
  app.put('/v1/me/time-zone', {
    schema: {
      operationId: 'reportTimeZone',
      body: z.object({ timeZone: timeZoneSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, body }, reply) {
      await updateTimeZone(app.pool, caller.userId, body.timeZone);
      reply.code(204);
    },
  });
}
