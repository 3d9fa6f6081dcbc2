import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { emailSchema } from '../../../lib/textSchema';

const advisorSchema = z.object({
  email: emailSchema,
});

/** Names an advisor by email, and calls `onSubmit(email)`. */
export function AdvisorForm({ defaultEmail = '', hint, submitLabel, submission, onSubmit }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(advisorSchema),
    defaultValues: { email: defaultEmail },
  });
  useSheetCloseGuard(formState.isDirty);

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Advisor’s email"
        hint={hint}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SubmitButton
        label={submitLabel}
        submission={submission}
        onPress={handleSubmit(({ email }) => onSubmit(email))}
      />
    </>
  );
}
