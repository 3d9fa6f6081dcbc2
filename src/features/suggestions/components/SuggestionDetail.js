import { router } from 'expo-router';
import { useAccount } from '../../../api/SessionProvider';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { navigateBack } from '../../../lib/navigation';
import { joinDetails } from '../../../lib/text';
import { useNow } from '../../../lib/useNow';
import { useHasPermission } from '../../currentUser/api';
import { useSuggestion } from '../api';
import { formatAge, formatScope } from '../labels';
import { ApplicationPreview } from './ApplicationPreview';
import { ReviewBar } from './ReviewBar';
import { StatusBanner } from './StatusBanner';
import { SuggestedChanges } from './SuggestedChanges';
import { WithdrawButton } from './WithdrawButton';

function AuthorCard({ suggestion: { authorName, createdAt, note } }) {
  const age = formatAge(createdAt, useNow());
  return (
    <RowGroup>
      <ListRow leading={<Avatar name={authorName} />} title={authorName} subtitle={age} />
      {note !== '' && (
        <Text selectable className="px-4 py-3.5">
          {note}
        </Text>
      )}
    </RowGroup>
  );
}

function MissingSuggestionScreen() {
  return (
    <NoticeScreen
      isAnnounced
      icon="git-compare"
      title="This suggestion is gone"
      message="It was withdrawn, its event was deleted, or you can no longer see it."
      actionLabel="Go back"
      onAction={navigateBack}
    />
  );
}

export function SuggestionDetail({ suggestionId }) {
  const { userId } = useAccount();
  const query = useSuggestion(suggestionId);
  const suggestion = query.data;
  const isReviewer = useHasPermission(suggestion?.calendarId, 'reviewSuggestions');
  if (query.error?.code === 'NOT_FOUND') return <MissingSuggestionScreen />;
  if (!suggestion) return <QueryFallbackScreen query={query} />;

  const isOpen = suggestion.status === 'open';
  const topBar = (
    <TopBar>
      {suggestion.firstOccurrenceId && (
        <Button
          label="See event"
          icon="calendar-outline"
          size="medium"
          tone="surface"
          onPress={() => router.push(`/occurrences/${suggestion.firstOccurrenceId}`)}
        />
      )}
    </TopBar>
  );
  const actions = (
    <>
      {isReviewer && <ReviewBar suggestion={suggestion} />}
      {suggestion.authorId === userId && <WithdrawButton suggestion={suggestion} />}
    </>
  );

  return (
    <Screen topBar={topBar} footer={isOpen && actions} onRefresh={query.refetch}>
      <ScreenHeader
        overline={joinDetails('Suggestion', formatScope(suggestion))}
        title={suggestion.eventTitle}
      />
      {isOpen && (
        <OfflineBar
          message={`You’re offline. ${isReviewer ? 'Review' : 'Withdraw'} this once you’re back online.`}
        />
      )}
      <StatusBanner suggestion={suggestion} isReviewer={isReviewer} />
      <AuthorCard suggestion={suggestion} />
      <SuggestedChanges suggestion={suggestion} />
      {isOpen && isReviewer && !suggestion.isStale && (
        <ApplicationPreview suggestion={suggestion} />
      )}
    </Screen>
  );
}
