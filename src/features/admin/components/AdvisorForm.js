import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SubmitButton } from '../../../components/ui/SubmitButton';

const advisorSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address like name@example.org.')),
});

/** Names an advisor by email, and calls `onSubmit(email)`. */
export function AdvisorForm({ defaultEmail = '', hint, submitLabel, submission, onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(advisorSchema),
    defaultValues: { email: defaultEmail },
  });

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
