import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Columns } from '../../../components/ui/Columns';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { useToday } from '../../../lib/useNow';
import { getYearRange } from '../ranges';

/** Moving one end past the other moves both, so the range is always valid. */
function RangeFields({ range: { fromDate, toDate }, onChange }) {
  return (
    <Columns>
      <DateTimeField
        mode="date"
        label="From"
        value={fromDate}
        onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
      />
      <DateTimeField
        mode="date"
        label="To"
        value={toDate}
        onChange={(date) => onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date })}
      />
    </Columns>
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
