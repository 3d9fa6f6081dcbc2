import { useAccount } from '../../api/SessionProvider';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SignInPrompt } from '../../components/ui/SignInPrompt';
import { TopBar } from '../../components/ui/TopBar';
import { useSubscriptions } from './api';
import { ExportSection } from './components/ExportSection';
import { SubscriptionSection } from './components/SubscriptionSection';

export function PhoneCalendarScreen() {
  const { isGuest } = useAccount();
  const { dataUpdatedAt } = useSubscriptions();

  return (
    <Screen topBar={<TopBar />}>
      <ScreenHeader overline="Profile" title="Phone calendar" />
      {isGuest ? (
        <SignInPrompt
          icon="calendar"
          title="Sign in to use your own calendar"
          message="With a free account, chapter events show up beside your other plans."
        />
      ) : (
        <>
          <OfflineBar updatedAt={dataUpdatedAt} />
          <ExportSection />
          <SubscriptionSection />
        </>
      )}
    </Screen>
  );
}
