import { useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { CALENDARS_KEY, OCCURRENCES_KEY, SUGGESTIONS_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';
import { useCalendarResource } from '../calendars/api';

/** The fields that an edit of `scope` starts from. Never cached, as it needs the current version. */
export function useEvent({ eventId, scope, occurrenceId }) {
  const api = useApi();
  const params = { path: { eventId }, query: { scope, occurrenceId } };
  return useQuery({
    queryKey: ['events', params],
    queryFn: () => readBody(api.GET('/v1/events/{eventId}', { params })),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useCalendarVenues(calendarId) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/venues').data?.items ?? [];
}

export function useRefreshEvents(calendarId) {
  return useRefreshQueries(OCCURRENCES_KEY, SUGGESTIONS_KEY, [...CALENDARS_KEY, calendarId]);
}

function createUpdateRequest({ baseEvent, scope, occurrenceId, fields }, options) {
  return {
    params: { path: { eventId: baseEvent.id } },
    body: { ...fields, scope, occurrenceId, baseVersion: baseEvent.version, ...options },
  };
}

/** `draft` is the editor store's state; without `baseEvent` it creates the event. */
export function sendDraft(api, draft, timeChange) {
  const { calendarId, baseEvent, fields, idempotencyKey } = draft;
  if (baseEvent) {
    const request = createUpdateRequest(draft, { idempotencyKey, timeChange });
    return api.PUT('/v1/events/{eventId}', request);
  }
  return api.POST('/v1/calendars/{calendarId}/events', {
    params: { path: { calendarId } },
    body: { ...fields, idempotencyKey },
  });
}

export function fetchUpdatePreview(api, draft) {
  return readBody(api.POST('/v1/events/{eventId}/update-previews', createUpdateRequest(draft)));
}

export function fetchMergePreview(api, draft, resolutions) {
  const { baseEvent, baseFields, scope, occurrenceId, fields } = draft;
  return readBody(
    api.POST('/v1/events/{eventId}/merge-previews', {
      params: { path: { eventId: baseEvent.id } },
      body: { scope, occurrenceId, base: baseFields, draft: fields, resolutions },
    }),
  );
}

/** `action` is "cancel" or "restore". */
export function sendStatusChange(api, { id, version }, action) {
  return api.POST(`/v1/occurrences/{occurrenceId}/${action}`, {
    params: { path: { occurrenceId: id } },
    body: { baseVersion: version },
  });
}

export function sendDeletion(api, { id, eventId, version }, scope) {
  const query = { baseVersion: version };
  if (scope === 'all') {
    return api.DELETE('/v1/events/{eventId}', { params: { path: { eventId }, query } });
  }
  return api.DELETE('/v1/occurrences/{occurrenceId}', {
    params: { path: { occurrenceId: id }, query: { ...query, scope } },
  });
}
