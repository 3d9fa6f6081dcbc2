import { tokenize } from 'linkifyjs';
import { html } from '../../lib/html.js';
import { formatDate } from '../../lib/scheduleText.js';
import { createAppUrl } from '../../lib/webPage.js';

// Other schemes would let an event's author trigger actions in any installed app.
const ALLOWED_URL = /^(https?|mailto):/i;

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

/** A row that links to `address` on a map, or a plain row if there is no address. */
export function renderMapRow(address, title, ...captions) {
  if (!address) return renderRow(title, ...captions);
  const mapUrl = `https://www.google.com/maps/search/?${new URLSearchParams({ api: 1, query: address })}`;
  return html`<a class="row" href="${mapUrl}">
    ${renderRowText(title, ...captions)}
    <span class="pill">Map</span>
  </a>`;
}

export function renderPlaceRow({ name, address }) {
  return renderMapRow(address, name || address, name && address);
}

function renderToken(token) {
  const url = token.toHref('https');
  if (!token.isLink || !ALLOWED_URL.test(url)) return token.toString();
  return html`<a href="${url}" rel="nofollow ugc">${token.toString()}</a>`;
}

export function renderDescription(text) {
  return html`<p class="description">${tokenize(text).map(renderToken)}</p>`;
}

export function renderAppButton(path, className = 'button') {
  return html`<a class="${className}" href="${createAppUrl(path)}">Open in Trestle</a>`;
}

/** The app button does nothing on a device without the app. */
export const INSTALL_HINT = html`<p class="footnote">
  Don’t have the app yet?<br />Trestle is free in your phone’s app store.
</p>`;
