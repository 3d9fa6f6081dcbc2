import { useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { SuggestionSignInScreen } from './components/SuggestionSignInScreen';
import { SuggestionDetail } from './components/SuggestionDetail';

export function SuggestionScreen() {
  const { suggestionId } = useLocalSearchParams();
  if (useAccount().isGuest) return <SuggestionSignInScreen />;
  return <SuggestionDetail suggestionId={suggestionId} />;
}
