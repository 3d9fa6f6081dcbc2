import etag from '@fastify/etag';
import { z } from 'zod';
import { createPageSchema, idSchema, noContentSchema, pageQuerySchema } from '../../lib/schemas.js';
import { CALENDAR_CONTENT_TYPE } from './calendarFile.js';
import {
  createSubscription,
  getSubscriptionFeed,
  listSubscriptions,
  revokeSubscription,
} from './service.js';

const calendarIdSchema = idSchema.nullable().describe('Null for all followed calendars.');
const subscriptionSchema = z.object({ id: idSchema, calendarId: calendarIdSchema });

export default async function registerSubscriptionRoutes(app) {
  const publicUrl = app.config.PUBLIC_URL;

  app.get('/v1/me/subscriptions', {
    schema: {
      operationId: 'listSubscriptions',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(subscriptionSchema) },
    },
    handler: ({ caller, query }) => listSubscriptions(app.pool, caller, query),
  });

  app.post('/v1/me/subscriptions', {
    schema: {
      operationId: 'createSubscription',
      description: 'Returns the same url for the same calendarId until it is revoked.',
      body: z.object({ calendarId: calendarIdSchema.optional() }).nullish(),
      response: { 201: subscriptionSchema.extend({ url: z.url() }) },
    },
    handler({ caller, body }, reply) {
      reply.code(201);
      return createSubscription(app.pool, caller, { ...body, publicUrl });
    },
  });

  app.delete('/v1/me/subscriptions/:subscriptionId', {
    schema: {
      operationId: 'revokeSubscription',
      params: z.object({ subscriptionId: idSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ caller, params }, reply) {
      await revokeSubscription(app.pool, caller, params.subscriptionId);
      reply.code(204);
    },
  });

  // A scope of its own limits the ETag hook to the feed.
  await app.register(async (feedScope) => {
    await feedScope.register(etag);
    feedScope.get('/v1/subscriptions/:token/events.ics', {
      config: { isPublic: true },
      schema: {
        operationId: 'getSubscriptionFeed',
        params: z.object({ token: z.string().regex(/^[\w-]+$/) }),
        response: { 200: { content: { 'text/calendar': { schema: z.string() } } } },
      },
      async handler({ caller, params }, reply) {
        const feed = await getSubscriptionFeed(app.pool, { ...params, now: caller.now, publicUrl });
        reply.type(CALENDAR_CONTENT_TYPE).header('cache-control', 'private, no-cache');
        return feed;
      },
    });
  });
}
