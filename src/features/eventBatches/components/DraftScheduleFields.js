import { View } from 'react-native';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { FieldError } from '../../../components/ui/FieldError';
import { Text } from '../../../components/ui/Text';
import { completeSchedule, moveDraftStart } from '../drafts';

export function StartFields({ draft, onChange }) {
  const { fields, errors, warnings } = draft;
  const changeStart = (changes) => onChange(moveDraftStart(fields, changes));
  return (
    <View className="flex-row gap-3">
      <DateTimeField
        mode="date"
        label="Date"
        value={fields.startDate}
        error={errors.startDate}
        className="flex-[4]"
        onChange={(startDate) => changeStart({ startDate })}
      />
      <DateTimeField
        mode="time"
        label="Starts"
        value={completeSchedule(fields).startTime}
        error={warnings.includes('TIME_NOT_FOUND') ? 'No time found' : undefined}
        className="flex-[3]"
        onChange={(startTime) => changeStart({ startTime })}
      />
    </View>
  );
}

export function EndFields({ draft: { fields, errors }, onChange }) {
  const schedule = completeSchedule(fields);
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <DateTimeField
          mode="date"
          label="End date"
          value={schedule.endDate}
          className="flex-[4]"
          onChange={(endDate) => onChange({ endDate })}
        />
        <View className="flex-[3]">
          {!fields.allDay && (
            <DateTimeField
              mode="time"
              label="Ends"
              value={schedule.endTime}
              onChange={(endTime) => onChange({ endTime })}
            />
          )}
        </View>
      </View>
      {!fields.allDay && !fields.endTime && (
        <Text variant="caption" color="text-muted" className="px-1">
          No end time was given, so this is a guess.
        </Text>
      )}
      <FieldError message={errors.end} />
    </View>
  );
}
