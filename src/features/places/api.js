import { useMutation } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { useApi } from '../../api/SessionProvider';

async function fetchPlaces(api, query) {
  const { items } = await readBody(api.GET('/v1/places', { params: { query: { query } } }));
  return items;
}

/** The mutation resolves to the ZIP code's place, or to null if it is unassigned. */
export function useZipCodeLookup() {
  const api = useApi();
  return useMutation({
    mutationFn: async (zipCode) => (await fetchPlaces(api, zipCode))[0] ?? null,
  });
}
