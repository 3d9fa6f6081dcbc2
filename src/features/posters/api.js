import { useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { ApiError } from '../../api/errors';
import { useApi } from '../../api/SessionProvider';

/** `sendRequest` replaces the client's `fetch`. Returns `{ posterUrl }`. */
export function uploadPoster(api, calendarId, sendRequest) {
  return readBody(
    api.POST('/v1/calendars/{calendarId}/posters', {
      params: { path: { calendarId } },
      fetch: (request) =>
        sendRequest(request).catch((error) => {
          throw new ApiError(0, { code: 'NETWORK_ERROR', message: error.message });
        }),
    }),
  );
}

/** Tells the server that an open draft refers to the poster. A 404 means that it was deleted. */
export function usePosterRetention(posterUrl) {
  const api = useApi();
  const posterId = posterUrl?.split('/').at(-1);
  return useQuery({
    queryKey: ['posterRetention', posterId],
    async queryFn() {
      await api.PUT('/v1/posters/{posterId}/retention', { params: { path: { posterId } } });
      return null;
    },
    enabled: Boolean(posterId),
  });
}
