import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { useApi } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { addDaysToDate } from '../../lib/dates';
import { getToday } from '../../lib/useNow';
import { ATTENDANCE_KEY, requestEntryDeletion, useRefreshHours } from './api';
import { getEntryErrorMessage } from './entries';
import { isAttendanceOpen } from './roster';

// Polling shows the marks of a second recorder.
const ROSTER_POLL_INTERVAL_MS = 10_000;
const RECENT_DAY_COUNT = 60;
const RECENT_OCCURRENCE_COUNT = 8;

export function useAttendance(occurrenceId) {
  const api = useApi();
  const params = { path: { occurrenceId } };
  return useQuery({
    queryKey: [...ATTENDANCE_KEY, occurrenceId],
    queryFn: () => readBody(api.GET('/v1/occurrences/{occurrenceId}/attendance', { params })),
    refetchInterval: ROSTER_POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

/**
 * `toggleMark({ userId, displayName, entry, hours })` deletes `entry`, or without one marks the
 * member present. `pendingMarks` holds the arguments of the requests in progress.
 */
export function useAttendanceMarks({ id: occurrenceId, calendarId }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshHours = useRefreshHours(calendarId);
  const { reportFailure } = useFeedback();
  const queryKey = [...ATTENDANCE_KEY, occurrenceId];

  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn({ userId, entry, hours }) {
      if (entry) return requestEntryDeletion(api, entry).then(() => null);
      return readBody(
        api.PUT('/v1/occurrences/{occurrenceId}/attendance/{userId}', {
          params: { path: { occurrenceId, userId } },
          body: { hours },
        }),
      );
    },
    async onSuccess(entry, { userId }) {
      // A poll that started before this request would restore the earlier state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (attendance) => ({
        ...attendance,
        roster: attendance.roster.map((member) =>
          member.userId === userId ? { ...member, entry } : member,
        ),
      }));
      refreshHours();
    },
    onError(error, { displayName }) {
      reportFailure(`${displayName} wasn’t updated. ${getEntryErrorMessage(error)}`);
      queryClient.invalidateQueries({ queryKey });
    },
  });

  const pendingMarks = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return { toggleMark: mutate, pendingMarks };
}

/** The calendar's latest occurrences that take attendance, newest first. */
export function useRecentOccurrences(calendarId) {
  const api = useApi();
  return useQuery({
    queryKey: ['recentOccurrences', calendarId],
    async queryFn() {
      const filters = {
        calendarIds: [calendarId],
        fromDate: addDaysToDate(getToday(), -RECENT_DAY_COUNT),
        // The calendar's date can be one day ahead of the device's.
        toDate: addDaysToDate(getToday(), 1),
      };
      const occurrences = await fetchAllItems((page) =>
        api.GET('/v1/occurrences', { params: { query: { ...filters, ...page } } }),
      );
      return occurrences
        .filter((occurrence) => isAttendanceOpen(occurrence, Date.now()))
        .slice(-RECENT_OCCURRENCE_COUNT)
        .reverse();
    },
    staleTime: 0,
  });
}
