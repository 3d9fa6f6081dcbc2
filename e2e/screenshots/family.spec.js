import { createEmail } from '../../server/test/support/accounts.js';
import {
  addDependent,
  addSecondGuardian,
  createClaimant,
  createFamilyFixture,
  createGuardianCode,
  TEEN_FIELDS,
} from '../../server/test/support/familyFixtures.js';
import { createUser, listOccurrences } from '../../server/test/support/fixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { enterLastCode } from '../support/signIn.js';
import { expect, test } from '../support/test.js';

test('the family, a dependent and their forms', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'guardian'), '/profile');
  await expect(device.getText('Eli and Nora')).toBeVisible();
  await captureScreen(device, 'family-profile');
  await device.pressButton(/^Family/);
  await captureScreen(device, 'family');
  await device.pressButton('Add a child');
  await device.pressButton('Add to family');
  await captureScreen(device, 'family-add');
  await device.pressButton('Back');
  await device.pressButton(/^Eli Brandt/);
  await captureScreen(device, 'family-dependent');
  await device.pressButton('Edit');
  await captureScreen(device, 'family-edit');
  await device.pressButton('Back');
  await device.pressButton('Delete Eli’s profile');
  await captureScreen(device, 'family-delete-dependent');

  await device.launchApp('/account/delete');
  await expect(device.getText('You’re the only guardian')).toBeVisible();
  await captureScreen(device, 'family-delete-account');
});

test('family answers in the feed and on an event', async ({ device, server }) => {
  const guardian = await signInDemoUser(server, 'guardian');
  const occurrences = await listOccurrences(server, guardian);
  const getPath = (title) => `/occurrences/${occurrences.find((item) => item.title === title).id}`;

  await device.launchAppAs(guardian, '/');
  await expect(device.getText('Up next')).toBeVisible();
  await captureScreen(device, 'family-feed');
  await device.launchApp(getPath('Pancake Breakfast'));
  await expect(device.getControl('button', 'Change answers')).toBeVisible();
  await captureScreen(device, 'family-event');
  await device.pressButton('Change answers');
  await captureScreen(device, 'family-rsvp');
  await device.launchApp(getPath('Ritual Practice'));
  await device.pressButton(/^(Change answers|RSVP for your family)/);
  await captureScreen(device, 'family-rsvp-members-only');
});

test('joining for a dependent, as the guardian and the advisor', async ({
  device,
  addDevice,
  server,
}) => {
  const { guardian, advisor, calendarId } = await createFamilyFixture(server, TEEN_FIELDS, {
    email: 'maya.brandt@example.org',
  });
  const dependent = await addDependent(server, guardian);
  await addSecondGuardian(server, { guardian, dependent }, { email: 'dbrandt@example.org' });

  await device.launchAppAs(guardian, `/calendars/${calendarId}`);
  await device.pressButton(/^Add a family member/);
  await device.getControl('checkbox', 'Nora').click();
  await captureScreen(device, 'family-join');
  await device.pressButton('Send');
  await expect(device.getText('Nora’s request is pending')).toBeVisible();
  await captureScreen(device, 'family-calendar');

  const advisorDevice = await addDevice();
  await advisorDevice.launchAppAs(advisor, `/calendars/${calendarId}/manage/requests`);
  await expect(advisorDevice.getText('Guardian: Maya Brandt')).toBeVisible();
  await captureScreen(advisorDevice, 'family-join-request');
  await advisorDevice.launchApp(`/calendars/${calendarId}/manage/members`);
  await advisorDevice.pressButton(/^Eli Brandt/);
  await captureScreen(advisorDevice, 'family-member');
  await advisorDevice.pressButton('Block Maya Brandt');
  await captureScreen(advisorDevice, 'family-block-guardian');
  await advisorDevice.pressButton('Block guardian');
  await expect(advisorDevice.getControl('button', 'Unblock Maya Brandt')).toBeVisible();

  await device.launchApp(`/calendars/${calendarId}`);
  await expect(device.getText('This calendar is private')).toBeVisible();
  await captureScreen(device, 'family-blocked');
});

test('an empty family and a guardian code', async ({ device, server }) => {
  await device.launchAppAs(await createUser(server), '/family');
  await expect(device.getText('Bring your kids along')).toBeVisible();
  await captureScreen(device, 'family-empty');
  await device.pressButton('Enter a guardian code');
  await device.fillField('Guardian code', 'K7M4 QX9D');
  await device.pressButton('Continue');
  await expect(device.getText(/^That code is wrong/)).toBeVisible();
  await captureScreen(device, 'family-code');

  const code = await createGuardianCode(server, await createFamilyFixture(server));
  await device.fillField('Guardian code', code);
  await device.pressButton('Continue');
  await expect(device.getText('Waiting to be confirmed')).toBeVisible();
  await captureScreen(device, 'family-waiting');
});

test('inviting and confirming a second guardian', async ({ device, server }) => {
  const fixture = await createFamilyFixture(server);
  const path = `/family/${fixture.dependent.id}`;

  await device.launchAppAs(fixture.guardian, path);
  await device.pressButton('Invite a second guardian');
  await expect(device.getText('Guardian code')).toBeVisible();
  await device.getControl('button', /^Delete/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'family-invite');

  await createClaimant(server, fixture, { email: 'dan.brandt@example.org' });
  await device.launchApp(path);
  await expect(device.getControl('button', 'Confirm guardian')).toBeVisible();
  await captureScreen(device, 'family-claimant');
  await device.pressButton('Confirm guardian');
  await expect(device.getControl('button', 'Remove Daniel Brandt')).toBeVisible();
});

test('giving a dependent an account', async ({ device, server }) => {
  const { guardian } = await createFamilyFixture(server, TEEN_FIELDS);
  const email = createEmail();

  await device.launchAppAs(guardian, '/family');
  await device.pressButton(/^Eli Brandt/);
  await device.pressButton(/^Give Eli an account/);
  await expect(device.getControl('textbox', 'Their email')).toBeVisible();
  await captureScreen(device, 'family-conversion');
  await device.fillField('Their email', email);
  await device.pressButton('Send code');
  await enterLastCode(device, server, email);
  await expect(device.getText('Bring your kids along')).toBeVisible();
});
