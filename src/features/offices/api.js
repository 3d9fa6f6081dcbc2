import { useMutation } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { useApi } from '../../api/SessionProvider';
import { useCalendarMutation, useCalendarResource } from '../calendars/api';

const OFFICE_PATH = '/v1/calendars/{calendarId}/offices/{officeId}';
const INSTALLATION_PATH = '/v1/calendars/{calendarId}/installations/{installationId}';

/** The offices and today's holders, as far as the user may see them. */
export function useOfficers(calendarId) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/officers', {
    ...PERSISTED_QUERY,
    select: (page) => page.items,
  });
}

/** An advisor's view: `{ today, offices }`, each office with all its installations. */
export function useOfficeRoster(calendarId) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/offices');
}

/** The mutation takes the request body. `path` holds the path parameters. */
function useRosterMutation(method, apiPath, path) {
  return useCalendarMutation(path.calendarId, (api, body) =>
    api[method](apiPath, { params: { path }, body }),
  );
}

export const useCreateOffice = (calendarId) =>
  useRosterMutation('POST', '/v1/calendars/{calendarId}/offices', { calendarId });

export const useReorderOffices = (calendarId) =>
  useRosterMutation('PUT', '/v1/calendars/{calendarId}/office-order', { calendarId });

export const useHandOverSlate = (calendarId) =>
  useRosterMutation('POST', '/v1/calendars/{calendarId}/slates', { calendarId });

export const useUpdateOffice = (path) => useRosterMutation('PATCH', OFFICE_PATH, path);
export const useRemoveOffice = (path) => useRosterMutation('DELETE', OFFICE_PATH, path);
export const useInstallMember = (path) =>
  useRosterMutation('POST', `${OFFICE_PATH}/installations`, path);

export const useUpdateTerm = (path) => useRosterMutation('PUT', INSTALLATION_PATH, path);
export const useEndTerm = (path) => useRosterMutation('POST', `${INSTALLATION_PATH}/end`, path);
export const useDeleteTerm = (path) => useRosterMutation('DELETE', INSTALLATION_PATH, path);

/** Takes a slate, and resolves to a page of the changes that it would make. */
export function usePreviewHandOver(calendarId) {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      readBody(
        api.POST('/v1/calendars/{calendarId}/slate-previews', {
          params: { path: { calendarId } },
          body,
        }),
      ),
  });
}
