import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { RowGroupItem } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { PagedListScreen } from '../../../components/ui/PagedListScreen';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { Touchable } from '../../../components/ui/Touchable';
import { getGroupEdges } from '../../../lib/collections';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { useNow } from '../../../lib/useNow';
import { useLayout } from '../../../theme/useLayout';
import { formatAge, formatSuggestionSummary, getStatusBadge } from '../labels';

function SuggestionRow({ suggestion, isOwnList }) {
  const { eventTitle, authorName, calendarName, createdAt } = suggestion;
  const { isCompact } = useLayout();
  const badge = getStatusBadge(suggestion, isOwnList);
  const summary = formatSuggestionSummary(suggestion);
  const byline = joinDetails(isOwnList ? calendarName : authorName, formatAge(createdAt, useNow()));

  return (
    <Touchable
      label={joinPhrases([eventTitle, summary, byline, badge?.label])}
      className="flex-row items-center gap-3 px-4 py-3.5"
      onPress={() => router.push(`/suggestions/${suggestion.id}`)}
    >
      {!isOwnList && !isCompact && <Avatar name={authorName} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="headline" className="shrink">
            {eventTitle}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="caption">{summary}</Text>
        <Text variant="caption" color="text-muted">
          {byline}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

/** `list` is a `usePagedQuery` of suggestions. Other props go to the list screen. */
export function SuggestionListScreen({ list: { query, items }, isOwnList = false, ...props }) {
  const renderRow = ({ item, index }) => (
    <RowGroupItem {...getGroupEdges(items, index)}>
      <SuggestionRow suggestion={item} isOwnList={isOwnList} />
    </RowGroupItem>
  );

  return (
    <PagedListScreen
      query={query}
      topBar={<TopBar />}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      {...props}
    />
  );
}
