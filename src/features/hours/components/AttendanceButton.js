import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { useNow } from '../../../lib/useNow';
import { useHasPermission } from '../../currentUser/api';
import { isAttendanceOpen } from '../roster';

export function AttendanceButton({ occurrence }) {
  const canRecordHours = useHasPermission(occurrence.calendarId, 'recordHours');
  const now = useNow();
  if (!canRecordHours || !isAttendanceOpen(occurrence, now)) return null;

  return (
    <Button
      label="Take attendance"
      icon="checkmark-done"
      size="small"
      tone="inverse"
      onPress={() => router.push(`/occurrences/${occurrence.id}/attendance`)}
    />
  );
}
