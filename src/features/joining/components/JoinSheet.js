import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Sheet } from '../../../components/ui/Sheet';
import { useFeedback } from '../../../components/ui/useFeedback';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import { formatPhoneNumber } from '../../../lib/phone';
import { createTextSchema } from '../../../lib/textSchema';
import { getCalendarErrorMessage } from '../../calendars/feedback';
import { useProfile } from '../../currentUser/api';
import { useJoinCalendar } from '../api';

const joinSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

function SharedDetails({ profile: { displayName, email, phone } }) {
  return (
    <RowGroup>
      <ListRow icon="person-outline" title={displayName} subtitle="Name" />
      <ListRow icon="mail-outline" title={email} subtitle="Email" />
      {phone && (
        <ListRow icon="call-outline" title={formatPhoneNumber(phone)} subtitle="Verified phone" />
      )}
    </RowGroup>
  );
}

function JoinForm({ calendar, invite, profile, form, onJoined }) {
  const joinCalendar = useJoinCalendar(calendar.id);
  const { reportSuccess, reportFailure } = useFeedback();
  const isOffline = useIsOffline();
  const isInstant = invite?.kind === 'instant';

  async function sendRequest({ note }) {
    try {
      const { status } = await joinCalendar.mutateAsync({
        userId: profile.id,
        note,
        inviteCode: invite?.code,
      });
      reportSuccess(status === 'active' ? `You joined ${calendar.name}` : 'Request sent');
      onJoined();
    } catch {
      reportFailure();
    }
  }

  return (
    <>
      <SharedDetails profile={profile} />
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

/** Confirms what joining shares. `invite` is optional. A typed note survives closing the sheet. */
export function JoinSheet({ calendar, invite, isOpen, onClose, onJoined = onClose }) {
  const profileQuery = useProfile();
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { note: '' } });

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
          form={form}
          onJoined={onJoined}
        />
      ) : (
        <QueryFallback query={profileQuery} />
      )}
    </Sheet>
  );
}
