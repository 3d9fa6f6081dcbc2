import { readFile } from 'node:fs/promises';
import { addDays, addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { cancelOccurrence, createEvent, updateEvent } from '../../src/modules/events/service.js';
import { createPoster } from '../../src/modules/posters/service.js';
import { CONVENTION_TEMPLATE, EVENT_TEMPLATES } from './eventTemplates.js';

// Neighbouring chapters take different templates, so a feed of three calendars repeats none.
const TEMPLATE_GROUP_COUNT = 3;
// Encoding a poster is the slowest part of seeding.
const POSTER_CALENDAR_COUNT = 6;

function getComingSaturday(today) {
  return addDays(today, 6 - new Date(today).getUTCDay() || 7);
}

function createVenue(calendar, venue) {
  if (!venue) return { name: calendar.hallName, address: calendar.address };
  const [name, street] = venue;
  return { name, address: `${street}, ${calendar.city}, ${calendar.state}` };
}

function createEventFields(calendar, template, startDate) {
  const { title, type, description, rrule, times, dayCount = 1, visibility = 'public' } = template;
  return {
    title,
    type,
    description,
    rrule,
    visibility,
    allDay: !times,
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    startTime: times?.[0],
    endTime: times?.[1],
    venue: template.sessions ? null : createVenue(calendar, template.venue),
    agendaSessions: template.sessions?.map(([dayIndex, startTime, endTime, name, venue]) => ({
      title: name,
      startDate: addDays(startDate, dayIndex),
      startTime,
      endTime,
      venue: createVenue(calendar, venue),
    })),
  };
}

function listTemplates({ index, meeting }) {
  const meetingTemplate = {
    title: 'Stated Meeting',
    type: 'meeting',
    dayOffset: -91,
    times: [meeting.startTime, meeting.endTime],
    rrule: meeting.rrule,
    description: 'Business, committee reports and plans for the term. Refreshments follow.',
  };
  const isInGroup = (template, templateIndex) =>
    templateIndex % TEMPLATE_GROUP_COUNT === index % TEMPLATE_GROUP_COUNT;
  const templates = [meetingTemplate, ...EVENT_TEMPLATES.filter(isInGroup)];
  return index === 0 ? [...templates, CONVENTION_TEMPLATE] : templates;
}

async function moveEvent(client, caller, event, [startTime, endTime]) {
  const edit = { eventId: event.id, baseVersion: event.version, fields: { startTime, endTime } };
  await updateEvent(client, caller, edit);
}

async function cancelEvent(client, caller, event) {
  const { rows } = await client.query('select id from occurrences where event_id = $1', [event.id]);
  await cancelOccurrence(client, caller, { occurrenceId: rows[0].id, baseVersion: event.version });
}

export async function seedEvents(client, { calendar, posterStore, today, now }) {
  const calendarId = calendar.id;
  const caller = { userId: calendar.advisorId, now: addMilliseconds(now, -50 * HOUR_MS) };
  const weekOffset = Math.floor(calendar.index / TEMPLATE_GROUP_COUNT) % 3;
  const baseDate = addDays(getComingSaturday(today), 7 * weekOffset);

  for (const template of listTemplates(calendar)) {
    const fields = createEventFields(calendar, template, addDays(baseDate, template.dayOffset));
    if (template.poster && calendar.index < POSTER_CALENDAR_COUNT) {
      const image = await readFile(new URL(`posters/${template.poster}.png`, import.meta.url));
      fields.posterUrl = await createPoster(client, posterStore, { calendarId, image, now });
      fields.posterDescription = template.posterDescription;
    }
    const event = await createEvent(client, caller, { calendarId, fields });
    if (template.movedTimes) await moveEvent(client, caller, event, template.movedTimes);
    if (template.isCancelled) await cancelEvent(client, caller, event);
  }
}

/** Members answer most events of the next three weeks. Hashes keep the choices repeatable. */
export async function seedRsvps(client, today) {
  await client.query(
    `insert into rsvps (occurrence_id, user_id, answer, guest_count)
     select o.id, u.id,
       case when choice.value < 55 then 'going' when choice.value < 66 then 'maybe' else 'no' end,
       case when e.type in ('fundraiser', 'social') and choice.value < 55 then choice.value % 3 else 0 end
     from occurrences o
     join events e on e.id = o.event_id
     join memberships m on m.calendar_id = o.calendar_id and m.status = 'active'
     join users u on u.id = m.user_id
     cross join lateral (select abs(hashtext(u.display_name || e.title) % 100) as value) choice
     where o.start_date < $1::date + 21 and choice.value < 72`,
    [today],
  );
}

export async function seedBookmarks(client, userIds) {
  await client.query(
    `insert into bookmarks (user_id, occurrence_id)
     select f.user_id, o.id
     from follows f
     join events e on e.calendar_id = f.calendar_id
     join occurrences o on o.event_id = e.id
     where f.user_id = any ($1)
       and e.title in ('Pancake Breakfast', 'Starlight Formal', 'Leadership Campout')`,
    [userIds],
  );
}
