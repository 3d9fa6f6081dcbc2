import { EventEmitter, once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { HEARTBEAT_INTERVAL_MS, recoverAbandonedJobs } from './heartbeat.js';

const MODULES_URL = new URL('../modules/', import.meta.url);
const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' };

/**
 * Imports every `modules/<name>/jobs.js`. Each exports `jobs`, an object of
 * `(context, payload) => Promise`, and optionally `schedules`, an object of UTC cron patterns.
 */
async function loadJobDefinitions() {
  const urls = readdirSync(MODULES_URL)
    .map((moduleName) => new URL(`${moduleName}/jobs.js`, MODULES_URL))
    .filter((url) => existsSync(url));
  const modules = await Promise.all(urls.map((url) => import(url)));
  return {
    jobs: modules.flatMap((module) => Object.entries(module.jobs)),
    schedules: modules.flatMap((module) => Object.entries(module.schedules ?? {})),
  };
}

/**
 * `context` is `{ config, pool, adapters, logger }` and is passed to every job. `runningJobIds`
 * holds the id of each job while it runs.
 */
export async function createWorkerOptions(context, runningJobIds = new Set()) {
  const { jobs, schedules } = await loadJobDefinitions();
  const events = new EventEmitter()
    .on('job:start', ({ job }) => runningJobIds.add(job.id))
    .on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  return {
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    events,
    logger: new Logger(() => (level, message) => context.logger[PINO_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      jobs.map(([jobName, runJob]) => [jobName, (payload) => runJob(context, payload)]),
    ),
    parsedCronItems: parseCronItems(schedules.map(([task, match]) => ({ task, match }))),
  };
}

/** Runs jobs until `signal` aborts or the query that claims a job fails. */
async function runQueue(options, signal) {
  const runner = await run(options);

  // The runner caches the rejection of its first query, and would then never claim a job.
  const failure = once(runner.events, 'worker:getJob:error', { signal });
  await Promise.race([runner.promise, failure.catch(() => {})]);

  // stop() rejects if the runner is already stopping by itself.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

async function repeatUntilAborted(runStep, { intervalMs, signal, logger }) {
  while (!signal.aborted) {
    await runStep().catch((error) => logger.error({ err: error }, 'Job queue is unavailable'));
    await setTimeout(intervalMs, undefined, { signal }).catch(() => {});
  }
}

/** The worker outlasts a database outage. `stop` resolves once the running jobs have finished. */
export async function startWorker(context) {
  const runningJobIds = new Set();
  const options = await createWorkerOptions(context, runningJobIds);
  const controller = new AbortController();
  const { signal } = controller;
  const { logger } = context;

  const loops = [
    // graphile-worker caches state by options object, so each run gets a copy.
    repeatUntilAborted(() => runQueue({ ...options }, signal), {
      intervalMs: RESTART_DELAY_MS,
      signal,
      logger,
    }),
    repeatUntilAborted(() => recoverAbandonedJobs(context, [...runningJobIds]), {
      intervalMs: HEARTBEAT_INTERVAL_MS,
      signal,
      logger,
    }),
  ];

  async function stopWorker() {
    controller.abort();
    await Promise.all(loops);
  }
  return { stop: stopWorker };
}
