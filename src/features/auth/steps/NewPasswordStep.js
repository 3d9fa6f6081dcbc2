import { FormScreen } from '../../../components/ui/FormScreen';
import { useSignInStep } from '../api';
import { SingleFieldForm, useSingleFieldForm } from '../components/SingleFieldForm';
import { NEW_PASSWORD_FIELD } from '../fields';

export function NewPasswordStep({ flow }) {
  const form = useSingleFieldForm(NEW_PASSWORD_FIELD);
  const step = useSignInStep('/v1/auth/new-password', flow);
  return (
    <FormScreen
      overline="Reset password"
      title="Choose a new one"
      description="Your other devices will be signed out."
    >
      <SingleFieldForm
        form={form}
        autoFocus
        submitLabel="Save and sign in"
        onSubmit={step.mutateAsync}
      />
    </FormScreen>
  );
}
