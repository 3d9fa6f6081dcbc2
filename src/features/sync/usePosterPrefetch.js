import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../adapters/context';
import { useAccount } from '../../api/SessionProvider';
import { useToday } from '../../lib/useNow';
import { useUpcomingOccurrences } from '../occurrences/api';
import { listQueryOccurrences } from '../occurrences/cache';
import { sortOccurrences } from '../occurrences/dayRows';
import { getPosterUri } from '../occurrences/posterUri';
import { useSavedOccurrences } from '../occurrences/savedOccurrences';

// Bounds the mobile data spent on posters that nobody has opened yet.
const MAX_PREFETCHED_POSTER_COUNT = 12;

function listSoonestPosterUrls(occurrences, today) {
  const withPosters = occurrences.filter(({ posterUrl, endDate }) => posterUrl && endDate >= today);
  const posterUrls = new Set(sortOccurrences(withPosters).map(({ posterUrl }) => posterUrl));
  return [...posterUrls].slice(0, MAX_PREFETCHED_POSTER_COUNT);
}

/** Downloads one image at a time, to leave a weak connection free for the API. */
async function prefetchPosters(
  { authHeaders },
  { network: { apiUrl }, imageCache },
  { posterUrls, signal },
) {
  const uris = ['thumbnail', 'full']
    .flatMap((size) => posterUrls.map((posterUrl) => getPosterUri({ apiUrl, posterUrl, size })))
    .filter(Boolean);

  for (const uri of uris) {
    if (signal.aborted) break;
    if (!(await imageCache.prefetch(uri, authHeaders)))
      throw new Error(`Failed to prefetch ${uri}`);
  }
  return uris;
}

/** Keeps the posters of the soonest events on the device. As a query, it retries on reconnect. */
export function usePosterPrefetch() {
  const account = useAccount();
  const adapters = useAdapters();
  const today = useToday();
  const { data: upcoming } = useUpcomingOccurrences();
  const { data: saved } = useSavedOccurrences();
  const posterUrls = useMemo(
    () => listSoonestPosterUrls([upcoming, saved].flatMap(listQueryOccurrences), today),
    [upcoming, saved, today],
  );

  useQuery({
    queryKey: ['posterPrefetch', posterUrls],
    queryFn: ({ signal }) => prefetchPosters(account, adapters, { posterUrls, signal }),
    staleTime: Infinity,
  });
}
