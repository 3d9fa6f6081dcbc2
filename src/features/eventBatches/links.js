import { router } from 'expo-router';

export function openReview({ calendarId, source }) {
  router.push(`/calendars/${calendarId}/events/review?source=${source}`);
}

/** Closes the review and the paste or import screen beneath it. */
export function closeReview({ calendarId }) {
  router.dismissTo(`/calendars/${calendarId}/manage/events`);
}
