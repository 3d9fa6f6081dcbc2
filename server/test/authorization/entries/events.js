import { createImage } from '../../posters/files.js';
import { EVENT_FIELDS } from '../../support/fixtures.js';
import { EDITORS, MEMBERS, PUBLIC, SIGNED_IN, VIEWERS } from '../access.js';

const EVENT_EDITORS = { ...VIEWERS, ...EDITORS };
const SUGGESTION_READERS = { visibleTo: ['owner', ...EDITORS.allowed] };
const SUGGESTION_REVIEWERS = { ...SUGGESTION_READERS, ...EDITORS };

const FIRST_VERSION = { baseVersion: 1 };
const EVENT_UPDATE = { ...EVENT_FIELDS, ...FIRST_VERSION };
const EVENT_CHANGE = { base: EVENT_FIELDS, draft: { ...EVENT_FIELDS, startTime: '09:00' } };
const CALENDAR_FILE = `BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:car-wash
DTSTART;VALUE=DATE:20270410
SUMMARY:Car Wash
END:VEVENT
END:VCALENDAR`;

function createFileBody(content) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'upload');
  return body;
}

export default {
  getEvent: { ...PUBLIC, ...VIEWERS },
  createEvent: { ...EDITORS, body: EVENT_FIELDS },
  updateEvent: { ...EVENT_EDITORS, body: EVENT_UPDATE },
  deleteEvent: { ...EVENT_EDITORS, query: FIRST_VERSION },
  previewEventUpdate: { ...EVENT_EDITORS, body: EVENT_UPDATE },
  previewEventMerge: { ...EVENT_EDITORS, body: EVENT_CHANGE },
  previewRecurrence: {
    ...SIGNED_IN,
    body: { rrule: 'FREQ=WEEKLY', startDate: '2027-03-13', timeZone: 'America/Chicago' },
  },
  listVenues: MEMBERS,

  listManagedOccurrences: EDITORS,
  cancelOccurrence: { ...EVENT_EDITORS, body: FIRST_VERSION },
  restoreOccurrence: { ...EVENT_EDITORS, body: FIRST_VERSION },
  deleteOccurrence: { ...EVENT_EDITORS, query: FIRST_VERSION },

  uploadPoster: {
    ...MEMBERS,
    body: async () => createFileBody(await createImage(30, 40).png().toBuffer()),
  },
  getPoster: { ...PUBLIC, ...VIEWERS },
  retainPoster: VIEWERS,

  previewPaste: { ...EDITORS, body: { text: 'Car Wash, April 10 at 9am' } },
  previewImport: { ...EDITORS, body: () => createFileBody(CALENDAR_FILE) },
  createEventBatch: {
    ...EDITORS,
    body: { source: 'paste', drafts: [{ ...EVENT_FIELDS, sourceKey: 'line-1' }] },
  },

  createSuggestion: { ...VIEWERS, ...MEMBERS, body: EVENT_CHANGE },
  listOwnSuggestions: SIGNED_IN,
  listCalendarSuggestions: EDITORS,
  getSuggestion: SUGGESTION_READERS,
  withdrawSuggestion: { ...SUGGESTION_READERS, allowed: ['owner'] },
  previewSuggestion: SUGGESTION_REVIEWERS,
  applySuggestion: { ...SUGGESTION_REVIEWERS, body: FIRST_VERSION },
  declineSuggestion: { ...SUGGESTION_REVIEWERS, body: { reason: 'The hall opens at 8.' } },
  rediffSuggestion: SUGGESTION_REVIEWERS,
};
