import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../../api/errors';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useZipCodeLookup } from '../api';
import { ZIP_CODE_PATTERN } from '../zipCode';

const formSchema = z.object({
  zipCode: z.string().trim().regex(ZIP_CODE_PATTERN, 'Enter a 5-digit ZIP code.'),
});

/** Calls `onSubmit(place)`; if that rejects, the error shows beside the field. */
export function ZipCodeForm({ initialZipCode = '', submitLabel, onSubmit }) {
  const lookup = useZipCodeLookup();
  const { reportFailure } = useFeedback();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { zipCode: initialZipCode },
  });

  function showError(message) {
    setError('zipCode', { message });
    reportFailure();
  }

  const submitForm = handleSubmit(async ({ zipCode }) => {
    try {
      const place = await lookup.mutateAsync(zipCode);
      if (place) await onSubmit(place);
      else showError('We couldn’t find that ZIP code. Try one nearby.');
    } catch (error) {
      showError(getErrorMessage(error));
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="zipCode"
        label="ZIP code"
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
