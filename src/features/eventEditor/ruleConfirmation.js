import { formatDateWithYear } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { describeRule } from '../recurrence/describeRule';

/** Returns the `requestConfirmation` options for the `retainedRules` of an update preview. */
export function createRuleConfirmation(retainedRules) {
  const lines = retainedRules.map(({ nextDate, rrule }) =>
    joinDetails(`From ${formatDateWithYear(nextDate, 'MMM d')}`, describeRule(rrule)),
  );
  return {
    title: 'Some dates won’t move',
    message: `An earlier edit gave them their own repeat. To change it, edit one of them.\n\n${lines.join('\n')}`,
    confirmLabel: 'Publish anyway',
    cancelLabel: 'Keep editing',
  };
}
