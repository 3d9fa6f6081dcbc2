import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { Text } from '../../../components/ui/Text';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { useSubmission } from '../../../components/ui/useSubmission';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import { joinDetails } from '../../../lib/text';
import { createTextSchema } from '../../../lib/textSchema';
import { OfflineChangesBar } from '../../calendars/components/ManageHeader';
import { SimilarCalendarsHint } from '../../calendarRequests/components/SimilarCalendarsHint';
import { CONTACT_ROLE_LABELS } from '../../calendarRequests/labels';
import { useApproveRequest, useDeclineRequest } from '../api';
import { describeGroup, formatAdminError } from '../messages';
import { AdvisorForm } from './AdvisorForm';

const declineSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Say why, so they know what to do next.'),
});

function RequestDetails({ request: { requester, contactRole, address, note } }) {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={requester.displayName} />}
        title={requester.displayName}
        subtitle={joinDetails(CONTACT_ROLE_LABELS[contactRole], requester.email)}
      />
      <ListRow icon="location-outline" title={address} subtitle="Meeting place" />
      {note !== '' && (
        <Text selectable className="px-4 py-3.5">
          {note}
        </Text>
      )}
    </RowGroup>
  );
}

function ApprovalForm({ request: { id, requester }, onDone }) {
  const submission = useSubmission(useApproveRequest(id), { formatError: formatAdminError });

  async function approveRequest(advisorEmail) {
    if (await submission.submit({ advisorEmail }, 'Calendar created')) onDone();
  }

  return (
    <AdvisorForm
      defaultEmail={requester.isAdult ? requester.email : ''}
      hint={
        requester.isAdult
          ? 'This account will manage the new calendar.'
          : `${requester.displayName} is under 18, so name an adult who has an account.`
      }
      submitLabel="Approve"
      submission={submission}
      onSubmit={approveRequest}
    />
  );
}

function DeclineForm({ request: { id, requester }, onDone }) {
  const submission = useSubmission(useDeclineRequest(id), { formatError: formatAdminError });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(declineSchema),
    defaultValues: { reason: '' },
  });
  useSheetCloseGuard(formState.isDirty);

  async function declineRequest(body) {
    if (await submission.submit(body, 'Request declined')) onDone();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint={`${requester.displayName} will see this.`}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      <SubmitButton
        label="Decline request"
        tone="danger"
        submission={submission}
        onPress={handleSubmit(declineRequest)}
      />
    </>
  );
}

function RequestDecision({ request, onDone }) {
  const [isDeclining, setIsDeclining] = useState(false);
  const DecisionForm = isDeclining ? DeclineForm : ApprovalForm;
  return (
    <>
      <DecisionForm request={request} onDone={onDone} />
      <Button
        label={isDeclining ? 'Don’t decline' : 'Decline'}
        tone="muted"
        onPress={() => setIsDeclining(!isDeclining)}
      />
    </>
  );
}

/** `sheet` is a `useItemSheet` of a pending calendar request. */
export function RequestSheet({ sheet: { item: request, isOpen, close } }) {
  if (!request) return null;

  function openRoute(path) {
    close();
    router.push(path);
  }

  return (
    <Sheet title={request.name} subtitle={describeGroup(request)} isOpen={isOpen} onClose={close}>
      <OfflineChangesBar />
      <RequestDetails request={request} />
      <SimilarCalendarsHint request={request} onOpen={openRoute} />
      <RequestDecision key={request.id} request={request} onDone={close} />
    </Sheet>
  );
}
