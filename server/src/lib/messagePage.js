import { html } from './html.js';
import { sendPage } from './webPage.js';

/** Sends a page of a heading and one paragraph, followed by the optional markup `content`. */
export function sendMessagePage(reply, { overline, title, message, content }) {
  return sendPage(reply, {
    title,
    content: html`<p class="overline">${overline}</p>
      <h1>${title}</h1>
      <p class="muted">${message}</p>
      ${content}`,
  });
}
