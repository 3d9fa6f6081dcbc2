import { z } from 'zod';

export const placeSchema = z
  .object({
    zipCode: z.string().nullable(),
    city: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'Place' });

export const addressSuggestionSchema = z
  .object({ address: z.string(), locality: z.string(), place: placeSchema })
  .meta({ id: 'AddressSuggestion' });
