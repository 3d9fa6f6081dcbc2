import { rethrowUnlessPermanent } from '../../adapters/deliveryError.js';
import { renderNoticeMail } from './notices.js';

async function sendAccountNotice({ config, adapters }, { email, ...notice }) {
  const mail = { to: email, ...renderNoticeMail(config, notice) };
  await adapters.mailSender.sendMail(mail).catch(rethrowUnlessPermanent);
}

export const jobs = { sendAccountNotice };
