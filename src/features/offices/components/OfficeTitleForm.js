import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/ui/FormTextField';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { MAX_NAME_LENGTH } from '../../../lib/limits';
import { createTextSchema } from '../../../lib/textSchema';
import { useOfficeSubmission } from '../useOfficeSubmission';

const titleSchema = z.object({
  title: createTextSchema(MAX_NAME_LENGTH).min(1, 'Give the office a title.'),
});

/** Sends `{ title }` with `mutation`, to add an office or to rename one. */
export function OfficeTitleForm({ title = '', mutation, successMessage, onSaved }) {
  const submission = useOfficeSubmission(mutation);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(titleSchema),
    defaultValues: { title },
  });
  useSheetCloseGuard(formState.isDirty);
  const submitForm = handleSubmit(async (fields) => {
    if (await submission.submit(fields, successMessage)) onSaved();
  });

  return (
    <>
      <OfflineChangesBar />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_NAME_LENGTH}
        onSubmitEditing={submission.isPending ? undefined : submitForm}
      />
      <SubmitButton label="Save" submission={submission} onPress={submitForm} />
    </>
  );
}
