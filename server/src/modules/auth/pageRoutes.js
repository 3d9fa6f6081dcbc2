import { html } from '../../lib/html.js';
import { sendMessagePage } from '../../lib/messagePage.js';
import { createAppUrl, PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';

export default async function registerAuthPageRoutes(app) {
  // Mail scanners open links, so this page neither checks nor consumes the token.
  app.get('/sign-in/link', PAGE_ROUTE_OPTIONS, ({ query: { token = '' } }, reply) => {
    const appUrl = createAppUrl(`/sign-in/link?${new URLSearchParams({ token })}`);
    return sendMessagePage(reply, {
      overline: 'Sign in',
      title: 'Continue in the app',
      message:
        'Not on the phone or tablet that has Trestle? Type the 6-digit code from the email into the app instead.',
      content: html`<a class="button" href="${appUrl}">Open Trestle</a>`,
    });
  });
}
