import formbody from '@fastify/formbody';
import { z } from 'zod';
import { ApiError } from '../../lib/errors.js';
import { sendMessagePage } from '../../lib/messagePage.js';
import { SEND_RATE_LIMIT } from '../../lib/rateLimits.js';
import { emailSchema } from '../../lib/schemas.js';
import { PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';
import { secretTokenSchema } from '../auth/schemas.js';
import { startEmailSignIn } from '../auth/service.js';
import { verifyCode, verifyLink } from '../auth/stepService.js';
import { codeSchema } from '../challenges/schemas.js';
import {
  createConfirmationPage,
  createLinkSentPage,
  createRequestPage,
  createSecondStepPage,
  DELETED_PAGE,
} from './pages.js';

function createFormRouteOptions(fields) {
  return {
    config: { ...PAGE_ROUTE_OPTIONS.config, rateLimit: SEND_RATE_LIMIT },
    schema: { ...PAGE_ROUTE_OPTIONS.schema, body: z.object(fields) },
  };
}

function createResultPage(result) {
  if (result.step === 'accountDeleted') return DELETED_PAGE;
  if (result.step === 'secondStep') return createSecondStepPage(result);
  return createRequestPage({ errorCode: 'LINK_EXPIRED' });
}

/** Shows a refusal in the form that caused it. Other errors go to the API's error handler. */
function handleFormError(error, { body }, reply) {
  if (!error.validation && !(error instanceof ApiError)) throw error;

  const errorCode = error.validation ? 'VALIDATION_FAILED' : error.code;
  const readField = (name) => z.string().safeParse(body?.[name]).data;
  const flowToken = readField('flowToken');
  const page =
    flowToken && errorCode !== 'FLOW_EXPIRED'
      ? createSecondStepPage({ flowToken, errorCode })
      : createRequestPage({ email: readField('email'), errorCode });
  return sendMessagePage(reply.code(error.statusCode), page);
}

export default async function registerAccountDeletionPageRoutes(app) {
  await app.register(formbody);
  app.setErrorHandler(handleFormError);

  app.get('/delete-account', PAGE_ROUTE_OPTIONS, (request, reply) =>
    sendMessagePage(reply, createRequestPage()),
  );

  app.post('/delete-account', {
    ...createFormRouteOptions({ email: emailSchema }),
    async handler({ caller, body }, reply) {
      await startEmailSignIn(app, caller, { email: body.email, intent: 'accountDeletion' });
      return sendMessagePage(reply, createLinkSentPage(body.email));
    },
  });

  app.get('/delete-account/confirm', PAGE_ROUTE_OPTIONS, ({ query }, reply) =>
    sendMessagePage(reply, createConfirmationPage(query.token)),
  );

  app.post('/delete-account/confirm', {
    ...createFormRouteOptions({ linkToken: secretTokenSchema }),
    handler: async ({ caller, body }, reply) =>
      sendMessagePage(reply, createResultPage(await verifyLink(app, caller, body))),
  });

  app.post('/delete-account/code', {
    ...createFormRouteOptions({ flowToken: secretTokenSchema, code: codeSchema }),
    handler: async ({ caller, body }, reply) =>
      sendMessagePage(reply, createResultPage(await verifyCode(app, caller, body))),
  });
}
