import { useMutation } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { useApi } from '../../api/SessionProvider';
import { useRefreshEvents } from '../eventEditor/api';

export function fetchPastePreview(api, calendarId, text) {
  return readBody(
    api.POST('/v1/calendars/{calendarId}/paste-previews', {
      params: { path: { calendarId } },
      body: { text },
    }),
  );
}

export async function fetchImportPreview(api, calendarId, { file, range }) {
  const body = new FormData();
  body.append('file', file);
  const preview = await readBody(
    api.POST('/v1/calendars/{calendarId}/import-previews', {
      params: { path: { calendarId }, query: range },
      body,
    }),
  );
  // The review is stored on the device, and does not need the occurrence lists.
  return { ...preview, drafts: preview.drafts.map(({ occurrences, ...draft }) => draft) };
}

export function useCreateEventBatch(calendarId) {
  const api = useApi();
  const refreshEvents = useRefreshEvents(calendarId);
  return useMutation({
    mutationFn: (body) =>
      readBody(
        api.POST('/v1/calendars/{calendarId}/event-batches', {
          params: { path: { calendarId } },
          body,
        }),
      ),
    onSuccess() {
      refreshEvents();
    },
  });
}
