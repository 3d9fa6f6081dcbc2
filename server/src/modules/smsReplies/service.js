import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { runTransaction } from '../../database/transaction.js';
import { enqueueAccountNotice } from '../accountNotices/service.js';
import { deleteDestinationChallenges } from '../challenges/repository.js';
import { deleteOptOut, insertOptOut } from '../smsOptOuts/repository.js';
import { suspendTwoStep } from '../twoStep/repository.js';

const STOP_KEYWORDS = [
  'STOP',
  'STOPALL',
  'UNSUBSCRIBE',
  'CANCEL',
  'END',
  'QUIT',
  'OPTOUT',
  'REVOKE',
];
const START_KEYWORDS = ['START', 'UNSTOP'];

async function stopTexts(client, phone) {
  if (!(await insertOptOut(client, phone))) return;
  await deleteDestinationChallenges(client, phone);

  const user = await suspendTwoStep(client, phone);
  if (!user) return;
  const type = user.needsTwoStepReview ? 'twoStepSuspended' : 'textsStopped';
  await enqueueAccountNotice(client, { email: user.email, type });
}

export async function handleSmsReply(pool, { sender, text }) {
  const phone = parsePhoneNumberFromString(sender, 'US')?.number;
  if (!phone) return;

  const keyword = text.toUpperCase().replace(/[^A-Z]/g, '');
  if (STOP_KEYWORDS.includes(keyword)) {
    await runTransaction(pool, (client) => stopTexts(client, phone));
  } else if (START_KEYWORDS.includes(keyword)) {
    await deleteOptOut(pool, phone);
  }
}
