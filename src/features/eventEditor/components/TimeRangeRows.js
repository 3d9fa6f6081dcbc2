import { View } from 'react-native';
import { Divider } from '../../../components/ui/Card';
import { DateTimePill } from '../../../components/ui/DateTimeField';
import { Text } from '../../../components/ui/Text';
import { moveStart } from '../eventFields';

function DateTimeRow({ title, name, date, time, onDateChange, onTimeChange }) {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5 px-4 py-3.5">
      <Text variant="headline" className="grow">
        {title}
      </Text>
      <View className="shrink flex-row flex-wrap gap-1.5">
        <DateTimePill mode="date" label={`${name} date`} value={date} onChange={onDateChange} />
        {time && (
          <DateTimePill mode="time" label={`${name} time`} value={time} onChange={onTimeChange} />
        )}
      </View>
    </View>
  );
}

/** The Starts and Ends rows of a RowGroup. `onChange` receives the changed fields of `schedule`. */
export function TimeRangeRows({ schedule, onChange }) {
  return (
    <>
      <DateTimeRow
        title="Starts"
        name="Start"
        date={schedule.startDate}
        time={schedule.allDay ? null : schedule.startTime}
        onDateChange={(startDate) => onChange(moveStart(schedule, { startDate }))}
        onTimeChange={(startTime) => onChange(moveStart(schedule, { startTime }))}
      />
      <Divider />
      <DateTimeRow
        title="Ends"
        name="End"
        date={schedule.endDate}
        time={schedule.allDay ? null : schedule.endTime}
        onDateChange={(endDate) => onChange({ endDate })}
        onTimeChange={(endTime) => onChange({ endTime })}
      />
    </>
  );
}
