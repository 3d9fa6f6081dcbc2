import { captureScreen } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('about and support', async ({ device, server }) => {
  await device.launchAppAs(null, '/profile');
  await device.pressButton(/^About Trestle/);
  await expect(device.getText('Contact support')).toBeVisible();
  await captureScreen(device, 'about');

  await device.page.goto(`${server.url}/support`);
  await captureScreen(device, 'web-support');
});

test('a launch that fails', async ({ device }) => {
  await device.page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await device.launchApp();
  await expect(device.getText('Something went wrong')).toBeVisible();
  await captureScreen(device, 'launch-error');
});
