import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitUntil } from '../test/support/waitUntil.js';

const EXIT_TIMEOUT_MS = 30_000;

const SERVICES = {
  api: { fileName: 'server.js', readyPattern: /Server listening at (?<url>[^"]+)/ },
  worker: { fileName: 'worker.js', readyPattern: /Worker connected/ },
};

/** Runs the production entry point of an "api" or a "worker". `log` spans all of its starts. */
export class ServiceProcess {
  log = '';
  url;
  #child;
  #service;
  #environment;

  constructor(serviceName, environment) {
    this.#service = SERVICES[serviceName];
    this.#environment = environment;
    process.once('exit', () => this.#child?.kill('SIGKILL'));
  }

  get isRunning() {
    return this.#child?.exitCode === null && this.#child.signalCode === null;
  }

  async start() {
    const { fileName, readyPattern } = this.#service;
    const logOffset = this.log.length;
    const findReadyLine = () => this.log.slice(logOffset).match(readyPattern);

    const entryPath = path.join(import.meta.dirname, '../src', fileName);
    this.#child = spawn(process.execPath, [entryPath], { env: this.#environment });
    for (const stream of [this.#child.stdout, this.#child.stderr]) {
      stream.on('data', (chunk) => (this.log += chunk));
    }

    await waitUntil(`${fileName} is ready`, () => {
      this.requireRunning();
      return findReadyLine();
    });
    this.url = findReadyLine().groups?.url;
  }

  requireRunning() {
    if (!this.isRunning) {
      throw new Error(`${this.#service.fileName} exited by itself:\n${this.log.slice(-3000)}`);
    }
  }

  /** Sends `signal`, and returns the exit code. */
  async stop(signal) {
    this.requireRunning();
    this.#child.kill(signal);
    const [exitCode] = await once(this.#child, 'exit', {
      signal: AbortSignal.timeout(EXIT_TIMEOUT_MS),
    });
    return exitCode;
  }
}
