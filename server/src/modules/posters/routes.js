import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { readPoster } from './service.js';

export default async function registerPosterRoutes(app) {
  app.get('/v1/posters/:posterId', {
    config: { isPublic: true },
    schema: {
      operationId: 'getPoster',
      params: z.object({ posterId: idSchema }),
      querystring: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
      response: { 200: { content: { 'image/jpeg': { schema: z.file() } } } },
    },
    async handler({ caller, params, query }, reply) {
      const { posterStore } = app.adapters;
      const image = await readPoster(app.pool, posterStore, caller, { ...params, ...query });
      reply.type('image/jpeg').header('cache-control', 'private, max-age=2592000, immutable');
      return image;
    },
  });
}
