import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { FormPasswordField } from '../../components/ui/FormPasswordField';
import { FormScreen } from '../../components/ui/FormScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { useSignInStart } from './api';
import { EMAIL_FIELD, PASSWORD_FIELD } from './fields';
import { getAuthErrorMessage } from './messages';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

const credentialsSchema = z.object({ email: EMAIL_FIELD.schema, password: PASSWORD_FIELD.schema });

export function PasswordSignInScreen() {
  const { email = '' } = useLocalSearchParams();
  const signIn = useSignInStart('/v1/auth/password', { onComplete: useLeaveAuthFlow() });
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, password: '' },
  });

  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  function openPasswordReset() {
    router.push({ pathname: '/sign-in/reset', params: { email: getValues('email') } });
  }

  return (
    <FormScreen
      overline="Sign in"
      title="Welcome back"
      description="Enter your email and password."
    >
      <FormTextField
        control={control}
        {...EMAIL_FIELD.inputProps}
        autoComplete="username"
        autoFocus={email === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        {...PASSWORD_FIELD.inputProps}
        autoFocus={email !== ''}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FieldError message={getAuthErrorMessage(signIn.error)} />
      <Button label="Sign in" className="mt-2" isLoading={signIn.isPending} onPress={submitForm} />
      <Button label="Forgot your password?" tone="plain" onPress={openPasswordReset} />
    </FormScreen>
  );
}
