import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { useApi } from '../../api/SessionProvider';
import { MAX_ADDRESS_LENGTH } from '../../lib/limits';

const MIN_QUERY_LENGTH = 2;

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

export function useAddressSuggestions(address) {
  const api = useApi();
  const query = address.trim();
  const isSearchable = query.length >= MIN_QUERY_LENGTH && query.length <= MAX_ADDRESS_LENGTH;
  return useQuery({
    queryKey: ['addressSuggestions', query],
    queryFn: () => readBody(api.GET('/v1/address-suggestions', { params: { query: { query } } })),
    select: (page) => page.items,
    enabled: isSearchable,
    placeholderData: isSearchable ? keepPreviousData : undefined,
  });
}
