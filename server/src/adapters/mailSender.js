import { createTransport } from 'nodemailer';
import { DeliveryError } from './deliveryError.js';

export function createMailSender({ SMTP_URL, MAIL_FROM, SEND_TIMEOUT_MS }) {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  const from = { name: 'Trestle', address: MAIL_FROM };

  return {
    /** `headers` and `messageId` are optional. Rejects with a DeliveryError. */
    async sendMail({ to, subject, text, html, headers, messageId }) {
      try {
        await transport.sendMail({ from, to, subject, text, html, headers, messageId });
      } catch ({ code, command, responseCode = 'none' }) {
        throw new DeliveryError(`SMTP delivery failed with ${code}; reply code ${responseCode}`, {
          // A refused sender, such as an exhausted quota, is not the fault of this message.
          isPermanent: command === 'RCPT TO' && responseCode >= 500,
        });
      }
    },
  };
}
