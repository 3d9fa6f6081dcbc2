import { Banner } from '../../../components/ui/Banner';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { getFirstName } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useLeaveCalendar } from '../api';

/** A pending request with Withdraw, or a declined one with its reason and Clear. */
export function RequestStatus({ person, membership: { calendarId, status, declineReason } }) {
  const leaveCalendar = useLeaveCalendar(calendarId);
  const submission = useCalendarSubmission(leaveCalendar);
  const variables = { userId: person.id, expectedStatus: status };
  const subject = `${person.isDependent ? `${getFirstName(person.displayName)}’s` : 'Your'} request`;

  if (status === 'declined') {
    return (
      <Banner
        icon="close-circle-outline"
        tone="danger"
        title={`${subject} was declined`}
        message={declineReason}
      >
        <SubmitButton
          label="Clear"
          size="medium"
          tone="surface"
          submission={submission}
          onPress={() => submission.submit(variables, 'Request cleared')}
        />
      </Banner>
    );
  }

  return (
    <Banner
      icon="time-outline"
      title={`${subject} is pending`}
      message="The chapter will review it. The answer will show up here."
    >
      <ConfirmedActionButton
        label="Withdraw request"
        size="medium"
        tone="surface"
        confirmation={{
          title: 'Withdraw this request?',
          message: 'The chapter will no longer see it. You can ask again later.',
          confirmLabel: 'Withdraw',
        }}
        mutation={leaveCalendar}
        variables={variables}
        successMessage="Request withdrawn"
      />
    </Banner>
  );
}
