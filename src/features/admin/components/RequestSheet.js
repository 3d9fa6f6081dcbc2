import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { DeclineForm, useDeclineForm } from '../../../components/ui/DeclineForm';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import {
  useRequestSheetClose,
  useSheetCloseGuard,
} from '../../../components/ui/useSheetCloseGuard';
import { useSubmission } from '../../../components/ui/useSubmission';
import { joinDetails } from '../../../lib/text';
import { SimilarCalendarsHint } from '../../calendarRequests/components/SimilarCalendarsHint';
import { CONTACT_ROLE_LABELS } from '../../calendarRequests/labels';
import { useApproveRequest, useDeclineRequest } from '../api';
import { describeGroup, getAdminErrorMessage } from '../messages';
import { AdvisorForm } from './AdvisorForm';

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

function SimilarCalendars({ request }) {
  const requestClose = useRequestSheetClose();

  async function openRoute(path) {
    if (await requestClose()) router.push(path);
  }

  return <SimilarCalendarsHint request={request} onOpen={openRoute} />;
}

function ApprovalForm({ request: { id, requester }, onDone }) {
  const submission = useSubmission(useApproveRequest(id), { formatError: getAdminErrorMessage });

  async function approveRequest(advisorEmail) {
    if (await submission.submit({ advisorEmail }, 'Calendar created')) onDone();
  }

  return (
    <AdvisorForm
      defaultEmail={requester.isAdult ? requester.email : ''}
      hint={
        requester.isAdult
          ? 'This account will manage the new calendar.'
          : `${requester.displayName} is under 18, so name an adult’s account.`
      }
      submitLabel="Approve"
      submission={submission}
      onSubmit={approveRequest}
    />
  );
}

function RequestDeclineForm({ request: { id, requester }, onDone }) {
  const submission = useSubmission(useDeclineRequest(id), { formatError: getAdminErrorMessage });
  const form = useDeclineForm('Say why, so they know what to do next.');
  useSheetCloseGuard(form.formState.isDirty);

  async function declineRequest(body) {
    if (await submission.submit(body, 'Request declined')) onDone();
  }

  return (
    <DeclineForm
      form={form}
      hint={`${requester.displayName} will see this.`}
      submitLabel="Decline request"
      submission={submission}
      onSubmit={declineRequest}
    />
  );
}

function RequestDecision({ request, onDone }) {
  const [isDeclining, setIsDeclining] = useState(false);
  // Both forms stay mounted, so that switching keeps what was typed.
  return (
    <>
      <View className="gap-3" style={{ display: isDeclining ? 'none' : 'flex' }}>
        <ApprovalForm request={request} onDone={onDone} />
      </View>
      <View className="gap-3" style={{ display: isDeclining ? 'flex' : 'none' }}>
        <RequestDeclineForm request={request} onDone={onDone} />
      </View>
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

  return (
    <Sheet title={request.name} subtitle={describeGroup(request)} isOpen={isOpen} onClose={close}>
      <OfflineChangesBar />
      <RequestDetails request={request} />
      <SimilarCalendars request={request} />
      <RequestDecision key={request.id} request={request} onDone={close} />
    </Sheet>
  );
}
