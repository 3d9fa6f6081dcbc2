import { useCallback } from 'react';
import { View } from 'react-native';
import { OCCURRENCES_KEY, PROFILE_KEY } from '../../../api/queryKeys';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { RowGroupItem } from '../../../components/ui/Card';
import { ListScreen } from '../../../components/ui/ListScreen';
import { SplitView } from '../../../components/ui/SplitView';
import { DayHeader } from '../../occurrences/components/DayHeader';
import { OccurrenceCard } from '../../occurrences/components/OccurrenceCard';
import { EventDetail } from './EventDetail';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * Day-grouped cards, with the selected event beside them on a wide window. `selection` comes from
 * `useDetailSelection`; other props go to ListScreen.
 */
export function OccurrenceListScreen({
  rows,
  selection: { selectedId, openDetail, resetSelection },
  ...props
}) {
  const refreshQueries = useRefreshQueries(OCCURRENCES_KEY, PROFILE_KEY);

  const renderRow = useCallback(
    ({ item: row, index }) =>
      row.type === 'day' ? (
        <View className={`pb-3 ${index === 0 ? 'pt-2' : 'pt-5'}`}>
          <DayHeader date={row.date} note={row.note} />
        </View>
      ) : (
        <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
          <OccurrenceCard
            occurrence={row.occurrence}
            headerDate={row.date}
            isSelected={row.key === selectedId}
            onOpen={openDetail}
          />
        </RowGroupItem>
      ),
    [selectedId, openDetail],
  );

  return (
    <SplitView
      detail={
        selectedId && (
          <EventDetail key={selectedId} occurrenceId={selectedId} onDeleted={resetSelection} />
        )
      }
    >
      <ListScreen
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        onRefresh={refreshQueries}
        {...props}
      />
    </SplitView>
  );
}
