import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFeedback } from '../../components/ui/useFeedback';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { getCalendarErrorMessage } from '../calendars/feedback';
import { listConcurrentChanges, mergeValues } from './merge';

/**
 * A form for a `record` that has a version. It warns about unsaved changes, and turns a stale save
 * into a `conflict` for VersionedFormFooter to show.
 *
 * `getValues(record)` returns flat form values, `version` included. `saveValues(values)` resolves to
 * the saved record. `fieldErrors` maps an API error code to `{ name, message }`. `closeScreen`, if
 * given, runs after a save.
 */
export function useVersionedForm({
  record,
  schema,
  getValues,
  saveValues,
  fieldErrors,
  closeScreen,
}) {
  const { reportSuccess, reportFailure } = useFeedback();
  const [conflict, setConflict] = useState(null);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: getValues(record) });
  const { reset, setError, handleSubmit } = form;
  const { isDirty, isSubmitting, errors, defaultValues } = form.formState;
  const disableGuard = useUnsavedChangesGuard(isDirty);

  const shouldReload = !isDirty && record.version > defaultValues.version;
  useEffect(() => {
    if (shouldReload) reset(getValues(record));
  }, [shouldReload, record, getValues, reset]);

  function closeForm() {
    disableGuard();
    closeScreen();
  }

  async function saveEdit(editedValues, baseValues) {
    try {
      reset(getValues(await saveValues(editedValues)));
      reportSuccess('Saved');
      if (closeScreen) closeForm();
    } catch (error) {
      if (error.code === 'VERSION_CONFLICT') {
        await handleConflict({ baseValues, editedValues, storedValues: getValues(error.details) });
      } else {
        const fieldError = fieldErrors[error.code];
        setError(
          fieldError?.name ?? 'root',
          { message: fieldError?.message ?? getCalendarErrorMessage(error) },
          { shouldFocus: true },
        );
        reportFailure();
      }
    }
  }

  function submitForm(baseValues) {
    return handleSubmit(
      (values) => saveEdit(values, baseValues),
      () => reportFailure(),
    )();
  }

  function saveMerge(resolvedConflict, chosenValues) {
    setConflict(null);
    reset(resolvedConflict.storedValues);
    reset(mergeValues(resolvedConflict, chosenValues), { keepDefaultValues: true });
    return submitForm(resolvedConflict.storedValues);
  }

  async function handleConflict(newConflict) {
    if (listConcurrentChanges(newConflict).length === 0) {
      await saveMerge(newConflict);
    } else {
      setConflict(newConflict);
      reportFailure();
    }
  }

  return {
    control: form.control,
    setFieldValue: (name, value) => form.setValue(name, value, { shouldDirty: true }),
    isDirty,
    isSaving: isSubmitting,
    errorMessage: errors.root?.message,
    conflict,
    closeForm,
    saveForm: () => submitForm(defaultValues),
    resolveConflict: (chosenValues) => saveMerge(conflict, chosenValues),
    dismissConflict: () => setConflict(null),
  };
}
