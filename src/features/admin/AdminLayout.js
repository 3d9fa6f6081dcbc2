import { Stack } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { NoticeScreen } from '../../components/ui/NoticeScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { useStackOptions } from '../../components/ui/useStackOptions';
import { navigateBack } from '../../lib/navigation';
import { useProfile } from '../currentUser/api';

const REFUSAL = {
  icon: 'lock-closed',
  title: 'For Trestle’s admins',
  message: 'This needs an admin’s account.',
};

export function AdminLayout() {
  const { isGuest } = useAccount();
  const query = useProfile();
  const stackOptions = useStackOptions();
  if (query.data?.isAdmin) return <Stack screenOptions={stackOptions} />;
  if (isGuest) return <SignInPromptScreen {...REFUSAL} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <NoticeScreen {...REFUSAL} actionLabel="Go back" onAction={navigateBack} />;
}
