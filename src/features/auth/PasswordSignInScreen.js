import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { FormPasswordField } from '../../components/ui/FormPasswordField';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TopBar } from '../../components/ui/TopBar';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatCount } from '../../lib/text';
import { usePasswordSignIn } from './api';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

const credentialsSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address like name@example.org.')),
  password: z.string().min(1, 'Enter your password.'),
});

function getSignInErrorMessage(error) {
  if (error.code === 'SIGN_IN_LOCKED') {
    const minuteCount = Math.ceil(error.details.retryAfterSeconds / 60);
    return `Too many tries. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return getErrorMessage(error, { INVALID_CREDENTIALS: 'That email and password don’t match.' });
}

export function PasswordSignInScreen() {
  const signIn = usePasswordSignIn();
  const leaveAuthFlow = useLeaveAuthFlow();
  const { reportFailure } = useFeedback();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit((credentials) =>
    signIn.mutate(credentials, { onSuccess: leaveAuthFlow, onError: () => reportFailure() }),
  );

  return (
    <Screen topBar={<TopBar />}>
      <ScreenHeader overline="Sign in" title="Welcome back" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FieldError message={signIn.error && getSignInErrorMessage(signIn.error)} />
      <Button label="Sign in" className="mt-2" isLoading={signIn.isPending} onPress={submitForm} />
    </Screen>
  );
}
