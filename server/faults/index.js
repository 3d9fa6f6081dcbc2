import {
  checkFailedResponses,
  checkLogs,
  checkMails,
  checkPushes,
  checkStoredStates,
  waitUntilEmpty,
} from './checks.js';
import { createCluster } from './cluster.js';
import {
  endStall,
  injectCrashes,
  injectOutage,
  terminateApiDuringRequest,
  terminateWorkers,
} from './faults.js';
import { runWorkload } from './workload.js';

const cluster = await createCluster();

/** `runAction(cluster)` rejects on a failure, and may return a summary. */
async function runStep(description, runAction) {
  const startTime = Date.now();
  const summary = await runAction(cluster);
  const duration = `${Math.round((Date.now() - startTime) / 1000)} s`;
  console.log(`ok  ${description} (${summary ?? duration})`);
}

try {
  await Promise.all(cluster.services.map((service) => service.start()));

  const sequences = await runWorkload(cluster, async () => {
    await runStep('the API recovers from each SIGKILL and cut connection', injectCrashes);
    await runStep('a database outage gives 503 and ends without a restart', injectOutage);
    cluster.databaseProxy.stallConnections();
  });

  await runStep('the job queue drains', () => waitUntilEmpty(cluster, 'graphile_worker.jobs'));
  await runStep('a failed request gets 503 or no response', () => checkFailedResponses(sequences));
  await runStep('every write is whole, with its inbox row once', () =>
    checkStoredStates(cluster, sequences),
  );
  await runStep('the outbox drains', () => waitUntilEmpty(cluster, 'deliveries'));
  await runStep('every push reaches the relay', checkPushes);
  await runStep('every mail reaches the SMTP server', checkMails);
  await runStep('the API outlasts stalled connections', endStall);
  await runStep('SIGTERM finishes a request in flight', terminateApiDuringRequest);
  await runStep('SIGTERM stops the workers cleanly', terminateWorkers);
  await runStep('the logs hold no email address or token', checkLogs);
} finally {
  await cluster.remove();
}
