import { View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { formatDate, formatDateWithYear, formatTime } from '../../lib/dates';
import { Field, FieldBox } from './Field';
import { Text } from './Text';

/** A labelled field for the platform's picker. `mode` is "date" or "time"; `value` may be null. */
export function DateTimeField({ mode, label, value, error, onChange, className }) {
  const { DateTimeInput } = useAdapters();
  const formatValue = mode === 'time' ? formatTime : (date) => formatDate(date, 'MMM d, yyyy');
  const text = value ? formatValue(value) : `Pick a ${mode}`;

  return (
    <Field label={label} error={error} className={className}>
      <DateTimeInput mode={mode} value={value} label={`${label}, ${text}`} onChange={onChange}>
        <FieldBox hasError={Boolean(error)} className="px-3.5 py-2">
          <Text color={value ? 'text' : 'text-muted'} className="shrink">
            {text}
          </Text>
        </FieldBox>
      </DateTimeInput>
    </Field>
  );
}

/** The compact form of DateTimeField, for the end of a row. */
export function DateTimePill({ mode, label, value, onChange }) {
  const { DateTimeInput } = useAdapters();
  const text = mode === 'time' ? formatTime(value) : formatDateWithYear(value, 'EEE, MMM d');

  return (
    <DateTimeInput mode={mode} value={value} label={`${text}, ${label}`} onChange={onChange}>
      <View className="min-h-[36px] min-w-[86px] items-center justify-center rounded-full bg-surface-muted px-3.5 py-1">
        <Text variant="caption" weight="semibold">
          {text}
        </Text>
      </View>
    </DateTimeInput>
  );
}
