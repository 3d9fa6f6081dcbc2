import { useFollowedCalendarIds } from '../follows/api';
import { useExportQuery, useExportSelection, useSubscriptions } from './api';

/**
 * Each function takes a calendar id, or null for all followed calendars, and returns the warning to
 * show before that calendar is exported or subscribed to, or null if no event would show twice.
 */
export function useDuplicateWarnings() {
  const followedIds = useFollowedCalendarIds() ?? [];
  const subscribedIds = useSubscriptions().data?.map(({ calendarId }) => calendarId) ?? [];
  const exportedIds = useExportQuery().data?.items.map(({ calendarId }) => calendarId) ?? [];
  const { isExportingAll } = useExportSelection();

  function hasOverlap(calendarId, otherIds) {
    const expandId = (id) => (id === null ? followedIds : [id]);
    return otherIds.flatMap(expandId).some((id) => expandId(calendarId).includes(id));
  }

  return {
    getExportWarning(calendarId) {
      return hasOverlap(calendarId, subscribedIds)
        ? 'You already have a link for these events. If this device subscribes to it, you’ll see each one twice.'
        : null;
    },

    getSubscriptionWarning(calendarId) {
      if (hasOverlap(calendarId, isExportingAll ? [null, ...exportedIds] : exportedIds)) {
        return 'Trestle already adds some of them on this device. Use the link elsewhere, or remove them here first.';
      }
      const otherSubscribedIds = subscribedIds.filter((id) => id !== calendarId);
      return hasOverlap(calendarId, otherSubscribedIds)
        ? 'Another of your links covers some of these events. Use only one of them in each calendar app.'
        : null;
    },
  };
}
