import { RowGroupItem } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { TopBar } from '../../../components/ui/TopBar';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { getGroupEdges } from '../../../lib/collections';
import { HOURS_KEY } from '../api';
import { EntryRow } from './EntryRow';

/** Lists the entries of `query`. With `onSelectEntry`, each is a button. */
export function EntryListScreen({
  query,
  emptyMessage,
  emptyAction,
  hasCalendarNames,
  onSelectEntry,
  ...props
}) {
  const entries = query.data ?? [];
  const emptyState = query.data ? (
    <EmptyState icon="time" title="No hours yet" message={emptyMessage}>
      {emptyAction}
    </EmptyState>
  ) : (
    <QueryFallback query={query} />
  );

  const renderEntry = ({ item: entry, index }) => (
    <RowGroupItem {...getGroupEdges(entries, index)}>
      <EntryRow entry={entry} hasCalendarName={hasCalendarNames} onSelect={onSelectEntry} />
    </RowGroupItem>
  );

  return (
    <ListScreen
      topBar={<TopBar />}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      emptyState={emptyState}
      onRefresh={useRefreshQueries(HOURS_KEY)}
      {...props}
    />
  );
}
