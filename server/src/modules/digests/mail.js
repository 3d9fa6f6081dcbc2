import { groupBy } from '../../lib/collections.js';
import { html } from '../../lib/html.js';
import { createParagraphBlock, renderMail } from '../../lib/mailLayout.js';
import {
  formatDate,
  formatEnd,
  formatStart,
  formatTimes,
  isMultiDay,
} from '../../lib/scheduleText.js';
import { joinDetails } from '../../lib/text.js';

const STYLES = {
  day: 'margin:22px 0 8px;font-size:16px',
  row: 'display:block;margin:0 0 10px;padding:12px 14px;border-radius:14px;background:#F7F4EE;color:#191E38;text-decoration:none',
  title: 'display:block;font-weight:700',
  cancelledTitle: 'display:block;font-weight:700;color:#5B5F72;text-decoration:line-through',
  detail: 'display:block;color:#5B5F72;font-size:14px',
  mark: 'display:inline-block;margin:6px 4px 0 0;padding:3px 10px;border-radius:12px;font-size:13px;font-weight:700',
};
const TONES = {
  danger: 'background:#FDE6E2;color:#AE2418',
  accent: 'background:#FFEBC8;color:#855200',
  success: 'background:#E2F2E6;color:#1B6538',
};
const RECENT_CHANGE_MARKS = {
  restored: { label: 'Back on', tone: TONES.success },
  venueChanged: { label: 'New place', tone: TONES.accent },
};

function createMovedMark({ rescheduledFrom, rescheduledFromDate, rescheduledFromTime, timeZone }) {
  const previousSchedule = {
    allDay: rescheduledFromTime === null,
    startDate: rescheduledFromDate,
    startsAt: rescheduledFrom,
    timeZone,
  };
  return { label: `Moved from ${formatStart(previousSchedule, timeZone)}`, tone: TONES.accent };
}

function listMarks(occurrence) {
  if (occurrence.status === 'cancelled') return [{ label: 'Cancelled', tone: TONES.danger }];
  return [
    occurrence.rescheduledFrom && createMovedMark(occurrence),
    ...occurrence.recentChangeTypes.map((type) => RECENT_CHANGE_MARKS[type]),
  ].filter(Boolean);
}

function describeTimes(occurrence, { timeZone }) {
  if (!isMultiDay(occurrence)) return formatTimes(occurrence, timeZone);
  return `${formatStart(occurrence, timeZone)} – ${formatEnd(occurrence, timeZone)}`;
}

function createOccurrenceBlock(config, occurrence, recipient) {
  const { id, status, calendarName, venue } = occurrence;
  const title = occurrence.title.replace(/\s+/g, ' ');
  const url = `${config.PUBLIC_URL}/occurrences/${id}`;
  const marks = listMarks(occurrence);
  const details = [describeTimes(occurrence, recipient), joinDetails(calendarName, venue?.name)];
  const textTitle = [title, ...marks.map(({ label }) => `[${label}]`)].join(' ');

  return {
    text: [textTitle, ...details, url].join('\n'),
    markup: html`<a href="${url}" style="${STYLES.row}">
      <span style="${status === 'cancelled' ? STYLES.cancelledTitle : STYLES.title}">${title}</span>
      ${details.map((detail) => html`<span style="${STYLES.detail}">${detail}</span>`)}
      ${marks.map(({ label, tone }) => html`<span style="${STYLES.mark};${tone}">${label}</span>`)}
    </a>`,
  };
}

function createDayBlock(date) {
  const day = formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
  return { text: day.toUpperCase(), markup: html`<h2 style="${STYLES.day}">${day}</h2>` };
}

/** An event that is already under way is listed under `today`. */
function listDayBlocks(config, { occurrences, recipient, today }) {
  const groups = groupBy(occurrences, ({ startDate }) => (startDate < today ? today : startDate));
  return [...groups.keys()]
    .sort()
    .flatMap((date) => [
      createDayBlock(date),
      ...groups.get(date).map((occurrence) => createOccurrenceBlock(config, occurrence, recipient)),
    ]);
}

function createUnsubscribeBlock(url) {
  return {
    text: `Unsubscribe: ${url}`,
    markup: html`<a href="${url}" style="color:inherit;font-weight:700">Unsubscribe</a>`,
  };
}

export function renderDigestMail(config, { recipient, period, occurrences, hasMore }) {
  const unsubscribeUrl = `${config.PUBLIC_URL}/unsubscribe/${recipient.unsubscribeToken}`;
  const heading = recipient.digest === 'weekly' ? 'Your week ahead' : 'Your month ahead';
  const dateRange = [period.today, period.endDate]
    .map((date) => formatDate(date, { month: 'long', day: 'numeric' }))
    .join(' – ');

  return {
    ...renderMail(config, {
      subject: `${heading}: ${dateRange}`,
      overline: dateRange,
      heading,
      blocks: [
        ...listDayBlocks(config, { occurrences, recipient, today: period.today }),
        ...(hasMore ? [createParagraphBlock('Open Trestle to see the rest.')] : []),
      ],
      footerBlocks: [
        createParagraphBlock(
          `You chose a ${recipient.digest} digest of the calendars you follow. You can change that in Profile.`,
        ),
        createUnsubscribeBlock(unsubscribeUrl),
      ],
    }),
    // RFC 8058
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
