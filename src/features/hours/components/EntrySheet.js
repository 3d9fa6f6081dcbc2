import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { FieldError } from '../../../components/ui/FieldError';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { useDeleteEntry, useUpdateEntry } from '../api';
import {
  createRemovalConfirmation,
  describeRecorder,
  entryFormSchema,
  showEntryError,
} from '../entries';
import { ActivityFields, HoursField } from './EntryFields';

function EntryForm({ entry, onClose }) {
  const [baseVersion, setBaseVersion] = useState(entry.version);
  const isOffline = useIsOffline();
  const updateEntry = useUpdateEntry(entry);
  const deleteEntry = useDeleteEntry(entry.calendarId);
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: { title: entry.title, date: entry.date, hours: String(entry.hours) },
  });
  useSheetCloseGuard(formState.isDirty);

  const createCallbacks = (successMessage) => ({
    onSuccess() {
      onClose();
      reportSuccess(successMessage);
    },
    onError(error) {
      // The error shows the other recorder's change, so the next attempt may replace it.
      if (error.code === 'VERSION_CONFLICT') setBaseVersion(error.details.version);
      showEntryError(setError, error);
      reportFailure();
    },
  });

  const saveEntry = handleSubmit((fields) =>
    updateEntry.mutate({ ...fields, baseVersion }, createCallbacks('Hours saved')),
  );

  async function removeEntry() {
    if (await requestConfirmation(createRemovalConfirmation(entry))) {
      deleteEntry.mutate({ id: entry.id, version: baseVersion }, createCallbacks('Entry removed'));
    }
  }

  return (
    <>
      <OfflineBar message="Offline. Connect to change hours." />
      {entry.source === 'manual' && <ActivityFields control={control} />}
      <HoursField control={control} />
      <FieldError message={formState.errors.root?.message} />
      <Button
        label="Save"
        isLoading={updateEntry.isPending}
        isDisabled={isOffline}
        onPress={saveEntry}
      />
      <Button
        label="Remove entry"
        tone="danger"
        isLoading={deleteEntry.isPending}
        isDisabled={isOffline}
        onPress={removeEntry}
      />
      <Text variant="caption" color="text-muted" className="text-center">
        {describeRecorder(entry)}
      </Text>
    </>
  );
}

/** `sheet` is the result of `useItemSheet`, with an entry as its item. */
export function EntrySheet({ sheet: { item: entry, isOpen, close: onClose } }) {
  return (
    <Sheet title={entry?.displayName} subtitle={entry?.title} isOpen={isOpen} onClose={onClose}>
      {entry && <EntryForm key={`${entry.id}/${entry.version}`} entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
