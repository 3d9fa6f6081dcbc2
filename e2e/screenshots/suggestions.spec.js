import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('reviewing suggestions', async ({ device, server }) => {
  const advisor = await signInDemoUser(server, 'advisor');
  const { calendarId } = advisor.memberships[0];
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage/suggestions`);
  await expect(device.getText('Out of date')).toBeVisible();
  await captureScreen(device, 'suggestions');

  await device.pressButton(/^Stated Meeting/);
  await expect(device.getText(/^Applying this will notify/)).toBeVisible();
  await captureScreen(device, 'suggestion-review');
  await device.pressButton('Decline');
  await device.pressButton('Decline suggestion');
  await captureScreen(device, 'suggestion-decline');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await device.pressButton(/^State Convention/);
  await captureScreen(device, 'suggestion-review-agenda');
  await device.pressButton('Back');
  await device.pressButton(/^Pancake Breakfast/);
  await captureScreen(device, 'suggestion-stale');
  await device.pressButton('Back');
  await device.getControl('radio', 'Reviewed').click();
  await captureScreen(device, 'suggestions-reviewed');
});

test('making a suggestion', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'), '/month');
  await device.pressButton(/^23 March/);
  await device.pressButton(/^Stated Meeting.*Cedar Falls/);
  await device.getControl('button', /^Your suggestion/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'suggestion-entry');
  await device.pressButton(/^Suggest a change/);
  await captureScreen(device, 'suggestion-scope');
  await device.pressButton(/^This date/);
  await device.pressButton('Send suggestion');
  await captureScreen(device, 'suggestion-form');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await device.pressButton(/^21 March/);
  await device.pressButton(/^State Convention/);
  await device.pressButton(/^Suggest a change/);
  await device.pressButton(/^Agenda and venues/);
  await expect(device.getControl('button', 'Send suggestion')).toBeVisible();
  await captureScreen(device, 'suggestion-form-agenda');
});

test('own suggestions', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'), '/suggestions');
  await expect(device.getText('Declined')).toBeVisible();
  await captureScreen(device, 'suggestions-own');

  await device.pressButton(/^Game Night/);
  await captureScreen(device, 'suggestion-declined');
  await device.pressButton('Back');
  await device.pressButton(/^Stated Meeting/);
  await captureScreen(device, 'suggestion-waiting');
});

test('no suggestions', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'newUser'), '/suggestions');
  await expect(device.getText('No suggestions yet')).toBeVisible();
  await captureScreen(device, 'suggestions-empty');
});
