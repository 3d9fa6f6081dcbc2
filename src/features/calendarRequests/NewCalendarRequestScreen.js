import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { useAccount } from '../../api/SessionProvider';
import { FormTextField } from '../../components/ui/FormTextField';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useFeedback } from '../../components/ui/useFeedback';
import { useSubmission } from '../../components/ui/useSubmission';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../lib/limits';
import { createTextSchema } from '../../lib/textSchema';
import { ORGANIZATIONS } from '../calendars/organizations';
import { FormAddressField } from '../places/components/FormAddressField';
import { UNKNOWN_PLACE_MESSAGE } from '../places/messages';
import { useCreateCalendarRequest } from './api';
import { FormChipField } from './components/FormChipField';
import { RequestSignInScreen } from './components/RequestSignInScreen';
import { SimilarCalendarsHint } from './components/SimilarCalendarsHint';
import { CONTACT_ROLE_LABELS } from './labels';

const requestSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your group’s name.'),
  organization: z.string().min(1, 'Choose an organization.'),
  address: createTextSchema(MAX_ADDRESS_LENGTH).min(1, 'Enter where your group meets.'),
  contactRole: z.string().min(1, 'Choose your role.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

const EMPTY_REQUEST = { name: '', organization: '', address: '', contactRole: '', note: '' };

const ORGANIZATION_LABELS = Object.fromEntries(
  Object.entries(ORGANIZATIONS).map(([organization, { shortName }]) => [organization, shortName]),
);

const ERROR_MESSAGES = {
  UNKNOWN_PLACE: 'Check the address and try again.',
  CALENDAR_REQUEST_EXISTS: 'You’ve already asked for this calendar. It’s still in review.',
  CALENDAR_REQUEST_LIMIT_REACHED: 'You have 5 requests in review. Wait for an answer first.',
};

function CalendarRequestForm() {
  const { reportFailure } = useFeedback();
  const scrollRef = useRef(null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: EMPTY_REQUEST,
  });
  const request = useWatch({ control });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const mutation = useCreateCalendarRequest({ onError: showAddressError });
  const submission = useSubmission(mutation, {
    formatError: (error) => getErrorMessage(error, ERROR_MESSAGES),
  });

  function showAddressError({ code }) {
    if (code !== 'UNKNOWN_PLACE') return;
    setError('address', { message: UNKNOWN_PLACE_MESSAGE }, { shouldFocus: true });
  }

  async function sendRequest(fields) {
    if (!(await submission.submit(fields, 'Request sent'))) return;
    disableGuard();
    router.dismissTo('/calendar-requests');
  }

  const footer = (
    <SubmitButton
      label="Send request"
      submission={submission}
      onPress={handleSubmit(sendRequest, () => reportFailure())}
    />
  );
  return (
    <Screen topBar={<TopBar hasCloseIcon />} footer={footer} scrollRef={scrollRef}>
      <ScreenHeader
        overline="Free for every chapter"
        title="Add a calendar"
        subtitle="for your group"
      />
      <OfflineBar message="Offline. Sending a request needs a connection." />
      <FormChipField
        control={control}
        name="organization"
        label="Organization"
        labels={ORGANIZATION_LABELS}
        scrollRef={scrollRef}
      />
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        placeholder="Your chapter, bethel or assembly"
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_NAME_LENGTH}
      />
      <FormAddressField control={control} name="address" hint="Where your group usually meets." />
      <SimilarCalendarsHint
        request={request}
        message="If it’s yours, open it and ask to join instead."
        onOpen={router.push}
      />
      <FormChipField
        control={control}
        name="contactRole"
        label="Your role in the group"
        labels={CONTACT_ROLE_LABELS}
        scrollRef={scrollRef}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Not the advisor? Tell us their name and email."
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      <Text variant="caption" color="text-muted" className="px-1">
        A Trestle admin reviews each request, and sees your name, your email and whether you’re 18
        or older. A new calendar is private until its advisor makes it public.
      </Text>
    </Screen>
  );
}

export function NewCalendarRequestScreen() {
  return useAccount().isGuest ? <RequestSignInScreen /> : <CalendarRequestForm />;
}
