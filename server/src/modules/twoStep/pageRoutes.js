import formbody from '@fastify/formbody';
import { html } from '../../lib/html.js';
import { sendMessagePage } from '../../lib/messagePage.js';
import { idSchema } from '../../lib/schemas.js';
import { PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';
import { deleteTwoStepReset } from './repository.js';

const OVERLINE = 'Two-step sign-in';

export default async function registerTwoStepPageRoutes(app) {
  await app.register(formbody);

  app.get('/two-step-reset/:resetId', PAGE_ROUTE_OPTIONS, (request, reply) =>
    sendMessagePage(reply, {
      overline: OVERLINE,
      title: 'Keep two-step on?',
      message:
        'Someone who can read your email asked to turn it off. If that wasn’t you, keep it on.',
      content: html`<form method="post"><button class="button">Keep two-step on</button></form>`,
    }),
  );

  app.post('/two-step-reset/:resetId', PAGE_ROUTE_OPTIONS, async ({ params }, reply) => {
    const resetId = idSchema.safeParse(params.resetId).data;
    if (await deleteTwoStepReset(app.pool, { resetId })) {
      return sendMessagePage(reply, {
        overline: OVERLINE,
        title: 'Two-step stays on',
        message: 'The request is cancelled. If it wasn’t yours, change your email’s password too.',
      });
    }
    return sendMessagePage(reply.code(404), {
      overline: OVERLINE,
      title: 'No request is waiting',
      message:
        'It was cancelled or has taken effect. Open Profile in Trestle to check the setting.',
    });
  });
}
