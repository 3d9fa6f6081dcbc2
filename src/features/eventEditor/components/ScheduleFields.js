import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { DateTimePill } from '../../../components/ui/DateTimeField';
import { FieldError } from '../../../components/ui/FieldError';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { RepeatRow } from '../../recurrence/components/RepeatRow';
import { useChangeFields, useEditorState } from '../editorStore';
import { moveStart, switchAllDay } from '../eventFields';

function selectSchedule({
  fields: { allDay, startDate, startTime, endDate, endTime, timeZone, rrule },
}) {
  return { allDay, startDate, startTime, endDate, endTime, timeZone, rrule };
}

function DateTimeRow({ title, name, date, time, onDateChange, onTimeChange }) {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5 px-4 py-3.5">
      <Text variant="headline" className="grow">
        {title}
      </Text>
      <DateTimePill mode="date" label={`${name} date`} value={date} onChange={onDateChange} />
      {time && (
        <DateTimePill mode="time" label={`${name} time`} value={time} onChange={onTimeChange} />
      )}
    </View>
  );
}

export function ScheduleFields() {
  const schedule = useEditorState(selectSchedule);
  const error = useEditorState(({ errors }) => errors.schedule);
  const changeFields = useChangeFields();
  const changeSchedule = (changes) => changeFields(changes, 'schedule');
  const { allDay } = schedule;

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="All day"
          isOn={allDay}
          onChange={(isOn) => changeSchedule(switchAllDay(schedule, isOn))}
        />
        <DateTimeRow
          title="Starts"
          name="Start"
          date={schedule.startDate}
          time={allDay ? null : schedule.startTime}
          onDateChange={(startDate) => changeSchedule(moveStart(schedule, { startDate }))}
          onTimeChange={(startTime) => changeSchedule(moveStart(schedule, { startTime }))}
        />
        <DateTimeRow
          title="Ends"
          name="End"
          date={schedule.endDate}
          time={allDay ? null : schedule.endTime}
          onDateChange={(endDate) => changeSchedule({ endDate })}
          onTimeChange={(endTime) => changeSchedule({ endTime })}
        />
        <RepeatRow
          rrule={schedule.rrule}
          startDate={schedule.startDate}
          timeZone={schedule.timeZone}
          onChange={(rrule) => changeSchedule({ rrule })}
        />
      </RowGroup>
      <FieldError message={error} />
    </>
  );
}
