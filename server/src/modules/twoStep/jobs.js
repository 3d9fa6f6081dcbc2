import { rethrowUnlessPermanent } from '../../adapters/deliveryError.js';
import { runTransaction } from '../../database/transaction.js';
import { isOptedOut } from '../smsOptOuts/repository.js';
import { applyDueTwoStepResets } from './service.js';

async function sendTwoStepResetText({ config, pool, adapters }, { phone, actionPath }) {
  if (!adapters.smsSender || (await isOptedOut(pool, phone))) return;
  const text = `Trestle: two-step sign-in turns off in 72 hours. Not you? Cancel at ${config.PUBLIC_URL}${actionPath}`;
  await adapters.smsSender.sendText({ to: phone, text }).catch(rethrowUnlessPermanent);
}

async function applyTwoStepResets({ pool, adapters }) {
  await runTransaction(pool, (client) => applyDueTwoStepResets(client, adapters.clock.getTime()));
}

export const jobs = { sendTwoStepResetText, applyTwoStepResets };
export const schedules = { applyTwoStepResets: '* * * * *' };
