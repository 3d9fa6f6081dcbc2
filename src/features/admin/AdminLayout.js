import { Stack } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { EmptyStateScreen } from '../../components/ui/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { useStackOptions } from '../../components/ui/useStackOptions';
import { useProfile } from '../currentUser/api';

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
  if (isGuest) return <SignInPromptScreen {...REFUSAL} />;
  return query.data ? <EmptyStateScreen {...REFUSAL} /> : <QueryFallbackScreen query={query} />;
}
