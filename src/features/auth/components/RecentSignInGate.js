import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { FormScreen } from '../../../components/ui/FormScreen';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { useCurrentAuthSession, useSignInMethods, useSignInStart } from '../api';
import { PASSWORD_FIELD } from '../fields';
import { getAuthErrorMessage } from '../messages';
import { SingleFieldForm, useSingleFieldForm } from './SingleFieldForm';

function SendCodeButton({ path, fields, ...buttonProps }) {
  const signIn = useSignInStart(path);
  return (
    <>
      <Button isLoading={signIn.isPending} onPress={() => signIn.mutate(fields)} {...buttonProps} />
      <FieldError message={getAuthErrorMessage(signIn.error)} />
    </>
  );
}

function ReauthenticationScreen({ profile: { email, phone, smsOptOut, hasPassword } }) {
  const form = useSingleFieldForm(PASSWORD_FIELD);
  const passwordSignIn = useSignInStart('/v1/auth/password');
  const { data: methods } = useSignInMethods();

  return (
    <FormScreen
      overline="Security"
      title="Confirm it’s you"
      description="It’s been a while since you signed in, so we check before this change."
    >
      {hasPassword && (
        <SingleFieldForm
          form={form}
          submitLabel="Confirm"
          onSubmit={({ password }) => passwordSignIn.mutateAsync({ email, password })}
        />
      )}
      <SendCodeButton
        label="Email me a code"
        icon="mail-outline"
        tone={hasPassword ? 'surface' : 'accent'}
        path="/v1/auth/email"
        fields={{ email }}
      />
      {Boolean(phone) && !smsOptOut && methods?.hasTexts && (
        <SendCodeButton
          label="Text me a code"
          icon="call-outline"
          tone="surface"
          path="/v1/auth/phone"
          fields={{ phone }}
        />
      )}
    </FormScreen>
  );
}

/** Shows `children` after a recent sign-in. They stay mounted meanwhile, and so keep typed text. */
export function RecentSignInGate({ profile, children }) {
  const query = useCurrentAuthSession();
  const isOpen = query.data?.hasRecentSignIn ?? false;
  const gate = query.data ? (
    <ReauthenticationScreen profile={profile} />
  ) : (
    <QueryFallbackScreen query={query} />
  );

  return (
    <>
      {!isOpen && gate}
      <View style={{ flex: 1, display: isOpen ? 'flex' : 'none' }}>{children}</View>
    </>
  );
}
