import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAdapters } from '../../adapters/context';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TopBar } from '../../components/ui/TopBar';
import { useFeedback } from '../../components/ui/useFeedback';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { formatDateWithYear } from '../../lib/dates';
import { navigateBack } from '../../lib/navigation';
import { formatCount } from '../../lib/text';
import { getToday } from '../../lib/useNow';
import { useMembers } from '../members/api';
import { useCreateEntries } from './api';
import { ActivityFields, HoursField } from './components/EntryFields';
import { MembersField } from './components/MembersField';
import { createEntryFormSchema, formatHours, showEntryError } from './entries';

/** Drops the id of anyone who has left since being picked, since their row no longer shows. */
function createFormSchema(members) {
  return createEntryFormSchema('manual').extend({
    userIds: z
      .array(z.string())
      .transform((userIds) => userIds.filter((id) => members.some(({ userId }) => userId === id)))
      .refine((userIds) => userIds.length > 0, 'Pick at least one member.'),
  });
}

/** A refused date cannot take the focus, so it may be scrolled out of view. */
function summarizeErrors({ date, userIds, root }) {
  return date ? 'Check the date, then try again.' : (userIds ?? root)?.message;
}

/** Names the date, which may be outside the period that the previous screen shows. */
function describeAddedHours({ hours, userIds, date }) {
  const members = formatCount(userIds.length, 'member');
  return `Added ${formatHours(hours)} for ${members} on ${formatDateWithYear(date, 'MMM d')}`;
}

function AddHoursForm({ calendarId, members, initialUserIds }) {
  const { device } = useAdapters();
  const [idempotencyKey] = useState(() => device.createUuid());
  const isOffline = useIsOffline();
  const createEntries = useCreateEntries(calendarId);
  const { reportSuccess, reportFailure } = useFeedback();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFormSchema(members)),
    defaultValues: { title: '', date: getToday(), hours: '1', userIds: initialUserIds },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  const saveEntries = handleSubmit((fields) =>
    createEntries.mutate(
      { ...fields, idempotencyKey },
      {
        onSuccess() {
          reportSuccess(describeAddedHours(fields));
          disableGuard();
          navigateBack();
        },
        onError(error) {
          showEntryError(setError, error);
          reportFailure();
        },
      },
    ),
  );

  const footer = (
    <>
      <OfflineBar message="Offline. Connect to add hours." />
      <FieldError message={summarizeErrors(formState.errors)} />
      <Button
        label="Save hours"
        isLoading={createEntries.isPending}
        isDisabled={isOffline}
        onPress={saveEntries}
      />
    </>
  );

  return (
    <Screen topBar={<TopBar hasCloseIcon />} footer={footer}>
      <ScreenHeader overline="Without an event" title="Add hours" />
      <ActivityFields control={control} />
      <HoursField control={control} source="manual" />
      <MembersField control={control} members={members} />
    </Screen>
  );
}

export function AddHoursScreen() {
  const { calendarId, userId } = useLocalSearchParams();
  const query = useMembers(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  return (
    <AddHoursForm
      calendarId={calendarId}
      members={query.data}
      initialUserIds={userId ? [userId] : []}
    />
  );
}
