import { html } from '../../lib/html.js';
import { formatDate } from '../../lib/scheduleText.js';
import { createAppUrl } from '../../lib/webPage.js';

// The group keeps each match in the result of `split`. Closing punctuation belongs to the sentence.
const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

/** The Open Graph tags from which messaging apps build a link preview. */
export function renderPreviewTags({ title, description, path, posterUrl, publicUrl }) {
  return html`
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Trestle" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${publicUrl}${path}" />
    <meta property="og:image" content="${publicUrl}${posterUrl ?? '/assets/logo.png'}" />
    <meta name="twitter:card" content="${posterUrl ? 'summary_large_image' : 'summary'}" />
  `;
}

/** The start date on the tint of the event's type. */
export function renderDateTile({ type, startDate }, className) {
  return html`<time class="date-tile ${type} ${className}" datetime="${startDate}">
    ${formatDate(startDate, { month: 'short' })}
    <strong>${formatDate(startDate, { day: 'numeric' })}</strong>
  </time>`;
}

export function renderRowText(title, ...captions) {
  return html`<div class="row-text">
    <strong>${title}</strong>
    ${captions.filter(Boolean).map((caption) => html`<span class="caption">${caption}</span>`)}
  </div>`;
}

export function renderRow(title, ...captions) {
  return html`<div class="row">${renderRowText(title, ...captions)}</div>`;
}

export function renderPlaceRow({ name, address }) {
  if (!address) return renderRow(name);
  const mapUrl = `https://www.google.com/maps/search/?${new URLSearchParams({ api: 1, query: address })}`;
  return html`<a class="row" href="${mapUrl}">
    ${renderRowText(name || address, name && address)}
    <span class="pill">Map</span>
  </a>`;
}

export function renderDescription(text) {
  const renderLink = (url) => html`<a href="${url}" rel="nofollow ugc">${url}</a>`;
  const parts = text.split(WEB_ADDRESS).map((part, index) => (index % 2 ? renderLink(part) : part));
  return html`<p class="description">${parts}</p>`;
}

export function renderAppButton(path, className = 'button') {
  return html`<a class="${className}" href="${createAppUrl(path)}">Open in Trestle</a>`;
}
