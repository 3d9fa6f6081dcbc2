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
  createEntryFormSchema,
  createRemovalConfirmation,
  describeRecorder,
  showEntryError,
} from '../entries';
import { ActivityFields, HoursField } from './EntryFields';

const createFormValues = ({ title, date, hours }) => ({ title, date, hours: String(hours) });

function EntryForm({ initialEntry, onClose }) {
  const [entry, setEntry] = useState(initialEntry);
  const isOffline = useIsOffline();
  const updateEntry = useUpdateEntry(entry);
  const deleteEntry = useDeleteEntry(entry.calendarId);
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(createEntryFormSchema(entry.source)),
    defaultValues: createFormValues(entry),
  });
  useSheetCloseGuard(formState.isDirty);

  /** Takes the other recorder's values for untouched fields. The next attempt replaces the rest. */
  function rebaseForm(storedEntry) {
    setEntry(storedEntry);
    reset(createFormValues(storedEntry), { keepDirtyValues: true, keepDirty: true });
  }

  const createCallbacks = (successMessage) => ({
    onSuccess() {
      onClose();
      reportSuccess(successMessage);
    },
    onError(error) {
      if (error.code === 'VERSION_CONFLICT') rebaseForm(error.details);
      showEntryError(setError, error);
      reportFailure();
    },
  });

  const saveEntry = handleSubmit((fields) =>
    updateEntry.mutate({ ...fields, baseVersion: entry.version }, createCallbacks('Hours saved')),
  );

  async function removeEntry() {
    if (await requestConfirmation(createRemovalConfirmation(entry))) {
      deleteEntry.mutate(entry, createCallbacks('Entry removed'));
    }
  }

  return (
    <>
      <OfflineBar message="Offline. Connect to change hours." />
      {entry.source === 'manual' && <ActivityFields control={control} />}
      <HoursField control={control} source={entry.source} />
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
      {entry && (
        <EntryForm key={`${entry.id}/${entry.version}`} initialEntry={entry} onClose={onClose} />
      )}
    </Sheet>
  );
}
