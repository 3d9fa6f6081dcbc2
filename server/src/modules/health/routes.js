import { z } from 'zod';
import { pingDatabase } from './repository.js';

export default async function registerHealthRoutes(app) {
  app.get('/health', {
    config: { isPublic: true },
    schema: { operationId: 'getHealth', response: { 200: z.object({ status: z.literal('ok') }) } },
    async handler() {
      await pingDatabase(app.pool);
      return { status: 'ok' };
    },
  });
}
