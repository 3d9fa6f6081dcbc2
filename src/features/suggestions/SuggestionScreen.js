import { useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { GuestScreen } from './components/GuestScreen';
import { SuggestionDetail } from './components/SuggestionDetail';

export function SuggestionScreen() {
  const { suggestionId } = useLocalSearchParams();
  if (useAccount().isGuest) return <GuestScreen />;
  return <SuggestionDetail suggestionId={suggestionId} />;
}
