import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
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

const ACTION_MESSAGES = {
  cancel: { pending: 'Cancelling…', success: 'Marked as cancelled' },
  restore: { pending: 'Restoring…', success: 'Restored' },
  delete: { pending: 'Deleting…', success: 'Deleted' },
};

const DELETION_NOUNS = { this: 'this date', following: 'these dates', all: 'all dates' };

function describeScope({ title, startDate }, scope) {
  const date = formatDateWithYear(startDate, 'MMMM d');
  if (scope === 'following') return `${title} on ${date} and every later date`;
  return scope === 'all' ? `Every date of ${title}, past ones too,` : `${title} on ${date}`;
}

function createCancelConfirmation(occurrence) {
  const noun = occurrence.rrule ? 'date' : 'event';
  return {
    title: `Cancel this ${noun}?`,
    message: `${describeScope(occurrence, 'this')} will show as cancelled, and people who planned to go will be told. RSVPs are kept, and you can restore it.`,
    confirmLabel: `Cancel ${noun}`,
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
}

function createDeleteConfirmation(occurrence, scope) {
  const noun = occurrence.rrule ? DELETION_NOUNS[scope] : 'this event';
  return {
    title: `Delete ${noun}?`,
    message: `${describeScope(occurrence, scope)} will be removed for everyone, along with the RSVPs. This can’t be undone.`,
    confirmLabel: `Delete ${noun}`,
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
}

/**
 * An editor's actions on `occurrence`. The destructive ones confirm first. `pendingMessage` is set
 * during a request, and `onDone` runs when an action has opened a screen or got its response.
 */
export function useOccurrenceActions(occurrence, { onDone, onDeleted }) {
  const { id: occurrenceId, eventId, calendarId } = occurrence;
  const api = useApi();
  const navigation = useNavigation();
  const refreshEvents = useRefreshEvents(calendarId);
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();
  const [pendingMessage, setPendingMessage] = useState(null);

  async function trackRequest(request, messages, onSuccess) {
    setPendingMessage(messages.pending);
    try {
      await request;
      reportSuccess(messages.success);
      // The user may have left while the request was in progress.
      if (navigation.isFocused()) onSuccess?.();
    } catch (error) {
      reportFailure(getErrorMessage(error, ERROR_MESSAGES));
    }
    onDone();
    setPendingMessage(null);
    refreshEvents();
  }

  function changeStatus(action) {
    return trackRequest(sendStatusChange(api, occurrence, action), ACTION_MESSAGES[action]);
  }

  async function cancelDate() {
    if (await requestConfirmation(createCancelConfirmation(occurrence)))
      await changeStatus('cancel');
  }

  async function deleteScope(scope = 'this') {
    if (await requestConfirmation(createDeleteConfirmation(occurrence, scope))) {
      await trackRequest(sendDeletion(api, occurrence, scope), ACTION_MESSAGES.delete, onDeleted);
    }
  }

  function openEditor(href) {
    onDone();
    router.push(href);
  }

  return {
    pendingMessage,
    editScope: (scope = 'all') => openEditor(createEditHref({ eventId, scope, occurrenceId })),
    duplicateEvent: () => openEditor(createNewEventHref(calendarId, { copyOf: occurrenceId })),
    cancelDate,
    restoreDate: () => changeStatus('restore'),
    deleteScope,
  };
}
