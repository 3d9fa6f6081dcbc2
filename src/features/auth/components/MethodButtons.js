import { router } from 'expo-router';
import { useAdapters } from '../../../adapters/context';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { SkeletonBlock } from '../../../components/ui/Skeleton';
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

/** Holds the space of the phone and platform buttons, so that the others do not move. */
function MethodPlaceholders() {
  const { providers } = useAdapters().platformSignIn;
  return ['phone', ...providers].map((method) => (
    <SkeletonBlock key={method} className="h-[52px] rounded-full" />
  ));
}

/** Offers only the methods that both the server and this build are configured for. */
export function MethodButtons() {
  const { data: methods, error, isPending, isFetching, refetch } = useSignInMethods();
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
      {isPending && <MethodPlaceholders />}
    </>
  );
}
