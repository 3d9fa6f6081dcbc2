/** Runs `stop` once on SIGINT or SIGTERM. */
export function registerShutdownHandler(stop) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= stop();
    });
  }
}
