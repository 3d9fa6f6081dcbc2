import { router } from 'expo-router';
import { View } from 'react-native';
import { RowGroupItem } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { describeChangedEvent } from '../labels';

function SectionHeading() {
  return (
    <View className="gap-1">
      <SectionTitle>Different in the file</SectionTitle>
      <Text variant="caption" color="text-muted" className="px-1">
        Importing again never changes an event. Open each one to update it.
      </Text>
    </View>
  );
}

export function ChangedEventRow({ row: { event, isFirst, isLast } }) {
  return (
    <View className={`gap-3 ${isLast ? 'pb-3' : 'pb-0'}`}>
      {isFirst && <SectionHeading />}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={event.title}
          subtitle={describeChangedEvent(event)}
          leading={<Icon name="warning" size={22} color="on-accent-container" />}
          onPress={() => router.push(`/occurrences/${event.occurrenceId}`)}
        />
      </RowGroupItem>
    </View>
  );
}
