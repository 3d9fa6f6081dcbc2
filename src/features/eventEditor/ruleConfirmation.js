import { formatDateWithYear } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { describeRule } from '../recurrence/describeRule';

/** Returns the `requestConfirmation` options for the `retainedRules` of an update preview. */
export function createRuleConfirmation(retainedRules) {
  const lines = retainedRules.map(({ nextDate, rrule }) =>
    joinDetails(`From ${formatDateWithYear(nextDate, 'MMM d')}`, describeRule(rrule)),
  );
  return {
    title: 'Some dates keep their days',
    message: `An earlier edit gave these dates a repeat of their own. To change it too, edit one of them.\n\n${lines.join('\n')}`,
    confirmLabel: 'Publish anyway',
    cancelLabel: 'Keep editing',
  };
}
