import formbody from '@fastify/formbody';
import { html } from '../../lib/html.js';
import { sendMessagePage } from '../../lib/messagePage.js';
import { idSchema } from '../../lib/schemas.js';
import { createAppUrl, PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';
import { updateDigestToNone } from './repository.js';

const OVERLINE = 'Email digest';
const PROFILE_BUTTON = html`<a class="button" href="${createAppUrl('/profile')}">Open Profile</a>`;

export default async function registerUnsubscribeRoutes(app) {
  await app.register(formbody);

  // Mail scanners open links, so a GET changes nothing.
  app.get('/unsubscribe/:token', PAGE_ROUTE_OPTIONS, (request, reply) =>
    sendMessagePage(reply, {
      overline: OVERLINE,
      title: 'Stop the digest?',
      message: 'You’ll still hear when an event you’re going to is moved or cancelled.',
      content: html`<form method="post"><button class="button">Unsubscribe</button></form>`,
    }),
  );

  app.post('/unsubscribe/:token', PAGE_ROUTE_OPTIONS, async ({ params }, reply) => {
    if (await updateDigestToNone(app.pool, idSchema.safeParse(params.token).data)) {
      return sendMessagePage(reply, {
        overline: OVERLINE,
        title: 'You’re unsubscribed',
        message: 'To get the digest again, open Profile in Trestle.',
        content: PROFILE_BUTTON,
      });
    }
    return sendMessagePage(reply.code(404), {
      overline: OVERLINE,
      title: 'This link isn’t valid',
      message: 'Open Profile in Trestle to turn the digest off.',
      content: PROFILE_BUTTON,
    });
  });
}
