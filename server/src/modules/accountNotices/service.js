import { enqueueJob } from '../../jobs/queue.js';

/** Mails `email` about a change to its account. `type` is a key of NOTICES. */
export function enqueueAccountNotice(client, { email, type, actionPath }) {
  return enqueueJob(client, 'sendAccountNotice', { email, type, actionPath });
}
