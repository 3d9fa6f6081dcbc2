import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { FormTextField } from '../../../components/ui/FormTextField';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Sheet } from '../../../components/ui/Sheet';
import { useFeedback } from '../../../components/ui/useFeedback';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import { formatList } from '../../../lib/text';
import { createTextSchema } from '../../../lib/textSchema';
import { getCalendarErrorMessage } from '../../calendars/feedback';
import { useProfile } from '../../currentUser/api';
import { getShortName } from '../../currentUser/family';
import { useJoinCalendar } from '../api';
import { JoinerField } from './JoinerField';
import { SharedDetails } from './SharedDetails';

const joinSchema = z.object({
  note: createTextSchema(MAX_NOTE_LENGTH),
  userIds: z.array(z.string()),
});

function AddChildButton({ onLeave }) {
  function openChildForm() {
    onLeave();
    router.push('/family/new');
  }

  return (
    <Button
      label="Joining for a child? Add them first"
      icon="people-outline"
      size="small"
      tone="muted"
      className="self-center"
      onPress={openChildForm}
    />
  );
}

function JoinForm({ calendar, invite, profile, candidates, form, onClose, onJoined }) {
  const joinCalendar = useJoinCalendar(calendar.id);
  const { reportSuccess, reportFailure } = useFeedback();
  const isOffline = useIsOffline();
  const isInstant = invite?.kind === 'instant';
  const userIds = useWatch({ control: form.control, name: 'userIds' });
  const hasChoice = candidates.length > 1;
  const canAddChild = profile.isAdult && !candidates.some((person) => person.isDependent);
  const joiners = hasChoice ? candidates.filter(({ id }) => userIds.includes(id)) : candidates;

  async function sendRequest({ note }) {
    if (joiners.length === 0) {
      form.setError('userIds', { message: 'Choose who is joining.' });
      return;
    }
    try {
      const results = [];
      for (const { id } of joiners) {
        results.push(
          await joinCalendar.mutateAsync({ userId: id, note, inviteCode: invite?.code }),
        );
      }
      const hasJoined = results.every(({ status }) => status === 'active');
      reportSuccess(
        hasJoined
          ? `${formatList(joiners.map(getShortName))} joined ${calendar.name}`
          : 'Request sent',
      );
      onJoined();
    } catch {
      reportFailure();
    }
  }

  return (
    <>
      {hasChoice && <JoinerField control={form.control} candidates={candidates} />}
      <SharedDetails profile={profile} joiners={joiners} />
      {canAddChild && <AddChildButton onLeave={onClose} />}
      {!isInstant && (
        <FormTextField
          control={form.control}
          name="note"
          label="Note (optional)"
          multiline
          characterLimit={MAX_NOTE_LENGTH}
        />
      )}
      <OfflineBar message="Offline. Joining needs a connection." />
      <FieldError message={getCalendarErrorMessage(joinCalendar.error)} />
      <Button
        label={isInstant ? 'Join' : 'Send'}
        isDisabled={isOffline}
        isLoading={joinCalendar.isPending}
        onPress={form.handleSubmit(sendRequest)}
      />
    </>
  );
}

/**
 * Confirms what joining shares. `candidates` are the family members who can join, and `invite` is
 * optional. A typed note survives closing the sheet.
 */
export function JoinSheet({ calendar, candidates, invite, isOpen, onClose, onJoined = onClose }) {
  const profileQuery = useProfile();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { note: '', userIds: [] },
  });

  return (
    <Sheet
      title={`${invite?.kind === 'instant' ? 'Join' : 'Ask to join'} ${calendar.name}?`}
      subtitle="Here is what the chapter’s advisors will see."
      isOpen={isOpen}
      onClose={onClose}
    >
      {profileQuery.data ? (
        <JoinForm
          calendar={calendar}
          invite={invite}
          profile={profileQuery.data}
          candidates={candidates}
          form={form}
          onClose={onClose}
          onJoined={onJoined}
        />
      ) : (
        <QueryFallback query={profileQuery} />
      )}
    </Sheet>
  );
}
