import { z } from 'zod';
import { createSinglePage } from '../../lib/pagination.js';
import { addressSchema, createPageSchema } from '../../lib/schemas.js';
import { suggestAddresses } from './addressSuggestions.js';
import { addressSuggestionSchema, placeSchema } from './schemas.js';
import { searchPlaces } from './service.js';

const searchQuerySchema = z.object({ query: addressSchema });

export default async function registerPlaceRoutes(app) {
  app.get('/v1/places', {
    config: { isPublic: true },
    schema: {
      operationId: 'searchPlaces',
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(placeSchema) },
    },
    handler: async ({ query }) => createSinglePage(searchPlaces(query.query)),
  });

  app.get('/v1/address-suggestions', {
    schema: {
      operationId: 'suggestAddresses',
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(addressSuggestionSchema) },
    },
    handler: async ({ query }) => createSinglePage(suggestAddresses(query.query)),
  });
}
