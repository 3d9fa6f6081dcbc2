import { formatDateWithYear } from '../../lib/dates';
import { formatCount, formatList } from '../../lib/text';

const MAX_LISTED_DATE_COUNT = 4;

/** Returns the `requestConfirmation` options for the `droppedDates` of an update preview. */
export function createDropConfirmation(droppedDates) {
  const dates = droppedDates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map(({ startDate, participantCount }) => {
      const people = formatCount(participantCount, 'person', 'people');
      return `${formatDateWithYear(startDate, 'MMM d')} (${people})`;
    });
  if (droppedDates.length > dates.length) dates.push(`${droppedDates.length - dates.length} more`);

  return {
    title: `This cancels ${formatCount(droppedDates.length, 'date')}`,
    message: `The new schedule leaves out dates that people answered or saved: ${formatList(dates)}. They’ll show as cancelled, and the answers are kept.`,
    confirmLabel: 'Publish anyway',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  };
}
