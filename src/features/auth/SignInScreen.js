import { useSessionState } from '../../api/SessionProvider';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { LegalLinks } from './components/LegalLinks';
import { MethodButtons } from './components/MethodButtons';
import { SignInHero } from './components/SignInHero';
import { useContinueAsGuest } from './useLeaveAuthFlow';

export function SignInScreen() {
  const wasExpired = useSessionState((state) => state.wasExpired);
  const continueAsGuest = useContinueAsGuest();

  return (
    <Screen hero={<SignInHero />}>
      {wasExpired && (
        <Banner
          icon="time-outline"
          title="You were signed out"
          message="Sign in again. Your drafts and unsent answers are still here."
        />
      )}
      <MethodButtons />
      <Button label="Continue as guest" tone="plain" onPress={continueAsGuest} />
      <LegalLinks prefix="By continuing you agree to the" />
    </Screen>
  );
}
