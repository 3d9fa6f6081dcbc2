import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { ApiError } from '../../api/errors';
import { useApi } from '../../api/SessionProvider';
import { useCalendarMutation, useCalendarResource } from '../calendars/api';
import { parseInviteCode } from './inviteCodes';

export function useInvites(calendarId) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/invites', {
    select: (page) => page.items,
  });
}

/** Takes the invite's kind. */
export function useCreateInvite(calendarId) {
  return useCalendarMutation(calendarId, (api, kind) =>
    api.POST('/v1/calendars/{calendarId}/invites', {
      params: { path: { calendarId } },
      body: { kind },
    }),
  );
}

export function useRevokeInvite(calendarId, inviteId) {
  return useCalendarMutation(calendarId, (api) =>
    api.DELETE('/v1/calendars/{calendarId}/invites/{inviteId}', {
      params: { path: { calendarId, inviteId } },
    }),
  );
}

function createPreviewQuery(api, text) {
  const code = parseInviteCode(text);
  return {
    queryKey: ['invitePreviews', code],
    queryFn() {
      // The text of an unrelated QR code is never sent to the server.
      if (!code)
        throw new ApiError(404, { code: 'INVITE_NOT_VALID', message: 'text holds no invite code' });
      return readBody(api.GET('/v1/invites/{code}', { params: { path: { code } } }));
    },
  };
}

export function useInvitePreview(code) {
  return useQuery(createPreviewQuery(useApi(), code));
}

/** Takes typed or scanned text, and resolves to the preview of its invite. */
export function useInviteLookup() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text) => queryClient.fetchQuery(createPreviewQuery(api, text)),
  });
}
