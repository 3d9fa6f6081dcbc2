import { getFirstName } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useLeaveCalendar } from '../api';

const CONSEQUENCES =
  'roles, offices and RSVPs to members-only events end now. To come back, you’ll have to ask again.';

function getLeaveTexts(calendar, { isDependent, displayName }) {
  if (!isDependent) {
    return {
      label: 'Leave chapter',
      confirmation: {
        title: `Leave ${calendar.name}?`,
        message: `Your ${CONSEQUENCES}`,
        confirmLabel: 'Leave',
      },
      successMessage: `You left ${calendar.name}`,
    };
  }

  const firstName = getFirstName(displayName);
  return {
    label: `Remove ${firstName} from chapter`,
    confirmation: {
      title: `Remove ${firstName} from ${calendar.name}?`,
      message: `Their ${CONSEQUENCES}`,
      confirmLabel: 'Remove',
    },
    successMessage: `${firstName} left ${calendar.name}`,
  };
}

/** Ends the membership of `person`, who is the user or one of their dependents. */
export function LeaveButton({ calendar, person }) {
  const leaveCalendar = useLeaveCalendar(calendar.id);
  return (
    <ConfirmedActionButton
      icon="exit-outline"
      size="small"
      tone="plain"
      mutation={leaveCalendar}
      variables={{ userId: person.id, expectedStatus: 'active' }}
      {...getLeaveTexts(calendar, person)}
    />
  );
}
