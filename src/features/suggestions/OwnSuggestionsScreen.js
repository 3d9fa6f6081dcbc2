import { router } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useOwnSuggestions } from './api';
import { SuggestionSignInScreen } from './components/SuggestionSignInScreen';
import { SuggestionListScreen } from './components/SuggestionListScreen';

function OwnSuggestionList() {
  const list = useOwnSuggestions();
  return (
    <SuggestionListScreen
      isOwnList
      list={list}
      header={
        <>
          <ScreenHeader overline="Account" title="Your suggestions" />
          <OfflineBar updatedAt={list.query.dataUpdatedAt} />
        </>
      }
      emptyState={
        <EmptyState
          icon="git-compare"
          title="No suggestions yet"
          message="If one of your chapter’s events needs a fix, open it and tap Suggest a change."
        >
          <Button label="See events" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      }
    />
  );
}

export function OwnSuggestionsScreen() {
  return useAccount().isGuest ? <SuggestionSignInScreen /> : <OwnSuggestionList />;
}
