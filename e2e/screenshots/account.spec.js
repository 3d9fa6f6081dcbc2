import { captureScreen } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('sign-in', async ({ device }) => {
  await device.launchApp();
  await expect(device.getText('Every chapter event.')).toBeVisible();
  await captureScreen(device, 'sign-in');

  await device.pressButton('Continue with email');
  await device.pressButton('Sign in');
  await captureScreen(device, 'sign-in-password');
});
