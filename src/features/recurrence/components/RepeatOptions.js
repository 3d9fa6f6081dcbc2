import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { DateTimePill } from '../../../components/ui/DateTimeField';
import { Field } from '../../../components/ui/Field';
import { ListRow } from '../../../components/ui/ListRow';
import { Stepper } from '../../../components/ui/Stepper';
import { toggleItem } from '../../../lib/collections';
import { addMonthsToDate, formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import {
  FREQUENCY_UNITS,
  getWeekdayPattern,
  MONTH_NAMES,
  ORDINAL_NAMES,
  WEEKDAY_NAMES,
} from '../repeat';

const MAX_INTERVAL = 99;
const MAX_COUNT = 730;
const DEFAULT_COUNT = 10;
const DEFAULT_TERM_MONTH_COUNT = 6;

const WEEKDAY_OPTIONS = Object.entries(WEEKDAY_NAMES).map(([value, name]) => ({
  value,
  label: name.slice(0, 2),
  accessibilityLabel: name,
}));
const ORDINAL_OPTIONS = [...ORDINAL_NAMES].map(([value, label]) => ({ value, label }));
const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

/** Ignores a press that would select fewer than `minCount` or more than `maxCount` options. */
function MultipleChoice({
  label,
  options,
  values,
  minCount = 1,
  maxCount = options.length,
  onChange,
}) {
  function toggleValue(value) {
    const nextValues = toggleItem(values, value);
    if (nextValues.length >= minCount && nextValues.length <= maxCount) onChange(nextValues);
  }

  return (
    <Field label={label}>
      <ChipGroup role="group" label={label}>
        {options.map(({ value, ...labels }) => (
          <Chip
            key={value}
            role="checkbox"
            {...labels}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function IntervalOption({ repeat: { frequency, interval }, onChange }) {
  const unit = FREQUENCY_UNITS[frequency];
  return (
    <RowGroup>
      <ListRow
        title={`Every ${interval === 1 ? unit : formatCount(interval, unit)}`}
        trailing={
          <Stepper
            value={interval}
            min={1}
            max={MAX_INTERVAL}
            decreaseLabel="Repeat more often"
            increaseLabel="Repeat less often"
            onChange={(value) => onChange({ interval: value })}
          />
        }
      />
    </RowGroup>
  );
}

export function DayOptions({ repeat: { frequency, weekdays, ordinals }, startDate, onChange }) {
  const startPattern = getWeekdayPattern(startDate);
  const isByWeekday = ordinals.length > 0;

  function selectByWeekday() {
    if (!isByWeekday) onChange(startPattern);
  }

  return (
    <>
      {frequency === 'MONTHLY' && (
        <ChipGroup label="Monthly pattern">
          <Chip label="By weekday" isSelected={isByWeekday} onPress={selectByWeekday} />
          <Chip
            label={`On the ${formatDate(startDate, 'do')}`}
            isSelected={!isByWeekday}
            onPress={() => onChange({ weekdays: [], ordinals: [] })}
          />
        </ChipGroup>
      )}
      {isByWeekday && (
        <MultipleChoice
          label="Weeks of the month"
          options={ORDINAL_OPTIONS}
          values={ordinals}
          onChange={(values) => onChange({ ordinals: values })}
        />
      )}
      {(isByWeekday || frequency === 'WEEKLY') && (
        <MultipleChoice
          label="Days"
          options={WEEKDAY_OPTIONS}
          values={weekdays.length > 0 ? weekdays : startPattern.weekdays}
          onChange={(values) => onChange({ weekdays: values })}
        />
      )}
    </>
  );
}

export function SkippedMonthOptions({ repeat: { skippedMonths }, onChange }) {
  const [isExpanded, setIsExpanded] = useState(skippedMonths.length > 0);
  if (!isExpanded) {
    return (
      <Button
        label="Skip some months"
        icon="add"
        size="small"
        tone="surface"
        className="self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <MultipleChoice
      label="Months to skip"
      options={MONTH_OPTIONS}
      values={skippedMonths}
      minCount={0}
      maxCount={11}
      onChange={(values) => onChange({ skippedMonths: values })}
    />
  );
}

export function EndOptions({ repeat: { untilDate, count }, startDate, onChange }) {
  const defaultUntilDate = addMonthsToDate(startDate, DEFAULT_TERM_MONTH_COUNT);
  const setEnd = (end) => onChange({ untilDate: null, count: null, ...end });

  return (
    <>
      <Field label="Ends">
        <ChipGroup label="Ends">
          <Chip label="Never" isSelected={!untilDate && !count} onPress={() => setEnd({})} />
          <Chip
            label="On a date"
            isSelected={untilDate !== null}
            onPress={() => setEnd({ untilDate: untilDate ?? defaultUntilDate })}
          />
          <Chip
            label="After a set number"
            isSelected={count !== null}
            onPress={() => setEnd({ count: count ?? DEFAULT_COUNT })}
          />
        </ChipGroup>
      </Field>
      {untilDate !== null && (
        <RowGroup>
          <ListRow
            title="Last date"
            trailing={
              <DateTimePill
                mode="date"
                label="Last date"
                value={untilDate}
                onChange={(date) => setEnd({ untilDate: date })}
              />
            }
          />
        </RowGroup>
      )}
      {count !== null && (
        <RowGroup>
          <ListRow
            title={formatCount(count, 'time')}
            trailing={
              <Stepper
                value={count}
                min={1}
                max={MAX_COUNT}
                decreaseLabel="Fewer times"
                increaseLabel="More times"
                onChange={(value) => setEnd({ count: value })}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
