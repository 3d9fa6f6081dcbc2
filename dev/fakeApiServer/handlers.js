import { createErrorResponse } from './responses';

function createPage(items, { cursor = '0', limit }) {
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** Handlers that read and remember `data`. They apply no business rule, not even the going count. */
export function createDataHandlers(data) {
  const reminderOffsetsById = new Map();
  const findById = (items, id) =>
    items.find((item) => item.id === id) ?? createErrorResponse(404, 'NOT_FOUND');

  function setFollow(calendarId, isFollowed) {
    const otherIds = data.profile.followedCalendarIds.filter((id) => id !== calendarId);
    data.profile.followedCalendarIds = isFollowed ? [...otherIds, calendarId] : otherIds;
  }

  function setRsvp({ params: { occurrenceId, userId }, body }) {
    const occurrence = findById(data.occurrences, occurrenceId);
    const otherRsvps = occurrence.rsvps.filter((rsvp) => rsvp.userId !== userId);
    return Object.assign(occurrence, {
      rsvps: body ? [...otherRsvps, { userId, ...body }] : otherRsvps,
    });
  }

  function setBookmark(occurrenceId, isBookmarked) {
    return Object.assign(findById(data.occurrences, occurrenceId), { isBookmarked });
  }

  function listOccurrences({ params, isSignedIn }) {
    const { fromDate = '0000', toDate = '9999' } = params;
    const calendarIds = params.calendarIds ?? (isSignedIn ? data.profile.followedCalendarIds : []);
    const items = data.occurrences.filter(
      ({ calendarId, startDate, endDate }) =>
        calendarIds.includes(calendarId) && endDate >= fromDate && startDate <= toDate,
    );
    return createPage(items, params);
  }

  function addReminderOffsets(occurrence) {
    return { ...occurrence, reminderOffsets: reminderOffsetsById.get(occurrence.id) ?? null };
  }

  function setReminder({ params: { occurrenceId }, body }) {
    reminderOffsetsById.set(occurrenceId, body?.offsets);
    return addReminderOffsets(findById(data.occurrences, occurrenceId));
  }

  function listSavedOccurrences({ params }) {
    const items = data.occurrences
      .map(addReminderOffsets)
      .filter((item) => item.isBookmarked || item.rsvps.length > 0 || item.reminderOffsets);
    return createPage(items, params);
  }

  function listCalendars({ params }) {
    const summaries = data.calendars.map(
      ({ id, name, organization, city, state, region, geo, timeZone, visibility }) => {
        return { id, name, organization, city, state, region, geo, timeZone, visibility };
      },
    );
    return createPage(summaries, params);
  }

  return {
    getProfile: () => data.profile,
    listCalendars,
    getCalendar: ({ params }) => findById(data.calendars, params.calendarId),
    followCalendar: ({ params }) => setFollow(params.calendarId, true),
    unfollowCalendar: ({ params }) => setFollow(params.calendarId, false),
    listOccurrences,
    getOccurrence: ({ params }) => findById(data.occurrences, params.occurrenceId),
    saveRsvp: setRsvp,
    clearRsvp: setRsvp,
    listSavedOccurrences,
    saveReminder: setReminder,
    clearReminder: setReminder,
    listBookmarks: ({ params }) =>
      createPage(
        data.occurrences.filter((occurrence) => occurrence.isBookmarked),
        params,
      ),
    addBookmark: ({ params }) => setBookmark(params.occurrenceId, true),
    removeBookmark: ({ params }) => setBookmark(params.occurrenceId, false),
  };
}
