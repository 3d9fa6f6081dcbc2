import { formatDateWithYear } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { describeRule } from '../recurrence/describeRule';
import { createDropConfirmation } from './dropConfirmation';

const BUTTON_LABELS = { confirmLabel: 'Publish anyway', cancelLabel: 'Keep editing' };

const VISIBILITY_CONFIRMATION = {
  ...BUTTON_LABELS,
  title: 'This hides some public dates',
  message:
    'Members only is on here but off for other dates of this event. With your changes, they become members-only too.',
};

function createRuleConfirmation(retainedRules) {
  const lines = retainedRules.map(({ nextDate, rrule }) =>
    joinDetails(`From ${formatDateWithYear(nextDate, 'MMM d')}`, describeRule(rrule)),
  );
  return {
    ...BUTTON_LABELS,
    title: 'Some dates won’t move',
    message: `These dates follow their own schedule. To change it, open one of them and edit it.\n\n${lines.join('\n')}`,
  };
}

/** Lists the `requestConfirmation` options for what an update preview warns of. */
export function listUpdateConfirmations({ hidesPublicDates, retainedRules = [], droppedDates }) {
  return [
    hidesPublicDates && VISIBILITY_CONFIRMATION,
    retainedRules.length > 0 && createRuleConfirmation(retainedRules),
    droppedDates.length > 0 && createDropConfirmation(droppedDates),
  ].filter(Boolean);
}
