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

/** Changes what is exported, with each step's question. `onDenied` runs if access is refused. */
export function useExportActions({ onDenied }) {
  const account = useAccount();
  const adapters = useAdapters();
  const { requestPermission } = useDevicePermission('phoneCalendar');
  const { getExportWarning } = useDuplicateWarnings();
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();

  const { mutate: runChange, isPending } = useMutation({
    async mutationFn({ confirmation, applyChange, successMessage }) {
      if (confirmation && !(await requestConfirmation(confirmation))) return;
      if (!(await requestPermission())) {
        reportFailure();
        onDenied();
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

  function createDuplicateConfirmation(calendarId) {
    const message = getExportWarning(calendarId);
    return message && { title: 'Events may show twice', message, confirmLabel: 'Add anyway' };
  }

  return {
    isPending,

    addOccurrence: (occurrence) =>
      runChange({
        confirmation: createDuplicateConfirmation(occurrence.calendarId),
        applyChange: () => exportOccurrence(account, adapters, occurrence),
        successMessage: 'Added to your calendar',
      }),

    removeOccurrence: ({ id, title }) =>
      runChange({
        confirmation: {
          title: 'Remove from your calendar?',
          message: `“${title}” leaves this phone’s calendar. It stays in Trestle.`,
          confirmLabel: 'Remove',
          isDestructive: true,
        },
        applyChange() {
          const occurrenceIds = getSelection(account).occurrenceIds.filter((other) => other !== id);
          return updateSelection(account, adapters, { occurrenceIds });
        },
        successMessage: 'Removed from your calendar',
      }),

    startExportingAll: () =>
      runChange({
        confirmation: createDuplicateConfirmation(null),
        applyChange: () => updateSelection(account, adapters, { isExportingAll: true }),
      }),

    stopExportingAll: () =>
      runChange({
        confirmation: {
          title: 'Remove these events?',
          message:
            'Your chapters’ events leave this phone’s calendar. Any that you added one by one stay.',
          confirmLabel: 'Remove events',
          isDestructive: true,
        },
        applyChange: () => updateSelection(account, adapters, { isExportingAll: false }),
        successMessage: 'Removed from your calendar',
      }),
  };
}
