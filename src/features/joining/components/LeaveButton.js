import { useAccount } from '../../../api/SessionProvider';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useLeaveCalendar } from '../api';

export function LeaveButton({ calendar }) {
  const { userId } = useAccount();
  const leaveCalendar = useLeaveCalendar(calendar.id);
  return (
    <ConfirmedActionButton
      label="Leave chapter"
      icon="exit-outline"
      size="small"
      tone="plain"
      confirmation={{
        title: `Leave ${calendar.name}?`,
        message:
          'Your roles, offices and RSVPs to members-only events end now. To come back, you’ll have to ask again.',
        confirmLabel: 'Leave',
      }}
      mutation={leaveCalendar}
      variables={{ userId, expectedStatus: 'active' }}
      successMessage={`You left ${calendar.name}`}
    />
  );
}
