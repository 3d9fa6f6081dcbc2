import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { RowGroup } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Sheet } from '../../../components/ui/Sheet';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import { createTextSchema } from '../../../lib/textSchema';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useIsAdvisor } from '../../currentUser/api';
import { useDeclineJoinRequest } from '../api';

const declineSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Give them a reason.'),
});

function DeclineRequestForm({ calendarId, request, form: { control, handleSubmit }, onDeclined }) {
  const submission = useCalendarSubmission(useDeclineJoinRequest(calendarId, request.userId));
  const isAdvisor = useIsAdvisor(calendarId);
  const [isBlocked, setIsBlocked] = useState(false);

  const submitForm = handleSubmit(async ({ reason }) => {
    if (await submission.submit({ reason, isBlocked }, 'Request declined')) onDeclined();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {isAdvisor && (
        <RowGroup>
          <SwitchRow
            title="Block them from asking again"
            isOn={isBlocked}
            onChange={setIsBlocked}
          />
        </RowGroup>
      )}
      <SubmitButton
        label="Decline request"
        tone="danger"
        submission={submission}
        onPress={submitForm}
      />
    </>
  );
}

/** A typed reason survives closing the sheet. */
export function DeclineRequestSheet({ calendarId, request, isOpen, onClose }) {
  const form = useForm({ resolver: zodResolver(declineSchema), defaultValues: { reason: '' } });
  return (
    <Sheet
      title={`Decline ${request.displayName}?`}
      subtitle="They will see your reason."
      isOpen={isOpen}
      onClose={onClose}
    >
      <DeclineRequestForm
        form={form}
        calendarId={calendarId}
        request={request}
        onDeclined={onClose}
      />
    </Sheet>
  );
}
