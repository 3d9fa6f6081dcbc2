import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { navigateBack } from '../../../lib/navigation';
import { useHasPermission } from '../../currentUser/api';
import { OccurrenceActionsSheet } from '../../eventEditor/components/OccurrenceActionsSheet';
import { AttendanceButton } from '../../hours/components/AttendanceButton';
import { AddToCalendarButton } from '../../phoneCalendar/components/AddToCalendarButton';
import { ReminderButton } from '../../reminders/components/ReminderButton';
import { useShareLink } from '../../sharing/useShare';

function ManageButton({ occurrence, onDeleted }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Manage event"
        icon="create-outline"
        size="small"
        tone="inverse"
        onPress={() => setIsSheetOpen(true)}
      />
      <OccurrenceActionsSheet
        occurrence={occurrence}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}

export function EventActions({ occurrence, onDeleted = navigateBack }) {
  const canEditEvents = useHasPermission(occurrence.calendarId, 'editEvents');
  const shareLink = useShareLink(`/occurrences/${occurrence.id}`);
  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-2">
      <ReminderButton occurrence={occurrence} />
      <AddToCalendarButton occurrence={occurrence} />
      <Button label="Share" icon="share-outline" size="small" tone="surface" onPress={shareLink} />
      {canEditEvents && <ManageButton occurrence={occurrence} onDeleted={onDeleted} />}
      <AttendanceButton occurrence={occurrence} />
    </View>
  );
}
