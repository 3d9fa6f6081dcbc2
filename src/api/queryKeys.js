// Key prefixes that one feature invalidates on behalf of another.
export const PROFILE_KEY = ['profile'];
export const CALENDARS_KEY = ['calendars'];
export const OCCURRENCES_KEY = ['occurrences'];
export const SUGGESTIONS_KEY = ['suggestions'];
export const CALENDAR_LIST_KEY = [...CALENDARS_KEY, 'list'];
