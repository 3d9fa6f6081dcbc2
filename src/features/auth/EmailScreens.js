import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { useSignInStart } from './api';
import { SingleFieldForm, useSingleFieldForm } from './components/SingleFieldForm';
import { EMAIL_FIELD } from './fields';

function EmailScreen({ intent, ...heading }) {
  const form = useSingleFieldForm(EMAIL_FIELD, useLocalSearchParams().email);
  const signIn = useSignInStart('/v1/auth/email');

  return (
    <FormScreen {...heading}>
      <SingleFieldForm
        form={form}
        autoFocus
        submitLabel="Email me a code"
        onSubmit={({ email }) => signIn.mutateAsync({ email, intent })}
      />
      {intent === 'signIn' && (
        <Button
          label="Use a password instead"
          tone="plain"
          onPress={() => router.push({ pathname: '/sign-in/password', params: form.getValues() })}
        />
      )}
    </FormScreen>
  );
}

export function EmailSignInScreen() {
  return (
    <EmailScreen
      intent="signIn"
      overline="Sign in or sign up"
      title="What’s your email?"
      description="We’ll send a link and a 6-digit code. Either one gets you in."
    />
  );
}

export function PasswordResetScreen() {
  return (
    <EmailScreen
      intent="passwordReset"
      overline="Reset password"
      title="Forgot your password?"
      description="We’ll email you a link and a code. Use either to choose a new password."
    />
  );
}

export function TwoStepResetScreen() {
  return (
    <EmailScreen
      intent="twoStepReset"
      overline="Two-step sign-in"
      title="Get back in"
      description="Confirm your email, and we’ll turn two-step off after 72 hours. We tell you by email, by text and in the app, and you can cancel until then."
    />
  );
}
