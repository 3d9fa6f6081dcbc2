import { FormScreen } from '../../../components/ui/FormScreen';
import { useSignInStep } from '../api';
import { SingleFieldForm, useSingleFieldForm } from '../components/SingleFieldForm';
import { EMAIL_FIELD } from '../fields';

export function EmailStep({ result, flow }) {
  const form = useSingleFieldForm(EMAIL_FIELD, result.email);
  const step = useSignInStep('/v1/auth/sign-up/email', flow);
  return (
    <FormScreen
      overline="Almost there"
      title="Add your email"
      description="It gets you back in if you ever lose your phone. If you already have an account, use its address."
    >
      <SingleFieldForm
        form={form}
        autoFocus
        submitLabel="Email me a code"
        onSubmit={step.mutateAsync}
      />
    </FormScreen>
  );
}
