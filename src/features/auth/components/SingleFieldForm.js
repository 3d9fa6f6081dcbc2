import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/ui/Button';
import { FormPasswordField } from '../../../components/ui/FormPasswordField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { getAuthErrorMessage } from '../messages';

/** `field` is one of fields.js. */
export function useSingleFieldForm(field, initialValue = '') {
  const { name } = field.inputProps;
  const form = useForm({
    resolver: zodResolver(z.object({ [name]: field.schema })),
    defaultValues: { [name]: initialValue },
  });
  return { ...form, field };
}

/** Calls `onSubmit({ [name]: value })`; if that rejects, the error shows beside the field. */
export function SingleFieldForm({ form, submitLabel, onSubmit, ...inputProps }) {
  const { field, control, formState, handleSubmit, setError } = form;
  const Input = field.isSecret ? FormPasswordField : FormTextField;

  const submitForm = handleSubmit((values) =>
    onSubmit(values).catch((error) =>
      setError(field.inputProps.name, { message: getAuthErrorMessage(error, field.errorMessages) }),
    ),
  );

  return (
    <>
      <Input
        control={control}
        returnKeyType="done"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
        {...field.inputProps}
        {...inputProps}
      />
      <Button
        label={submitLabel}
        className="mt-2"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
