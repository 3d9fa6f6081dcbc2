import { View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { useToday } from '../../../lib/useNow';
import { getYearRange } from '../ranges';

/** Moving one end past the other moves both, so the range is always valid. */
function RangeFields({ range: { fromDate, toDate }, onChange }) {
  return (
    <View className="flex-row gap-3">
      <DateTimeField
        mode="date"
        label="From"
        className="flex-1"
        value={fromDate}
        onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
      />
      <DateTimeField
        mode="date"
        label="To"
        className="flex-1"
        value={toDate}
        onChange={(date) => onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date })}
      />
    </View>
  );
}

/** `selection` is `{ preset, range }`. A custom range starts as `shownRange`. */
export function RangePicker({ selection, shownRange, onChange }) {
  const yearRange = getYearRange(useToday());
  const options = [
    { preset: 'term', label: 'This term' },
    { preset: 'year', label: 'This year', range: yearRange },
    { preset: 'custom', label: 'Pick dates', range: shownRange ?? yearRange },
  ];

  return (
    <>
      <ChipGroup label="Period">
        {options.map(({ label, ...option }) => (
          <Chip
            key={option.preset}
            label={label}
            isSelected={option.preset === selection.preset}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      {selection.preset === 'custom' && (
        <RangeFields
          range={selection.range}
          onChange={(range) => onChange({ ...selection, range })}
        />
      )}
    </>
  );
}
