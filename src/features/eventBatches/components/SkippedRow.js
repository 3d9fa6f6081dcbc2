import { View } from 'react-native';
import { RowGroupItem } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/Section';
import { SKIP_REASONS } from '../labels';

export function SkippedRow({ row: { entry, isFirst, isLast } }) {
  return (
    <View className="gap-3">
      {isFirst && <SectionTitle>Left out</SectionTitle>}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          accessible
          title={entry.sourceText || 'Untitled entry'}
          subtitle={SKIP_REASONS[entry.reason]}
          leading={<Icon name="remove-circle-outline" size={22} color="text-muted" />}
        />
      </RowGroupItem>
    </View>
  );
}
