import { useQuery } from '@tanstack/react-query';
import { fetchAllItems } from '../../api/client';
import { useApi } from '../../api/SessionProvider';

/** Takes the occurrence without the queue, so the list refetches once the server has an answer. */
export function useNamedRsvps({ id: occurrenceId, goingCount, rsvps }) {
  const api = useApi();
  return useQuery({
    queryKey: ['namedRsvps', occurrenceId, goingCount, rsvps],
    queryFn: () =>
      fetchAllItems((query) =>
        api.GET('/v1/occurrences/{occurrenceId}/rsvps', {
          params: { path: { occurrenceId }, query },
        }),
      ),
    placeholderData: (previousRsvps) => previousRsvps,
    staleTime: 0,
  });
}
