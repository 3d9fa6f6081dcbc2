import { useState } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { DeclineForm, useDeclineForm } from '../../../components/ui/DeclineForm';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useIsAdvisor } from '../../currentUser/api';
import { useDeclineJoinRequest } from '../api';

function DeclineRequestForm({ calendarId, request, form, onDeclined }) {
  const submission = useCalendarSubmission(useDeclineJoinRequest(calendarId, request.userId));
  const isAdvisor = useIsAdvisor(calendarId);
  const [isBlocked, setIsBlocked] = useState(false);

  async function declineRequest({ reason }) {
    if (await submission.submit({ reason, isBlocked }, 'Request declined')) onDeclined();
  }

  return (
    <DeclineForm
      form={form}
      submitLabel="Decline request"
      submission={submission}
      onSubmit={declineRequest}
    >
      {isAdvisor && (
        <RowGroup>
          <SwitchRow
            title="Block them from asking again"
            isOn={isBlocked}
            onChange={setIsBlocked}
          />
        </RowGroup>
      )}
    </DeclineForm>
  );
}

/** A typed reason survives closing the sheet. */
export function DeclineRequestSheet({ calendarId, request, isOpen, onClose }) {
  const form = useDeclineForm('Give them a reason.');
  return (
    <Sheet
      title={`Decline ${request.displayName}?`}
      subtitle="They will see your reason."
      isOpen={isOpen}
      onClose={onClose}
    >
      <OfflineChangesBar />
      <DeclineRequestForm
        form={form}
        calendarId={calendarId}
        request={request}
        onDeclined={onClose}
      />
    </Sheet>
  );
}
