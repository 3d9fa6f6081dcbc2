import { z } from 'zod';
import { addressSchema, createPageSchema } from '../../lib/schemas.js';
import { placeSchema } from './schemas.js';
import { searchPlaces } from './service.js';

export default async function registerPlaceRoutes(app) {
  app.get('/v1/places', {
    config: { isPublic: true },
    schema: {
      operationId: 'searchPlaces',
      querystring: z.object({ query: addressSchema }),
      response: { 200: createPageSchema(placeSchema) },
    },
    handler: async ({ query }) => ({ items: searchPlaces(query.query), nextCursor: null }),
  });
}
