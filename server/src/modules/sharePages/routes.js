import { PAGE_ROUTE_OPTIONS, sendPage } from '../../lib/webPage.js';
import { CALENDAR_CONTENT_TYPE, writeCalendarFile } from '../subscriptions/calendarFile.js';
import { createCalendarPage } from './calendarPage.js';
import { createOccurrencePage } from './occurrencePage.js';
import { findPublicCalendar, findPublicOccurrence } from './service.js';
import { createUnavailablePage } from './unavailablePage.js';

const PAGE_RANGE = { pastDayCount: 0, limit: 12 };
const FILE_RANGE = { pastDayCount: 30, limit: 500 };

export default async function registerSharePageRoutes(app) {
  const publicUrl = app.config.PUBLIC_URL;

  function sendUnavailablePage(reply, basePath, id) {
    const path = `${basePath}/${encodeURIComponent(id)}`;
    return sendPage(reply.code(404), createUnavailablePage(path, publicUrl));
  }

  function sendCalendarFile(reply, name, occurrences) {
    return reply
      .type(CALENDAR_CONTENT_TYPE)
      .header('content-disposition', 'inline; filename="trestle.ics"')
      .send(writeCalendarFile({ name, occurrences, publicUrl }));
  }

  function findRequestedOccurrence({ params, caller }) {
    return findPublicOccurrence(app.pool, { occurrenceId: params.id, now: caller.now });
  }

  function findRequestedCalendar({ params, caller }, range) {
    return findPublicCalendar(app.pool, { calendarId: params.id, now: caller.now, ...range });
  }

  app.get('/occurrences/:id', PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const occurrence = await findRequestedOccurrence(request);
    if (!occurrence) return sendUnavailablePage(reply, '/occurrences', request.params.id);
    return sendPage(reply, createOccurrencePage(occurrence, publicUrl));
  });

  app.get('/calendars/:id', PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const listing = await findRequestedCalendar(request, PAGE_RANGE);
    if (!listing) return sendUnavailablePage(reply, '/calendars', request.params.id);
    return sendPage(reply, createCalendarPage(listing, publicUrl));
  });

  // Files have a prefix of their own, because the installed app opens every path beneath a page.
  app.get('/ics/occurrences/:id', PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const occurrence = await findRequestedOccurrence(request);
    if (!occurrence) return sendUnavailablePage(reply, '/occurrences', request.params.id);
    return sendCalendarFile(reply, occurrence.calendarName, [occurrence]);
  });

  app.get('/ics/calendars/:id', PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const listing = await findRequestedCalendar(request, FILE_RANGE);
    if (!listing) return sendUnavailablePage(reply, '/calendars', request.params.id);
    return sendCalendarFile(reply, listing.calendar.name, listing.occurrences);
  });
}
