import { html } from '../../lib/html.js';
import { CODE_RATE_LIMIT } from '../../lib/rateLimits.js';
import { createAppUrl, PAGE_ROUTE_OPTIONS, sendPage } from '../../lib/webPage.js';
import { InvalidInviteError, previewInvite } from './service.js';

const INVALID_INVITE_PAGE = {
  title: 'Invite not valid',
  content: html`<h1>Invite not valid</h1>
    <p class="muted">It may have expired or been turned off. Ask an advisor for a new one.</p>`,
};

function createInvitePage({ code, calendar }) {
  const title = `Join ${calendar.name}`;
  return {
    title,
    head: html`<meta property="og:title" content="${title} on Trestle" />`,
    content: html`<p class="overline">You’re invited</p>
      <h1>${title}</h1>
      <p class="muted">${calendar.city}, ${calendar.state}</p>
      <a class="button" href="${createAppUrl(`/invite/${code}`)}">Open in Trestle</a>
      <h2>Don’t have the app yet?</h2>
      <div class="card">
        <p>
          Install Trestle from your phone’s app store. Open Calendars, tap Scan QR and enter this
          code.
        </p>
        <p class="code">${code.slice(0, 4)} ${code.slice(4)}</p>
      </div>`,
  };
}

export default async function registerInvitePageRoutes(app) {
  app.get('/invite/:code', {
    ...PAGE_ROUTE_OPTIONS,
    config: { ...PAGE_ROUTE_OPTIONS.config, rateLimit: CODE_RATE_LIMIT },
    async handler({ caller, params }, reply) {
      try {
        return sendPage(
          reply,
          createInvitePage(await previewInvite(app.pool, caller, params.code)),
        );
      } catch (error) {
        if (!(error instanceof InvalidInviteError)) throw error;
        return sendPage(reply.code(404), INVALID_INVITE_PAGE);
      }
    },
  });
}
