import { Banner } from '../../../components/ui/Banner';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { countDaysBetween } from '../../../lib/dates';
import { useToday } from '../../../lib/useNow';
import { useEditorState } from '../editorStore';

// In a longer occurrence, endDate was probably meant as the last date of the series.
const MAX_USUAL_DAY_COUNT = 7;

function isPastEvent(fields, today) {
  const { endDate } = fields.agendaSessions.at(-1) ?? fields;
  return !fields.rrule && endDate < today;
}

function getWarning({ baseEvent, baseFields, fields, scope }, today) {
  if (isPastEvent(fields, today) && !(baseEvent && isPastEvent(baseFields, today))) {
    return 'This date has passed, so it won’t show in anyone’s feed.';
  }
  const dayCount = countDaysBetween(fields.startDate, fields.endDate) + 1;
  if (fields.rrule && scope !== 'this' && dayCount > MAX_USUAL_DAY_COUNT) {
    return `Each time it repeats, this will last ${dayCount} days. If you meant the last date, set that in the repeat instead.`;
  }
  return null;
}

/** Points out a schedule that is valid but probably not intended. */
export function ScheduleWarning() {
  const today = useToday();
  const warning = useEditorState((state) => getWarning(state, today));
  useAnnouncement(warning);
  return warning && <Banner icon="time-outline" message={warning} />;
}
