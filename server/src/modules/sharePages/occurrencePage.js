import { groupBy } from '../../lib/collections.js';
import { html } from '../../lib/html.js';
import { formatDate, formatDates, formatTimes } from '../../lib/scheduleText.js';
import { joinDetails } from '../../lib/text.js';
import {
  INSTALL_HINT,
  renderAppButton,
  renderDateTile,
  renderDescription,
  renderMapRow,
  renderPlaceRow,
  renderPreviewTags,
  renderRow,
  renderRowText,
} from './parts.js';

function renderPoster({ posterUrl, posterDescription, posterAspectRatio, title }) {
  return html`<img
    class="poster"
    src="${posterUrl}"
    alt="${posterDescription || `Poster for ${title}`}"
    style="aspect-ratio: ${posterAspectRatio}"
  />`;
}

function renderNotice({ status, hasEnded, rescheduledFromDate, startDate }) {
  if (status === 'cancelled') return html`<p class="notice danger">This event was cancelled</p>`;
  if (hasEnded) return html`<p class="notice">This event has ended</p>`;
  if (!rescheduledFromDate) return false;
  const message =
    rescheduledFromDate === startDate
      ? 'The time has changed'
      : `Moved from ${formatDate(rescheduledFromDate)}`;
  return html`<p class="notice">${message}</p>`;
}

function renderAgenda({ agendaSessions, timeZone }) {
  const renderAgendaSession = (session) =>
    renderMapRow(
      session.venue?.address,
      session.title,
      formatTimes({ ...session, timeZone }),
      joinDetails(session.venue?.name, session.venue?.address),
    );
  const renderDay = ([date, daySessions]) => html`
    <h2 class="section-title">
      ${formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' })}
    </h2>
    <div class="rows">${daySessions.map(renderAgendaSession)}</div>
  `;
  return [...groupBy(agendaSessions, ({ startDate }) => startDate)].map(renderDay);
}

export function createOccurrencePage(occurrence, publicUrl) {
  const { id, title, calendarId, calendarName, venue, description, posterUrl, status } = occurrence;
  const path = `/occurrences/${id}`;
  const isCancelled = status === 'cancelled';
  const isUpcoming = !isCancelled && !occurrence.hasEnded;
  const [dates, times] = [formatDates(occurrence), formatTimes(occurrence)];

  const head = renderPreviewTags({
    title: isCancelled ? `Cancelled: ${title}` : title,
    description: joinDetails(dates, times, venue?.name, calendarName),
    path,
    posterUrl,
    publicUrl,
  });
  const content = html`
    ${posterUrl ? renderPoster(occurrence) : renderDateTile(occurrence, 'cover')}
    <p class="overline">${calendarName}</p>
    <h1>${title}</h1>
    ${renderNotice(occurrence)}
    <div class="rows">${renderRow(dates, times)} ${venue && renderPlaceRow(venue)}</div>
    ${isUpcoming && html`<a class="button" href="/ics${path}">Add to calendar</a>`}
    ${renderAppButton(path, 'button secondary')}
    ${description && [html`<h2 class="section-title">About</h2>`, renderDescription(description)]}
    ${occurrence.agendaSessions && renderAgenda(occurrence)}
    <h2 class="section-title">Hosted by</h2>
    <div class="rows">
      <a class="row" href="/calendars/${calendarId}">
        ${renderRowText(calendarName)}
        <span class="pill">More events</span>
      </a>
    </div>
    ${INSTALL_HINT}
  `;
  return { title, head, content };
}
