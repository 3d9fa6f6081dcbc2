import { View } from 'react-native';
import { Columns } from '../../../components/ui/Columns';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { FieldError } from '../../../components/ui/FieldError';
import { Text } from '../../../components/ui/Text';
import { completeSchedule, moveDraftStart } from '../drafts';

export function StartFields({ draft, onChange }) {
  const { fields, errors, warnings } = draft;
  const changeStart = (changes) => onChange(moveDraftStart(fields, changes));
  return (
    <Columns>
      <DateTimeField
        mode="date"
        label="Date"
        value={fields.startDate}
        error={errors.startDate}
        onChange={(startDate) => changeStart({ startDate })}
      />
      <DateTimeField
        mode="time"
        label="Starts"
        value={completeSchedule(fields).startTime}
        error={warnings.includes('TIME_NOT_FOUND') ? 'No time found, so it’s all day' : undefined}
        onChange={(startTime) => changeStart({ startTime })}
      />
    </Columns>
  );
}

export function EndFields({ draft: { fields, errors }, onChange }) {
  const schedule = completeSchedule(fields);
  return (
    <View className="gap-1.5">
      <Columns>
        <DateTimeField
          mode="date"
          label="End date"
          value={schedule.endDate}
          onChange={(endDate) => onChange({ endDate })}
        />
        {!fields.allDay && (
          <DateTimeField
            mode="time"
            label="Ends"
            value={schedule.endTime}
            onChange={(endTime) => onChange({ endTime })}
          />
        )}
      </Columns>
      {!fields.allDay && !fields.endTime && (
        <Text variant="caption" color="text-muted" className="px-1">
          No end time was given, so this is a guess.
        </Text>
      )}
      <FieldError message={errors.end} />
    </View>
  );
}
