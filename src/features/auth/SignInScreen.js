import { View } from 'react-native';
import { useSessionState } from '../../api/SessionProvider';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useLayout } from '../../theme/useLayout';
import { LegalLinks } from './components/LegalLinks';
import { MethodButtons } from './components/MethodButtons';
import { SignInHero, SignInSidePanel } from './components/SignInHero';
import { useContinueAsGuest } from './useLeaveAuthFlow';

function SignInOptions() {
  const wasExpired = useSessionState((state) => state.wasExpired);
  const continueAsGuest = useContinueAsGuest();

  return (
    <View className="grow justify-center gap-3">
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
    </View>
  );
}

export function SignInScreen() {
  const { isSplit } = useLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {isSplit && <SignInSidePanel />}
      <View className={isSplit ? 'w-[480px] px-8' : 'flex-1'}>
        <Screen hero={!isSplit && <SignInHero />}>
          <SignInOptions />
        </Screen>
      </View>
    </View>
  );
}
