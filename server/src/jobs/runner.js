import { existsSync, readdirSync } from 'node:fs';
import { Logger, parseCronItems, run } from 'graphile-worker';

const MODULES_URL = new URL('../modules/', import.meta.url);
const JOB_CONCURRENCY = 4;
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

/** `context` is `{ config, pool, adapters, logger }` and is passed to every job. */
export async function createWorkerOptions(context) {
  const { jobs, schedules } = await loadJobDefinitions();
  return {
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[PINO_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      jobs.map(([jobName, runJob]) => [jobName, (payload) => runJob(context, payload)]),
    ),
    parsedCronItems: parseCronItems(schedules.map(([task, match]) => ({ task, match }))),
  };
}

export async function startWorker(context) {
  return run(await createWorkerOptions(context));
}
