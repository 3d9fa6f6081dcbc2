import { router } from 'expo-router';
import { getErrorMessage } from '../../api/errors';
import { useApi } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatDateWithYear } from '../../lib/dates';
import { sendDeletion, sendStatusChange, useRefreshEvents } from './api';
import { createEditHref, createNewEventHref } from './links';

const ERROR_MESSAGES = {
  VERSION_CONFLICT: 'Someone just changed this event. Check it, then try again.',
  OCCURRENCE_DROPPED: 'The event no longer repeats on this date. Edit its repeat to bring it back.',
};

function describeScope({ title, startDate }, scope) {
  const date = formatDateWithYear(startDate, 'MMMM d');
  if (scope === 'following') return `${title} on ${date} and every later date`;
  return scope === 'all' ? `Every date of ${title}, past ones too,` : `${title} on ${date}`;
}

/** An editor's actions on `occurrence`. The destructive ones confirm first. */
export function useOccurrenceActions(occurrence, onDeleted) {
  const { id: occurrenceId, eventId, calendarId } = occurrence;
  const api = useApi();
  const refreshEvents = useRefreshEvents(calendarId);
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();

  async function reportOutcome(request, successMessage, onSuccess) {
    try {
      await request;
      reportSuccess(successMessage);
      onSuccess?.();
    } catch (error) {
      reportFailure(getErrorMessage(error, ERROR_MESSAGES));
    }
    await refreshEvents();
  }

  async function cancelDate() {
    const noun = occurrence.rrule ? 'date' : 'event';
    const isConfirmed = await requestConfirmation({
      title: `Cancel this ${noun}?`,
      message: `${describeScope(occurrence, 'this')} will show as cancelled, and people who planned to go will be told. RSVPs are kept, and you can restore it.`,
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportOutcome(sendStatusChange(api, occurrence, 'cancel'), 'Marked as cancelled');
    }
  }

  async function deleteScope(scope = 'this') {
    const seriesNouns = { this: 'this date', following: 'these dates', all: 'all dates' };
    const noun = occurrence.rrule ? seriesNouns[scope] : 'this event';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${noun}?`,
      message: `${describeScope(occurrence, scope)} will be removed for everyone, along with the RSVPs. This can’t be undone.`,
      confirmLabel: `Delete ${noun}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed)
      await reportOutcome(sendDeletion(api, occurrence, scope), 'Deleted', onDeleted);
  }

  return {
    editScope: (scope = 'all') => router.push(createEditHref({ eventId, scope, occurrenceId })),
    duplicateEvent: () => router.push(createNewEventHref(calendarId, { copyOf: occurrenceId })),
    cancelDate,
    restoreDate: () => reportOutcome(sendStatusChange(api, occurrence, 'restore'), 'Restored'),
    deleteScope,
  };
}
