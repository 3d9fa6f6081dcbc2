import { html } from '../../lib/html.js';
import { sendMessagePage } from '../../lib/messagePage.js';
import { PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';
import { PRIVACY_POLICY, TERMS } from './documents.js';
import { SUPPORT } from './support.js';

function renderSection([heading, paragraphs]) {
  return html`<h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`;
}

export default async function registerLegalPageRoutes(app) {
  const contactAddress = app.config.MAIL_FROM;
  const contactButton = html`<a class="button" href="mailto:${contactAddress}">Email support</a>`;

  function sendDocument(reply, { overline = 'Legal', title, summary, sections }, action) {
    return sendMessagePage(reply, {
      overline,
      title,
      message: summary,
      content: html`${action}${Object.entries(sections).map(renderSection)}
        <h2>Contact</h2>
        <p>
          Write to <a href="mailto:${contactAddress}">${contactAddress}</a> with any question. You
          can <a href="/delete-account">delete your account here</a> without the app.
        </p>`,
    });
  }

  app.get('/support', PAGE_ROUTE_OPTIONS, (request, reply) =>
    sendDocument(reply, SUPPORT, contactButton),
  );
  app.get('/terms', PAGE_ROUTE_OPTIONS, (request, reply) => sendDocument(reply, TERMS));
  app.get('/privacy', PAGE_ROUTE_OPTIONS, (request, reply) => sendDocument(reply, PRIVACY_POLICY));
}
