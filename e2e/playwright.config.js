import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('No chromium on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/servePreview.js',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: {
        hasDemoData: true,
        initialVariant: 'light',
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      },
    },
  ],
});
