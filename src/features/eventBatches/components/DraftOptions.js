import { View } from 'react-native';
import { Divider, RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { TimeZoneRow } from '../../../components/ui/TimeZoneRow';
import { formatDateWithYear } from '../../../lib/dates';
import { switchAllDay } from '../../eventEditor/eventFields';
import { RepeatRow } from '../../recurrence/components/RepeatRow';

const MAX_LISTED_DATE_COUNT = 6;

function describeDates(label, dates) {
  const names = dates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map((date) => formatDateWithYear(date, 'MMM d'));
  const unlistedCount = dates.length - names.length;
  return (
    dates.length > 0 &&
    `${label}: ${names.join(', ')}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`
  );
}

function groupExceptionDates({ excludedDates = [], overrides = [] }) {
  const listOverrideDates = (isCancelled) =>
    overrides
      .filter((override) => Boolean(override.isCancelled) === isCancelled)
      .map(({ recurrenceDate }) => recurrenceDate);
  return {
    excludedDates,
    changedDates: listOverrideDates(false),
    cancelledDates: listOverrideDates(true),
  };
}

function describeExceptions({ parsedDraft, fields }) {
  const { excludedDates, changedDates, cancelledDates } = groupExceptionDates(parsedDraft);
  const lines = [
    describeDates('Skipped', excludedDates),
    describeDates('Moved or changed', changedDates),
    describeDates('Cancelled', cancelledDates),
  ].filter(Boolean);

  const isRuleChanged =
    fields.rrule !== parsedDraft.rrule || fields.startDate !== parsedDraft.startDate;
  if (lines.length > 0 && isRuleChanged)
    lines.push('These apply only where the new repeat has the same date.');
  return lines.join('\n');
}

export function DraftOptions({ draft, onChange }) {
  const { fields } = draft;
  const { excludedDates, cancelledDates } = groupExceptionDates(draft.parsedDraft);
  const exceptions = fields.rrule && describeExceptions(draft);
  return (
    <View className="-mx-4 -mb-4">
      <Divider />
      <RowGroup>
        <SwitchRow
          title="All day"
          isOn={fields.allDay}
          onChange={(isOn) => onChange(switchAllDay(fields, isOn))}
        />
        {Boolean(fields.startDate) && (
          <RepeatRow
            rrule={fields.rrule}
            startDate={fields.startDate}
            timeZone={fields.timeZone}
            excludedDates={[...excludedDates, ...cancelledDates]}
            onChange={(rrule) => onChange({ rrule })}
          />
        )}
        {Boolean(exceptions) && <ListRow title="Exceptions" subtitle={exceptions} />}
        {!fields.allDay && (
          <TimeZoneRow
            hint="Where the event takes place"
            timeZone={fields.timeZone}
            onChange={(timeZone) => onChange({ timeZone })}
          />
        )}
        <SwitchRow
          title="Members only"
          isOn={fields.visibility === 'members'}
          onChange={(isOn) => onChange({ visibility: isOn ? 'members' : 'public' })}
        />
      </RowGroup>
    </View>
  );
}
