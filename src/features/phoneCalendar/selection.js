import { defineAccountStore } from '../../api/accountStore';
import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { addMonthsToDate } from '../../lib/dates';
import { getToday } from '../../lib/useNow';
import { fetchFollowedRange, fetchOccurrence } from '../occurrences/api';

const PAST_MONTH_COUNT = 3;
// As far as the server expands a series.
const FUTURE_MONTH_COUNT = 24;

/** What this device exports: all followed calendars, and the occurrences added one by one. */
export const exportSelection = defineAccountStore({
  name: 'exportSelection',
  initialState: { isExportingAll: false, occurrenceIds: [] },
});

export const getSelection = (account) => exportSelection.getStore(account).getState();

export function hasExports({ isExportingAll, occurrenceIds }) {
  return isExportingAll || occurrenceIds.length > 0;
}

export function getExportRange() {
  return {
    fromDate: addMonthsToDate(getToday(), -PAST_MONTH_COUNT),
    toDate: addMonthsToDate(getToday(), FUTURE_MONTH_COUNT),
  };
}

/** Leaves out the occurrences that were deleted or that the account may no longer see. */
async function fetchVisibleOccurrences(api, occurrenceIds) {
  function skipMissing(error) {
    if (error.code !== 'NOT_FOUND') throw error;
    return [];
  }
  const requests = occurrenceIds.map((id) => fetchOccurrence(api, id).catch(skipMissing));
  return (await Promise.all(requests)).flat();
}

async function fetchSelectedOccurrences(account, { isExportingAll, occurrenceIds }) {
  const { fromDate, toDate, items } = await fetchFollowedRange(account, getExportRange());
  const followedItems = items.filter(({ id }) => isExportingAll || occurrenceIds.includes(id));
  const otherIds = occurrenceIds.filter((id) => !followedItems.some((item) => item.id === id));
  const otherItems = await fetchVisibleOccurrences(account.api, otherIds);
  // The adapter cannot list an entry far beyond the range, so each sync would create it again.
  const isInRange = ({ startDate }) => startDate <= toDate;
  return { fromDate, items: [...followedItems, ...otherItems.filter(isInRange)] };
}

/** The occurrences of `selection` as `{ fromDate, items }`. It fails unless every request succeeds. */
export function createExportQuery(account, selection) {
  return {
    queryKey: [...OCCURRENCES_KEY, 'export', selection],
    queryFn: () => fetchSelectedOccurrences(account, selection),
    enabled: hasExports(selection),
  };
}
