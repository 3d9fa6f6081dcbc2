import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { CALENDARS_KEY, OCCURRENCES_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';

const ADMIN_KEY = ['admin'];
const REQUEST_PATH = '/v1/admin/calendar-requests/{calendarRequestId}';
const TAKEDOWN_PATH = '/v1/admin/takedowns/{targetType}/{targetId}';

function fetchAdminList(api, apiPath) {
  return fetchAllItems((query) => api.GET(apiPath, { params: { query } }));
}

/** `{ requests, reports, calendarsWithoutAdvisor }`. It holds emails, so it is not persisted. */
export function useAdminQueue() {
  const api = useApi();
  return useQuery({
    queryKey: [...ADMIN_KEY, 'queue'],
    async queryFn() {
      const [requests, reports, calendarsWithoutAdvisor] = await Promise.all([
        fetchAdminList(api, '/v1/admin/calendar-requests'),
        fetchAdminList(api, '/v1/admin/reports'),
        fetchAdminList(api, '/v1/admin/calendars-without-advisor'),
      ]);
      return { requests, reports, calendarsWithoutAdvisor };
    },
    staleTime: 0,
  });
}

export function useTakedowns() {
  const api = useApi();
  return useQuery({
    queryKey: [...ADMIN_KEY, 'takedowns'],
    queryFn: async () => (await fetchAdminList(api, '/v1/admin/takedowns')).reverse(),
    staleTime: 0,
  });
}

/** The mutation takes the request body. A refusal also refetches: another admin may have acted. */
function useAdminMutation(method, apiPath, path) {
  const api = useApi();
  const refreshQueries = useRefreshQueries(ADMIN_KEY, CALENDARS_KEY, OCCURRENCES_KEY, PROFILE_KEY);
  return useMutation({
    mutationFn: (body) => readBody(api[method](apiPath, { params: { path }, body })),
    onSettled() {
      refreshQueries();
    },
  });
}

export const useApproveRequest = (calendarRequestId) =>
  useAdminMutation('POST', `${REQUEST_PATH}/approve`, { calendarRequestId });

export const useDeclineRequest = (calendarRequestId) =>
  useAdminMutation('POST', `${REQUEST_PATH}/decline`, { calendarRequestId });

export const useDismissReport = (reportId) =>
  useAdminMutation('POST', '/v1/admin/reports/{reportId}/dismiss', { reportId });

export const useAppointAdvisor = (calendarId) =>
  useAdminMutation('POST', '/v1/admin/calendars/{calendarId}/advisors', { calendarId });

export const useTakeDownTarget = (target) => useAdminMutation('PUT', TAKEDOWN_PATH, target);
export const useRestoreTarget = (target) => useAdminMutation('DELETE', TAKEDOWN_PATH, target);
