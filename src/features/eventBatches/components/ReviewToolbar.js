import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipGroup } from '../../../components/ui/Chip';

const listSourceKeys = (drafts) => drafts.map(({ sourceKey }) => sourceKey);

/** `filterKeys` is fixed when the filter is chosen, so a draft stays in view while it is corrected. */
export function ReviewToolbar({ drafts, visibleDrafts, filterKeys, onFilter, onEdit }) {
  const flaggedDrafts = drafts.filter(
    ({ isComplete, warnings }) => !isComplete || warnings.length > 0,
  );
  const isAllSelected = visibleDrafts.every(
    ({ isSelected, isComplete }) => isSelected || !isComplete,
  );

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      {(flaggedDrafts.length > 0 || Boolean(filterKeys)) && (
        <ChipGroup label="Drafts to show">
          <Chip label="All" isSelected={!filterKeys} onPress={() => onFilter(null)} />
          <Chip
            label={`To check (${flaggedDrafts.length})`}
            isSelected={Boolean(filterKeys)}
            onPress={() => onFilter(new Set(listSourceKeys(flaggedDrafts)))}
          />
        </ChipGroup>
      )}
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        size="small"
        tone="surface"
        onPress={() => onEdit(listSourceKeys(visibleDrafts), { isSelected: !isAllSelected })}
      />
    </View>
  );
}
