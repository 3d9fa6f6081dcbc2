import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { createTextSchema } from '../../lib/textSchema';
import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';

/** The state of a DeclineForm. Held outside a sheet, it keeps a typed reason when the sheet closes. */
export function useDeclineForm(missingReasonMessage) {
  const schema = z.object({
    reason: createTextSchema(MAX_NOTE_LENGTH).min(1, missingReasonMessage),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
}

/** Asks for a reason and calls `onSubmit({ reason })`. `children` go above the button. */
export function DeclineForm({ form, hint, submitLabel, submission, onSubmit, children }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {children}
      <SubmitButton
        label={submitLabel}
        tone="danger"
        submission={submission}
        onPress={form.handleSubmit(onSubmit)}
      />
    </>
  );
}
