import { useMemo, useState } from 'react';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { useFeedback } from '../../../components/ui/useFeedback';
import { formatCount } from '../../../lib/text';
import { useNow } from '../../../lib/useNow';
import { useProfile } from '../../currentUser/api';
import { useNotificationPermission } from '../../notificationPermission/useNotificationPermission';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';
import { useSavedOccurrences } from '../../occurrences/savedOccurrences';
import { getFireTime } from '../expectedReminders';
import { formatOffsets, getEffectiveOffsets } from '../offsets';
import { OffsetsForm } from './OffsetsForm';

/** Adds the saved or queued `reminderOffsets` to an occurrence. */
function useOccurrenceWithOffsets(occurrence) {
  const savedOccurrence = useSavedOccurrences().data?.items.find(({ id }) => id === occurrence.id);
  const reminderOffsets = savedOccurrence?.reminderOffsets;
  return useOccurrenceWithQueue(
    useMemo(() => ({ ...occurrence, reminderOffsets }), [occurrence, reminderOffsets]),
  );
}

function getButtonProps({ offsets, allDay, isDenied }) {
  if (offsets.length === 0) return { label: 'Remind me', icon: 'alarm-outline', tone: 'surface' };
  if (isDenied) {
    return { label: 'Alerts off', icon: 'notifications-off-outline', tone: 'accentContainer' };
  }

  const label = formatCount(offsets.length, 'reminder');
  const accessibilityLabel = `${label}: ${formatOffsets(offsets, allDay)}`;
  return { label, accessibilityLabel, icon: 'alarm', tone: 'accentContainer' };
}

/** Absent once the occurrence is cancelled, or too near for any reminder. */
export function ReminderButton({ occurrence: storedOccurrence }) {
  const [isOpen, setIsOpen] = useState(false);
  const { isGuest } = useAccount();
  const occurrence = useOccurrenceWithOffsets(storedOccurrence);
  const offsets = getEffectiveOffsets(occurrence, useProfile().data?.defaultReminders ?? []);
  const { isDenied } = useNotificationPermission();
  const enqueueWrite = useEnqueueWrite();
  const { reportSuccess } = useFeedback();
  const now = useNow();
  const { title, allDay, status, reminderOffsets } = occurrence;
  const hasPassed = (offset) => getFireTime(occurrence, offset) <= now;
  if (status === 'cancelled' || hasPassed(0)) return null;

  const pendingOffsets = offsets.filter((offset) => !hasPassed(offset));

  /** Null returns the occurrence to the default reminders. */
  function saveOffsets(newOffsets) {
    setIsOpen(false);
    enqueueWrite(storedOccurrence, { type: 'reminder', reminderOffsets: newOffsets });
    reportSuccess('Reminders saved');
  }

  return (
    <>
      <Button
        size="small"
        {...getButtonProps({ offsets: pendingOffsets, allDay, isDenied })}
        onPress={isGuest ? openSignIn : () => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Remind me" subtitle={title} onClose={() => setIsOpen(false)}>
        <OffsetsForm
          initialOffsets={offsets}
          allDay={allDay}
          hasPassed={hasPassed}
          submitLabel="Save reminders"
          onSubmit={saveOffsets}
        />
        {reminderOffsets && (
          <Button label="Use my defaults" tone="plain" onPress={() => saveOffsets(null)} />
        )}
      </Sheet>
    </>
  );
}
