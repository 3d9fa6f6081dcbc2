import { readFile } from 'node:fs/promises';
import { suggestChanges } from '../../server/test/suggestions/fixtures.js';
import { createEventFixture } from '../../server/test/support/fixtures.js';
import { uploadPoster } from '../../server/test/support/posters.js';
import { captureScreen, captureWhenVisible, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const POSTER_FILE_URL = new URL('../../server/dev/demo/posters/car-wash.png', import.meta.url);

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

test('applying a suggested poster', async ({ device, server }) => {
  const { calendarId, advisor, member, event } = await createEventFixture(
    server,
    { title: 'Car Wash' },
    { name: 'Black Hawk Chapter' },
  );
  const { posterUrl } = await uploadPoster(
    server,
    member,
    calendarId,
    await readFile(POSTER_FILE_URL),
  );
  const { body: suggestion } = await suggestChanges(server, member, { event }, { posterUrl });
  await device.launchAppAs(advisor, `/suggestions/${suggestion.id}`);
  await captureWhenVisible(device, 'New poster', 'suggestion-review-poster');

  await device.pressButton('Apply');
  await captureWhenVisible(device, 'Applied by Ada Albright', 'suggestion-applied');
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
  await device.fillField('Description', 'Bring a dish to share.');
  await device.fillField('Note (optional)', 'We voted on a potluck.');
  await captureScreen(device, 'suggestion-form-note');
  await device.pressButton('Close');
  await device.getControl('button', /^Your draft/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'suggestion-draft');
  await device.pressButton('Back');

  await device.pressButton(/^21 March/);
  await device.pressButton(/^State Convention/);
  await device.pressButton(/^Suggest a change/);
  await captureScreen(device, 'suggestion-scope-itinerary');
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

test('suggesting as a guest and as a non-member', async ({ addDevice, server }) => {
  const { event } = await createEventFixture(server, {}, { name: 'Black Hawk Chapter' });
  const path = `/suggestions/new?eventId=${event.id}`;
  const guestDevice = await addDevice();
  await guestDevice.launchAppAs(null, path);
  await captureWhenVisible(guestDevice, 'Sign in for suggestions', 'suggestion-guest');

  const device = await addDevice();
  await device.launchAppAs(await signInDemoUser(server, 'newUser'), path);
  await captureWhenVisible(device, 'Suggestions are for members', 'suggestion-non-member');
});

test('no suggestions', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'newUser'), '/suggestions');
  await expect(device.getText('No suggestions yet')).toBeVisible();
  await captureScreen(device, 'suggestions-empty');

  await device.launchApp(`/suggestions/${crypto.randomUUID()}`);
  await captureWhenVisible(device, 'This suggestion is gone', 'suggestion-missing');
});
