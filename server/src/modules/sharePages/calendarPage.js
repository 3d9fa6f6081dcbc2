import { html } from '../../lib/html.js';
import { formatDate, formatDates, formatTimes, isMultiDay } from '../../lib/scheduleText.js';
import { joinDetails } from '../../lib/text.js';
import {
  INSTALL_HINT,
  renderAppButton,
  renderDateTile,
  renderDescription,
  renderPlaceRow,
  renderPreviewTags,
  renderRow,
  renderRowText,
} from './parts.js';

const ORGANIZATION_NAMES = {
  demolay: 'DeMolay',
  jobsDaughters: 'Job’s Daughters',
  rainbow: 'Rainbow for Girls',
};

function renderOccurrenceRow(occurrence) {
  const { id, title, startDate, status } = occurrence;
  const details = isMultiDay(occurrence)
    ? formatDates(occurrence)
    : joinDetails(formatDate(startDate, { weekday: 'short' }), formatTimes(occurrence));
  return html`<a class="row" href="/occurrences/${id}">
    ${renderDateTile(occurrence)} ${renderRowText(title, details)}
    ${status === 'cancelled' && html`<span class="pill danger">Cancelled</span>`}
  </a>`;
}

export function createCalendarPage({ calendar, occurrences }, publicUrl) {
  const { id, name, organization, city, state, description, address, meetingSchedule } = calendar;
  const path = `/calendars/${id}`;
  const summary = joinDetails(ORGANIZATION_NAMES[organization], `${city}, ${state}`);
  const subscriptionUrl = `webcal://${new URL(publicUrl).host}/ics${path}`;
  const upcomingOccurrences = occurrences.filter(({ hasEnded }) => !hasEnded);
  const eventRows =
    upcomingOccurrences.length > 0
      ? upcomingOccurrences.map(renderOccurrenceRow)
      : renderRow('No public events planned', 'Subscribe to see new ones as they’re added.');

  const head = renderPreviewTags({ title: name, description: summary, path, publicUrl });
  const content = html`
    <div class="card hero">
      <p class="overline">${summary}</p>
      <h1>${name}</h1>
      ${description && renderDescription(description)}
    </div>
    <div class="rows">
      ${meetingSchedule && renderRow(meetingSchedule, 'Regular meetings')}
      ${address && renderPlaceRow({ address })}
    </div>
    ${renderAppButton(path)}
    <h2 class="section-title">Coming up</h2>
    <div class="rows">${eventRows}</div>
    <h2 class="section-title">Add to calendar</h2>
    <div class="rows">
      <a class="row" href="${subscriptionUrl}">
        ${renderRowText('Stay up to date', 'Changes reach your calendar app')}
        <span class="pill">Subscribe</span>
      </a>
      <a class="row" href="/ics${path}">
        ${renderRowText('Add once', 'A file of the events planned so far')}
        <span class="pill">Download</span>
      </a>
    </div>
    ${INSTALL_HINT}
  `;
  return { title: name, head, content };
}
