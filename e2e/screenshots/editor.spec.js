import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('the event editor', async ({ device, server }) => {
  const advisor = await signInDemoUser(server, 'advisor');
  await device.launchAppAs(advisor, `/calendars/${advisor.memberships[0].calendarId}/events/new`);
  await device.pressButton('Publish');
  await expect(device.getText('Give the event a title.')).toBeVisible();
  await captureScreen(device, 'editor-error');

  await device.fillField('Title', 'Stated Meeting');
  await device.pressButton('Does not repeat');
  await device.getControl('radio', 'Monthly').click();
  await captureScreen(device, 'editor-repeat');
  await device.pressButton('Done');
  await captureScreen(device, 'editor');
  await device.pressButton('Discard');
  await captureScreen(device, 'editor-discard');
});
