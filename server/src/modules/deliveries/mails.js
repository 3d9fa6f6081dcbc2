import {
  createBoldBlock,
  createButtonBlock,
  createParagraphBlock,
  renderMail,
} from '../../lib/mailLayout.js';
import { createDigestMail } from '../digests/service.js';

const CHANGE_MAIL_FOOTER =
  'You’re getting this email because you or someone in your family is going, and Trestle can’t send notifications to your phone.';

function createChangeMail({ config }, { notification }) {
  if (!notification) return null;
  const { id, title, body, calendarName, path } = notification;
  const [firstLine, ...otherLines] = body.split('\n');
  const content = renderMail(config, {
    subject: title,
    overline: calendarName,
    blocks: [
      createBoldBlock(firstLine),
      ...otherLines.map(createParagraphBlock),
      createButtonBlock('Open in Trestle', config.PUBLIC_URL + path),
    ],
    footerBlocks: [createParagraphBlock(CHANGE_MAIL_FOOTER)],
  });
  return { ...content, key: `notification.${id}` };
}

// Each returns a mail whose `key` is the same on every attempt, or null if there is nothing to send.
const MAIL_BUILDERS = { changeMail: createChangeMail, digestMail: createDigestMail };

async function sendMail(context, delivery) {
  const mail = await MAIL_BUILDERS[delivery.kind](context, delivery);
  if (!mail || !delivery.email) return;

  const { key, ...content } = mail;
  const messageId = `<${key}@${new URL(context.config.PUBLIC_URL).hostname}>`;
  await context.adapters.mailSender.sendMail({ ...content, to: delivery.email, messageId });
}

/** Returns the deliveries that need no further attempt. */
export async function sendMailBatch(context, deliveries) {
  const attempts = deliveries.map(async (delivery) => {
    try {
      await sendMail(context, delivery);
      return [delivery];
    } catch (error) {
      context.logger.warn({ err: error, deliveryId: delivery.id }, 'Mail failed');
      return error.isPermanent ? [delivery] : [];
    }
  });
  return (await Promise.all(attempts)).flat();
}
