import { RowGroup } from '../../../components/ui/Card';
import { DateTimePill } from '../../../components/ui/DateTimeField';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { TimeZoneRow } from '../../../components/ui/TimeZoneRow';
import { RepeatRow } from '../../recurrence/components/RepeatRow';
import { moveRuleStart } from '../../recurrence/repeat';
import { useEditorActions, useEditorState } from '../editorStore';
import { moveAgendaSessions, switchAllDay } from '../eventFields';
import { checkTimeRange } from '../validation';
import { TimeRangeRows } from './TimeRangeRows';

function selectSchedule({
  fields: { allDay, startDate, startTime, endDate, endTime, timeZone, rrule },
}) {
  return { allDay, startDate, startTime, endDate, endTime, timeZone, rrule };
}

function FirstDayRow({ sessions, onChange }) {
  return (
    <ListRow
      title="First day"
      subtitle="Moves every session"
      trailing={
        <DateTimePill
          mode="date"
          label="First day"
          value={sessions[0].startDate}
          onChange={(date) => onChange({ agendaSessions: moveAgendaSessions(sessions, date) })}
        />
      }
    />
  );
}

export function ScheduleFields({ canRepeat }) {
  const schedule = useEditorState(selectSchedule);
  const sessions = useEditorState(({ fields }) => fields.agendaSessions);
  const error = useEditorState(({ fields, errors }) => errors.schedule ?? checkTimeRange(fields));
  const { changeFields } = useEditorActions();
  const changeSchedule = (changes) => changeFields(changes, 'schedule');
  const { allDay, startDate, timeZone, rrule } = schedule;
  const isItinerary = sessions.length > 0;

  function changeTimes(changes) {
    const movedRule = moveRuleStart(rrule, startDate, changes.startDate ?? startDate);
    changeSchedule(canRepeat ? { ...changes, rrule: movedRule } : changes);
  }

  return (
    <>
      <RowGroup>
        {isItinerary && <FirstDayRow sessions={sessions} onChange={changeSchedule} />}
        {!isItinerary && (
          <SwitchRow
            title="All day"
            isOn={allDay}
            onChange={(isOn) => changeSchedule(switchAllDay(schedule, isOn))}
          />
        )}
        {!isItinerary && <TimeRangeRows schedule={schedule} onChange={changeTimes} />}
        {/* A merge can combine one editor's sessions with another's rule. */}
        {canRepeat && (!isItinerary || rrule !== null) && (
          <RepeatRow
            rrule={rrule}
            startDate={startDate}
            timeZone={timeZone}
            onChange={(value) => changeSchedule({ rrule: value })}
          />
        )}
        {(isItinerary || !allDay) && (
          <TimeZoneRow
            hint="Where the event takes place"
            timeZone={timeZone}
            onChange={(value) => changeSchedule({ timeZone: value })}
          />
        )}
      </RowGroup>
      <FieldError message={error} />
    </>
  );
}
