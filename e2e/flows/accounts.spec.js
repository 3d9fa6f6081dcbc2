import {
  createEmail,
  createPhone,
  createPhoneUser,
  getLastLink,
  submitPassword,
} from '../../server/test/support/accounts.js';
import { createEventFixture, createUser } from '../../server/test/support/fixtures.js';
import {
  enterCode,
  enterLastCode,
  enterPassword,
  openPasswordSignIn,
  requestEmailCode,
  submitSignUp,
} from '../support/signIn.js';
import { expect, test } from '../support/test.js';

async function signInWithRecoveryCode(device, user, recoveryCode) {
  await openPasswordSignIn(device);
  await enterPassword(device, user.email);
  await enterCode(device, recoveryCode);
}

async function signOut(device) {
  await device.selectTab('Profile');
  await device.pressButton('Sign out');
}

test('with two-step on, a recovery code signs in once', async ({ device, server }) => {
  const user = await createPhoneUser(server);
  await device.launchAppAs(user, '/profile');
  await device.getControl('switch', 'Two-step sign-in').click();
  await device.pressButton('Turn on');
  const recoveryCode = await device
    .getText(/^\w{5}-\w{5}$/)
    .first()
    .textContent();
  await device.pressButton('I’ve saved them');
  await signOut(device);

  await signInWithRecoveryCode(device, user, recoveryCode);
  await expect(device.getText('Welcome, Robin')).toBeVisible();

  await signOut(device);
  await signInWithRecoveryCode(device, user, recoveryCode);
  await expect(device.getText('Code not accepted')).toBeVisible();
});

test('a guest signs up by phone, keeps their follow and returns to the event', async ({
  device,
  server,
}) => {
  const { calendarId, occurrence } = await createEventFixture(server);
  const [phone, email] = [createPhone(), createEmail()];
  await device.launchAppAs(null, `/calendars/${calendarId}`);
  await device.pressButton(/^Follow/);
  await device.pressButton(new RegExp(occurrence.title));
  await device.pressButton('Sign in to RSVP');

  await device.pressButton('Continue with phone');
  await device.fillField('Mobile number', phone.slice(2));
  await device.pressButton('Text me a code');
  await enterLastCode(device, server, phone);
  await requestEmailCode(device, email);
  await enterLastCode(device, server, email);
  await device.fillField('First and last name', 'Nora Lind');
  await submitSignUp(device);
  await device.pressButton('Keep following');

  await expect(device.getControl('radio', 'Going')).toBeVisible();
  await device.pressButton('Back');
  await expect(device.getControl('button', /^Following/)).toBeVisible();
});

test('the link in a password reset email leads to a new password', async ({ device, server }) => {
  const user = await createUser(server);
  await device.launchApp();
  await openPasswordSignIn(device);
  await device.pressButton('Forgot your password?');
  await requestEmailCode(device, user.email);

  await device.launchApp(getLastLink(server, user.email));
  await device.fillField('New password', 'a brand new password');
  await device.pressButton('Save and sign in');

  await expect(device.getText('Welcome, Robin')).toBeVisible();
  expect((await submitPassword(server, user, 'a brand new password')).user.id).toBe(user.id);
});

test('the link in a sign-in email signs in', async ({ device, server }) => {
  const user = await createUser(server);
  await device.launchApp('/sign-in/email');
  await requestEmailCode(device, user.email);

  await device.launchApp(getLastLink(server, user.email));

  await expect(device.getText('Welcome, Robin')).toBeVisible();
});

test('Apple creates an account, and Google opens the one with its email', async ({
  device,
  server,
}) => {
  await createUser(server, { email: 'google.user@example.org' });
  await device.launchApp();

  await device.pressButton('Continue with Apple');
  await submitSignUp(device);
  await expect(device.getText('Welcome, Avery')).toBeVisible();

  await signOut(device);
  await device.pressButton('Continue with Google');
  await expect(device.getText('Welcome, Robin')).toBeVisible();
});

test('deleting the account an hour after sign-in asks for a code first', async ({
  device,
  server,
}) => {
  const user = await createPhoneUser(server);
  server.adapters.clock.setTime('2027-03-01T19:00:00Z');
  await device.launchAppAs(user, '/profile');

  await device.pressButton('Delete account');
  await device.pressButton('Email me a code');
  await enterLastCode(device, server, user.email);
  await device.pressButton('Delete my account');
  await device.pressButton('Delete for good');

  await expect(device.getControl('button', 'Continue with email')).toBeVisible();
  await expect(device.getText('You were signed out')).toBeHidden();
  expect((await submitPassword(server, user)).code).toBe('INVALID_CREDENTIALS');
});
