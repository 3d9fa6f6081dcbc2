import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';

/** Never cached: an edit must start from the current version. */
export function useEvent(eventId) {
  const api = useApi();
  return useQuery({
    queryKey: ['events', eventId],
    queryFn: () => readBody(api.GET('/v1/events/{eventId}', { params: { path: { eventId } } })),
    gcTime: 0,
  });
}

function sendEvent(api, { calendarId, baseEvent, fields }) {
  if (!baseEvent) {
    return api.POST('/v1/calendars/{calendarId}/events', {
      params: { path: { calendarId } },
      body: fields,
    });
  }
  return api.PUT('/v1/events/{eventId}', {
    params: { path: { eventId: baseEvent.id } },
    body: { ...fields, baseVersion: baseEvent.version },
  });
}

/** Takes a draft `{ calendarId, baseEvent, fields }`; without `baseEvent` it creates the event. */
export function usePublishEvent() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft) => readBody(sendEvent(api, draft)),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: OCCURRENCES_KEY });
    },
  });
}
