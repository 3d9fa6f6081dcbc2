import { FormScreen } from '../../components/ui/FormScreen';
import { useSignInStart } from './api';
import { SingleFieldForm, useSingleFieldForm } from './components/SingleFieldForm';
import { PHONE_FIELD } from './fields';

export function PhoneSignInScreen() {
  const form = useSingleFieldForm(PHONE_FIELD);
  const signIn = useSignInStart('/v1/auth/phone');
  return (
    <FormScreen
      overline="Sign in or sign up"
      title="What’s your number?"
      description="We’ll text you a 6-digit code."
    >
      <SingleFieldForm
        form={form}
        autoFocus
        submitLabel="Text me a code"
        onSubmit={signIn.mutateAsync}
      />
    </FormScreen>
  );
}
