import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { useApi } from '../../api/SessionProvider';
import { formatDateWithYear } from '../../lib/dates';

export const RULE_ERROR_MESSAGES = {
  RULE_HAS_NO_DATES: 'This never lands on a date. Check the days, the months and the end.',
  RULE_HAS_TOO_MANY_DATES: 'That’s too many dates. Choose a more recent start.',
  INVALID_RULE: 'Trestle can’t repeat an event that way. Choose another pattern.',
};

function describePreview({ data, isError }, dateCount, excludedDates = []) {
  if (isError) return 'Dates show when you’re online.';
  if (!data) return 'Checking dates…';
  const dates = data.dates
    .filter((date) => !excludedDates.includes(date))
    .slice(0, dateCount)
    .map((date) => formatDateWithYear(date, 'MMM d').replace(',', ''));
  return dates.length > 0 ? `Next: ${dates.join(', ')}` : 'No dates are left.';
}

/** Asks the server for a rule's next dates. Returns `{ summary }` or `{ error }`, as user text. */
export function useRulePreview({ rrule, startDate, timeZone, excludedDates }, dateCount) {
  const api = useApi();
  const body = { rrule, startDate, timeZone };
  const query = useQuery({
    queryKey: ['recurrencePreview', body],
    queryFn: () => readBody(api.POST('/v1/recurrence-previews', { body })),
    enabled: Boolean(rrule),
    placeholderData: keepPreviousData,
  });
  if (!rrule) return {};

  const error = RULE_ERROR_MESSAGES[query.error?.code];
  return error ? { error } : { summary: describePreview(query, dateCount, excludedDates) };
}
