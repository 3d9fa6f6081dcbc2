import { Piscina } from 'piscina';
import { BadRequestError } from '../../lib/errors.js';

const PARSE_TIMEOUT_MS = 20_000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

const workerPool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

/** Wraps a parser as a worker task. An error loses its class and fields between threads. */
export function createParserTask(parseInput) {
  return (input) => {
    try {
      return { preview: parseInput(input) };
    } catch (error) {
      if (!(error instanceof BadRequestError)) throw error;
      return { refusal: { code: error.code, message: error.message, details: error.details } };
    }
  };
}

/** Runs the task that `workerUrl` exports in a worker thread, which is terminated at the timeout. */
export async function runParser(workerUrl, input, timeoutMs = PARSE_TIMEOUT_MS) {
  const signal = AbortSignal.timeout(timeoutMs);
  const { preview, refusal } = await workerPool
    .run(input, { filename: workerUrl.href, signal })
    .catch((error) => {
      if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new BadRequestError(
        'INPUT_TOO_COMPLEX',
        `Parsing exceeded ${timeoutMs} ms or the memory limit`,
      );
    });
  if (refusal) throw new BadRequestError(refusal.code, refusal.message, refusal.details);
  return preview;
}
