import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { EVENT_TYPES } from '../../occurrences/eventTypes';

export function TypeFilter({ selectedType, onChange }) {
  return (
    <ChipScroller label="Event type">
      <Chip label="All" isSelected={selectedType === null} onPress={() => onChange(null)} />
      {Object.entries(EVENT_TYPES).map(([type, { filterLabel }]) => (
        <Chip
          key={type}
          label={filterLabel}
          isSelected={type === selectedType}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipScroller>
  );
}
