import { GUEST } from '../../server/test/support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const WEB_PAGES = {
  'web-terms': '/terms',
  'web-privacy': '/privacy',
  'web-delete-account': '/delete-account',
  'web-delete-account-confirm': '/delete-account/confirm?token=example',
  'web-two-step-reset': '/two-step-reset/example',
};

test('a link to an unknown route', async ({ device }) => {
  await device.launchAppAs(GUEST, '/unknown');
  await expect(device.getControl('button', 'Go to Feed')).toBeVisible();
  await captureScreen(device, 'not-found');
});

test('a screen that fails to render', async ({ device }) => {
  const path = `/occurrences/${crypto.randomUUID()}`;
  await device.page.route(`**/v1${path}`, (route) => route.fulfill({ json: {} }));
  await device.launchAppAs(GUEST, path);
  await expect(device.getControl('button', 'Try again')).toBeVisible();
  await captureScreen(device, 'screen-error');
});

test('legal and account pages', async ({ device, server }) => {
  for (const [name, path] of Object.entries(WEB_PAGES)) {
    await device.page.goto(server.url + path);
    await captureScreen(device, name);
  }
});
