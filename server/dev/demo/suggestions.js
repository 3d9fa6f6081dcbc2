import { addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { getEventSnapshot } from '../../src/modules/events/targets.js';
import { listOccurrences } from '../../src/modules/occurrences/service.js';
import { createSuggestion } from '../../src/modules/suggestions/authorService.js';
import { createEditSelector } from '../../src/modules/suggestions/changes.js';
import { applySuggestion, declineSuggestion } from '../../src/modules/suggestions/reviewService.js';

const LIBRARY = { name: 'Public Library, Room B', address: '524 Main St, Cedar Falls, IA' };

function delayBanquet(session) {
  return session.title === 'Awards Banquet' ? { ...session, startTime: '18:30' } : session;
}

// `dateIndex` picks an upcoming date of a series. The applied suggestion makes the first one stale.
const SUGGESTION_TEMPLATES = [
  {
    title: 'Pancake Breakfast',
    author: 'guardian',
    ageInHours: 30,
    note: 'Last year we still had a line at 11.',
    changeFields: () => ({ endTime: '12:00' }),
  },
  {
    title: 'Pancake Breakfast',
    author: 'member',
    ageInHours: 28,
    note: 'A few people asked me about this.',
    changeFields: ({ description }) => ({
      description: `${description}\n\nKids under 5 eat free.`,
    }),
    isApplied: true,
  },
  {
    title: 'Game Night',
    author: 'member',
    ageInHours: 46,
    note: 'Could we go later? There’s no school the next day.',
    changeFields: () => ({ endTime: '23:00' }),
    declineReason: 'Parents have already planned on a 9 PM pick-up. Let’s try it next time.',
  },
  {
    title: 'State Convention',
    author: 'guardian',
    ageInHours: 7,
    note: 'The hotel’s newest schedule has dinner half an hour later.',
    changeFields: ({ agendaSessions }) => ({ agendaSessions: agendaSessions.map(delayBanquet) }),
  },
  {
    title: 'Stated Meeting',
    dateIndex: 1,
    author: 'member',
    ageInHours: 2,
    note: 'The hall is being painted that week. The library has a room free a bit earlier.',
    changeFields: () => ({ startTime: '18:30', endTime: '20:00', venue: LIBRARY }),
  },
];

async function seedSuggestion(client, { template, calendarId, logins, now }) {
  const { title, dateIndex, note, isApplied, declineReason: reason } = template;
  const createdAt = addMilliseconds(now, -template.ageInHours * HOUR_MS);
  const author = { userId: logins[template.author], now: createdAt };
  const reviewer = { userId: logins.advisor, now: addMilliseconds(createdAt, HOUR_MS) };

  const query = { calendarIds: [calendarId], search: title, limit: 10 };
  const { items } = await listOccurrences(client, author, query);
  const occurrences = items.filter((occurrence) => occurrence.title === title);
  const target = { eventId: occurrences[0].eventId, occurrenceId: occurrences[dateIndex]?.id };
  const base = await getEventSnapshot(client, author, createEditSelector(target));
  const draft = { ...base, ...template.changeFields(base) };

  const suggestion = await createSuggestion(client, author, { ...target, base, draft, note });
  const review = { suggestionId: suggestion.id, baseVersion: suggestion.baseVersion, reason };
  if (isApplied) await applySuggestion(client, reviewer, review);
  if (reason) await declineSuggestion(client, reviewer, review);
}

export async function seedSuggestions(client, { calendars, logins, now }) {
  for (const template of SUGGESTION_TEMPLATES) {
    await seedSuggestion(client, { template, calendarId: calendars[0].id, logins, now });
  }
}
