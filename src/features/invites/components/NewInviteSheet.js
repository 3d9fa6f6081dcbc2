import { useState } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useIsAdvisor } from '../../currentUser/api';
import { useCreateInvite } from '../api';
import { INVITE_KINDS } from '../inviteKinds';

function NewInviteForm({ calendarId, onCreated }) {
  const submission = useCalendarSubmission(useCreateInvite(calendarId));
  const kinds = useIsAdvisor(calendarId) ? ['standard', 'instant'] : ['standard'];
  const [selectedKind, setSelectedKind] = useState('standard');

  async function submitForm() {
    if (await submission.submit(selectedKind, 'Invite created')) onCreated();
  }

  return (
    <>
      <RowGroup role="radiogroup" aria-label="Kind of invite">
        {kinds.map((kind) => (
          <ChoiceRow
            key={kind}
            icon={INVITE_KINDS[kind].icon}
            title={INVITE_KINDS[kind].label}
            subtitle={INVITE_KINDS[kind].description}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </RowGroup>
      <SubmitButton label="Create invite" submission={submission} onPress={submitForm} />
    </>
  );
}

export function NewInviteSheet({ calendarId, isOpen, onClose }) {
  return (
    <Sheet
      title="New invite"
      subtitle="You can revoke it at any time."
      isOpen={isOpen}
      onClose={onClose}
    >
      <OfflineChangesBar />
      <NewInviteForm calendarId={calendarId} onCreated={onClose} />
    </Sheet>
  );
}
