import { html } from '../../lib/html.js';
import { INSTALL_HINT, renderAppButton, renderPreviewTags } from './parts.js';

const TITLE = 'Open this link in the app';
const DESCRIPTION =
  'It’s for members only, or it’s no longer available. Members can sign in to Trestle to see it.';

/** The page for a members-only, removed or unknown resource. It depends on nothing but `path`. */
export function createUnavailablePage(path, publicUrl) {
  const head = renderPreviewTags({ title: TITLE, description: DESCRIPTION, path, publicUrl });
  const content = html`
    <p class="overline">Shared with you</p>
    <h1>${TITLE}</h1>
    <p class="muted">${DESCRIPTION}</p>
    ${renderAppButton(path)} ${INSTALL_HINT}
  `;
  return { title: TITLE, head, content };
}
