import { router } from 'expo-router';
import { useAdapters } from '../../../adapters/context';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { usePlatformSignIn, useSignInMethods } from '../api';
import { getAuthErrorMessage } from '../messages';
import { useLeaveAuthFlow } from '../useLeaveAuthFlow';

function PlatformButtons({ serverProviders }) {
  const { providers, AppleButton } = useAdapters().platformSignIn;
  const signIn = usePlatformSignIn({ onComplete: useLeaveAuthFlow() });
  const pendingProvider = signIn.isPending ? signIn.variables : null;
  const isOffered = (provider) =>
    providers.includes(provider) && serverProviders.includes(provider);

  function startSignIn(provider) {
    if (!signIn.isPending) signIn.mutate(provider);
  }

  // Apple's own button cannot show progress.
  const appleButton =
    pendingProvider === 'apple' ? (
      <Button label="Continue with Apple" tone="surface" isLoading />
    ) : (
      <AppleButton onPress={() => startSignIn('apple')} />
    );

  return (
    <>
      {isOffered('apple') && appleButton}
      {isOffered('google') && (
        <Button
          label="Continue with Google"
          icon="logo-google"
          tone="surface"
          isLoading={pendingProvider === 'google'}
          onPress={() => startSignIn('google')}
        />
      )}
      <FieldError message={getAuthErrorMessage(signIn.error)} />
    </>
  );
}

/** Offers only the methods that both the server and this build are configured for. */
export function MethodButtons() {
  const { data: methods, error, isFetching, refetch } = useSignInMethods();
  return (
    <>
      {error && (
        <Banner
          icon="cloud-offline-outline"
          title="We can’t reach Trestle"
          message="Check your connection and try again. You can still browse as a guest."
        >
          <Button
            label="Retry"
            size="small"
            tone="surface"
            isLoading={isFetching}
            onPress={() => refetch()}
          />
        </Banner>
      )}
      <Button
        label="Continue with email"
        icon="mail-outline"
        onPress={() => router.push('/sign-in/email')}
      />
      {methods?.hasTexts && (
        <Button
          label="Continue with phone"
          icon="call-outline"
          tone="surface"
          onPress={() => router.push('/sign-in/phone')}
        />
      )}
      {methods && <PlatformButtons serverProviders={methods.providers} />}
    </>
  );
}
