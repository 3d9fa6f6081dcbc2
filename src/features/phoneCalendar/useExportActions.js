import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/context';
import { useDevicePermission } from '../../adapters/useDevicePermission';
import { useAccount } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { useFeedback } from '../../components/ui/useFeedback';
import { EXPORT_FAILURE_MESSAGE } from './api';
import { exportOccurrence, updateSelection } from './reconcile';
import { getSelection } from './selection';
import { useDuplicateWarnings } from './useDuplicateWarnings';

const NO_ACCESS_REMOVAL_MESSAGE =
  'Without calendar access, Trestle can’t remove what it added. Delete it in your calendar app.';

/** Changes what is exported, with each step's question. `onDenied` runs if adding is refused. */
export function useExportActions({ onDenied }) {
  const account = useAccount();
  const adapters = useAdapters();
  const { requestPermission } = useDevicePermission('phoneCalendar');
  const { getExportWarning } = useDuplicateWarnings();
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();

  const { mutate: runChange, isPending } = useMutation({
    async mutationFn({ confirmation, applyChange, handleDenial, successMessage }) {
      if (confirmation && !(await requestConfirmation(confirmation))) return;
      if (!(await requestPermission())) {
        await handleDenial();
      } else if ((await adapters.phoneCalendar.listEntries()) === null) {
        reportFailure(
          'The Trestle calendar is hidden. Show it in your calendar app and try again.',
        );
      } else {
        await applyChange();
        reportSuccess(successMessage);
      }
    },
    onError: () => reportFailure(EXPORT_FAILURE_MESSAGE),
  });

  /** `calendarId` is null for all followed calendars. */
  function addEntries({ calendarId, applyChange, successMessage }) {
    const message = getExportWarning(calendarId);
    runChange({
      confirmation: message && {
        title: 'Events may show twice',
        message,
        confirmLabel: 'Add anyway',
      },
      applyChange,
      handleDenial() {
        reportFailure();
        onDenied();
      },
      successMessage,
    });
  }

  function removeEntries({ confirmation, applyChange }) {
    runChange({
      confirmation: { ...confirmation, isDestructive: true },
      applyChange,
      async handleDenial() {
        await applyChange();
        reportFailure(NO_ACCESS_REMOVAL_MESSAGE);
      },
      successMessage: 'Removed from your calendar',
    });
  }

  return {
    isPending,

    addOccurrence: (occurrence) =>
      addEntries({
        calendarId: occurrence.calendarId,
        applyChange: () => exportOccurrence(account, adapters, occurrence),
        successMessage: 'Added to your calendar',
      }),

    removeOccurrence: ({ id, title }) =>
      removeEntries({
        confirmation: {
          title: 'Remove from your calendar?',
          message: `“${title}” leaves this device’s calendar. It stays in Trestle.`,
          confirmLabel: 'Remove',
        },
        applyChange() {
          const occurrenceIds = getSelection(account).occurrenceIds.filter((other) => other !== id);
          return updateSelection(account, adapters, { occurrenceIds });
        },
      }),

    startExportingAll: () =>
      addEntries({
        calendarId: null,
        applyChange: () => updateSelection(account, adapters, { isExportingAll: true }),
      }),

    stopExportingAll: () =>
      removeEntries({
        confirmation: {
          title: 'Remove these events?',
          message:
            'Your chapters’ events leave this device’s calendar. Any that you added one by one stay.',
          confirmLabel: 'Remove events',
        },
        applyChange: () => updateSelection(account, adapters, { isExportingAll: false }),
      }),
  };
}
