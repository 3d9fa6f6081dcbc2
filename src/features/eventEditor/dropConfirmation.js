import { formatDateWithYear } from '../../lib/dates';
import { formatCount } from '../../lib/text';

const MAX_LISTED_DATE_COUNT = 4;

/** Returns the `requestConfirmation` options for the `droppedDates` of an update preview. */
export function createDropConfirmation(droppedDates) {
  const dates = droppedDates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map(({ startDate, participantCount }) => {
      const people = formatCount(participantCount, 'person', 'people');
      return `${formatDateWithYear(startDate, 'EEE, MMM d')} (${people})`;
    });
  if (droppedDates.length > dates.length)
    dates.push(`and ${droppedDates.length - dates.length} more`);

  return {
    title: `This cancels ${formatCount(droppedDates.length, 'date')}`,
    message: `Dates that people answered or saved will show as cancelled. RSVPs are kept.\n\n${dates.join('\n')}`,
    confirmLabel: 'Publish anyway',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  };
}
