import { z } from 'zod';
import { idSchema, noContentSchema } from '../../lib/schemas.js';
import { readUploadedFile } from '../../lib/uploads.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { MAX_POSTER_BYTE_COUNT } from './limits.js';
import { createPoster, readPoster, requireUploadAccess, retainPoster } from './service.js';

const posterParamsSchema = z.object({ posterId: idSchema });

export default async function registerPosterRoutes(app) {
  app.post('/v1/calendars/:calendarId/posters', {
    schema: {
      operationId: 'uploadPoster',
      description: 'Takes the multipart part `file`: a JPEG, a PNG or a PDF of up to 10 MB.',
      params: calendarParamsSchema,
      response: { 201: z.object({ posterUrl: z.string() }) },
    },
    async handler(request, reply) {
      const { caller, params } = request;
      await requireUploadAccess(app.pool, caller, params.calendarId);
      const posterUrl = await createPoster(app.pool, app.adapters.posterStore, {
        calendarId: params.calendarId,
        uploaderId: caller.userId,
        image: await readUploadedFile(request, MAX_POSTER_BYTE_COUNT),
        now: caller.now,
      });
      reply.code(201);
      return { posterUrl };
    },
  });

  app.get('/v1/posters/:posterId', {
    config: { isPublic: true },
    schema: {
      operationId: 'getPoster',
      params: posterParamsSchema,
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

  app.put('/v1/posters/:posterId/retention', {
    schema: {
      operationId: 'retainPoster',
      description: 'Reports that a draft refers to the poster, which restarts its retention.',
      params: posterParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await retainPoster(app.pool, caller, params.posterId);
      reply.code(204);
    },
  });
}
