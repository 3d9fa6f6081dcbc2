import { test as baseTest, expect } from '@playwright/test';
import { createDevAdapters } from '../../server/dev/adapters.js';
import { startDevServer } from '../../server/dev/devServer.js';
import { createTemporaryStorage } from '../../server/test/support/temporaryStorage.js';
import { createDevice } from './device.js';

/** The server and every device start each test here: Monday noon in Chicago. */
const INITIAL_TIME = '2027-03-01T18:00:00Z';

function createRunningClock() {
  let offsetMs = Date.parse(INITIAL_TIME) - Date.now();
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}

export const test = baseTest.extend({
  hasDemoData: [false, { option: true, scope: 'worker' }],
  /** The key of VARIANTS that each device has before the app starts. */
  initialVariant: [null, { option: true }],

  /** The real API and worker on a database of their own. The server's test fixtures accept it. */
  server: [
    async ({ hasDemoData }, provide) => {
      const { config, removeStorage } = await createTemporaryStorage();
      const adapters = { ...createDevAdapters(config), clock: createRunningClock() };
      const server = await startDevServer({ config, adapters, hasDemoData });
      await provide(server);
      await server.stop();
      await removeStorage();
    },
    { scope: 'worker' },
  ],

  /** Returns a function that creates a device: a browser context with its own storage. */
  async addDevice({ browser, server, initialVariant }, provide) {
    const devices = [];
    server.adapters.clock.setTime(INITIAL_TIME);

    await provide(async (contextOptions) => {
      const device = await createDevice(await browser.newContext(contextOptions), server);
      devices.push(device);
      if (initialVariant) await device.applyVariant(initialVariant);
      return device;
    });

    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(devices.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
    const violations = devices.flatMap((device) => device.accessibilityViolations);
    if (violations.length > 0) throw new Error(`axe violations:\n${violations.join('\n')}`);
  },

  async device({ addDevice }, provide) {
    await provide(await addDevice());
  },
});

export { expect };
