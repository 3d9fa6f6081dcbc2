import { Stack } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useStackOptions } from '../../components/ui/useStackOptions';
import { useProfile } from '../currentUser/api';
import { SignInPrompt } from '../currentUser/components/SignInPrompt';

const REFUSAL = {
  icon: 'lock-closed',
  title: 'For Trestle’s admins',
  message: 'Only a platform admin’s account can open the queue.',
};

export function AdminLayout() {
  const { isGuest } = useAccount();
  const query = useProfile();
  const stackOptions = useStackOptions();
  if (query.data?.isAdmin) return <Stack screenOptions={stackOptions} />;
  if (!isGuest && !query.data) return <QueryFallbackScreen query={query} />;

  return (
    <Screen topBar={<TopBar />}>
      {isGuest ? <SignInPrompt {...REFUSAL} /> : <EmptyState {...REFUSAL} />}
    </Screen>
  );
}
