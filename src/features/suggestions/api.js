import { useMutation, useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { CALENDARS_KEY, OCCURRENCES_KEY, SUGGESTIONS_KEY } from '../../api/queryKeys';
import { useAccount, useApi } from '../../api/SessionProvider';
import { usePagedQuery } from '../../api/usePagedQuery';
import { useRefreshQueries } from '../../api/useRefreshQueries';

const LISTS_KEY = [...SUGGESTIONS_KEY, 'lists'];
const createDetailKey = (suggestionId) => [...SUGGESTIONS_KEY, 'detail', suggestionId];

/** `state` is "open" or "reviewed". */
export function useCalendarSuggestions(calendarId, state) {
  const api = useApi();
  return usePagedQuery([...LISTS_KEY, calendarId, state], (cursor) =>
    api.GET('/v1/calendars/{calendarId}/suggestions', {
      params: { path: { calendarId }, query: { state, cursor } },
    }),
  );
}

export function useOwnSuggestions(eventId) {
  const api = useApi();
  return usePagedQuery([...LISTS_KEY, 'own', eventId], (cursor) =>
    api.GET('/v1/me/suggestions', { params: { query: { eventId, cursor } } }),
  );
}

export function useSuggestion(suggestionId) {
  const api = useApi();
  const params = { path: { suggestionId } };
  return useQuery({
    queryKey: createDetailKey(suggestionId),
    queryFn: () => readBody(api.GET('/v1/suggestions/{suggestionId}', { params })),
    staleTime: 0,
  });
}

/** What applying would do: `{ recipientCount, isAlreadyRescheduled, droppedDates }`. */
export function useApplicationPreview({ id: suggestionId, baseVersion }) {
  const api = useApi();
  const params = { path: { suggestionId } };
  return useQuery({
    queryKey: [...SUGGESTIONS_KEY, 'preview', suggestionId, baseVersion],
    queryFn: () => readBody(api.GET('/v1/suggestions/{suggestionId}/preview', { params })),
    staleTime: 0,
  });
}

export function useCreateSuggestion(eventId) {
  const api = useApi();
  const refreshLists = useRefreshQueries(LISTS_KEY);
  return useMutation({
    mutationFn: (body) =>
      readBody(
        api.POST('/v1/events/{eventId}/suggestions', { params: { path: { eventId } }, body }),
      ),
    onSuccess() {
      refreshLists();
    },
  });
}

function useSuggestionMutation({ id: suggestionId, calendarId }, sendRequest) {
  const { api, queryClient } = useAccount();
  const detailKey = createDetailKey(suggestionId);
  const refreshDetail = useRefreshQueries(detailKey);
  const refreshLists = useRefreshQueries(LISTS_KEY, OCCURRENCES_KEY, [
    ...CALENDARS_KEY,
    calendarId,
  ]);

  return useMutation({
    mutationFn: (body) => readBody(sendRequest(api, { params: { path: { suggestionId } }, body })),
    onSuccess(suggestion) {
      queryClient.setQueryData(detailKey, suggestion);
    },
    // A refusal usually means that another user changed the suggestion or its event.
    onError() {
      refreshDetail();
    },
    onSettled() {
      refreshLists();
    },
  });
}

/** `action` is "apply", "decline" or "rediff". */
export function useReviewSuggestion(suggestion, action) {
  return useSuggestionMutation(suggestion, (api, request) =>
    api.POST(`/v1/suggestions/{suggestionId}/${action}`, request),
  );
}

export function useWithdrawSuggestion(suggestion) {
  return useSuggestionMutation(suggestion, (api, request) =>
    api.DELETE('/v1/suggestions/{suggestionId}', request),
  );
}
