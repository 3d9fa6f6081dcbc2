import { router } from 'expo-router';
import { useSession, useSessionState } from '../../api/SessionProvider';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SignInHero } from './components/SignInHero';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

export function SignInScreen() {
  const session = useSession();
  const wasExpired = useSessionState((state) => state.wasExpired);
  const leaveAuthFlow = useLeaveAuthFlow();

  async function continueAsGuest() {
    await session.continueAsGuest();
    leaveAuthFlow();
  }

  return (
    <Screen hero={<SignInHero />}>
      {wasExpired && (
        <Banner
          icon="time-outline"
          title="You were signed out"
          message="Sign in again. Your drafts and unsent answers are still here."
        />
      )}
      <Button
        label="Continue with email"
        icon="mail-outline"
        onPress={() => router.push('/sign-in/password')}
      />
      <Button label="Continue as guest" tone="plain" onPress={continueAsGuest} />
    </Screen>
  );
}
