import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { formatVenue, joinDetails } from '../../lib/text.js';
import { getCalendar } from '../calendars/service.js';
import { lockOccurrence } from '../occurrences/service.js';
import { requireAdmin } from '../permissions/service.js';
import { parsePosterId } from '../posters/url.js';
import { notifyAdminsOfReport } from './notices.js';
import {
  countOpenReports,
  dismissOpenReport,
  findOpenReportPosterId,
  upsertReport,
} from './repository.js';

const MAX_OPEN_REPORT_COUNT = 20;

async function saveReport(client, caller, { paragraphs, ...report }) {
  if ((await countOpenReports(client, caller.userId)) >= MAX_OPEN_REPORT_COUNT) {
    throw new ConflictError(
      'REPORT_LIMIT_REACHED',
      `Caller has the maximum of ${MAX_OPEN_REPORT_COUNT} open reports`,
    );
  }
  const content = paragraphs.filter(Boolean).join('\n\n');
  const isNew = await upsertReport(client, caller, { ...report, content });
  if (isNew) await notifyAdminsOfReport(client, caller, report);
}

export async function reportCalendar(client, caller, report) {
  const calendar = await getCalendar(client, caller, report.calendarId);
  await saveReport(client, caller, {
    ...report,
    title: calendar.name,
    paragraphs: [calendar.description, calendar.meetingSchedule, calendar.address],
  });
}

export async function reportEvent(client, caller, report) {
  const occurrence = await lockOccurrence(client, caller, report.occurrenceId);
  await saveReport(client, caller, {
    ...report,
    calendarId: occurrence.calendarId,
    eventId: occurrence.eventId,
    title: occurrence.title,
    posterId: parsePosterId(occurrence.posterUrl),
    paragraphs: [
      occurrence.description,
      formatVenue(occurrence.venue),
      ...(occurrence.agendaSessions ?? []).map(({ title, venue }) =>
        joinDetails(title, formatVenue(venue)),
      ),
    ],
  });
}

export async function dismissReport(client, caller, reportId) {
  requireAdmin(caller);
  if (!(await dismissOpenReport(client, reportId))) throw new NotFoundError('Report', reportId);
}

/** An open report is the only path on which an admin sees a members-only poster. */
export async function readReportPoster(client, posterStore, caller, reportId) {
  requireAdmin(caller);
  const posterId = await findOpenReportPosterId(client, reportId);
  if (!posterId) throw new NotFoundError('Poster of report', reportId);
  return posterStore.readImage(posterId, 'full');
}
