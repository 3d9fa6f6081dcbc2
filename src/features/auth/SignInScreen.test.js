import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildOccurrence, USER_ID } from '../../../dev/testing/builders';
import { createTestApp, fillField, launchTestApp, pressButton } from '../../../dev/testing/testApp';

async function submitCredentials() {
  await pressButton('Continue with email');
  await fillField('Email', 'maya@example.org');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

function acceptCredentials(api) {
  api.setHandler('signInWithPassword', () => ({ token: 'new-token', user: api.data.profile }));
}

test('signing in on a fresh install leads to the feed', async () => {
  const { api } = await launchTestApp('/', { session: 'none' });
  acceptCredentials(api);

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'Hello, Maya' })).toBeVisible();
});

test('a guest who signs in returns to the event', async () => {
  const occurrence = buildOccurrence();
  const { api } = await launchTestApp(`/occurrences/${occurrence.id}`, {
    session: 'guest',
    occurrences: [occurrence],
  });
  acceptCredentials(api);
  await pressButton('Sign in to RSVP');

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'Pancake Breakfast' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Going' })).toBeVisible();
});

test('a wrong password is reported in the form', async () => {
  const { api } = await launchTestApp('/', { session: 'none' });
  api.setHandler('signInWithPassword', () => createErrorResponse(401, 'INVALID_CREDENTIALS'));

  await submitCredentials();

  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
});

test('Continue as guest leads to the empty feed', async () => {
  await launchTestApp('/', { session: 'none' });

  await pressButton('Continue as guest');

  expect(await screen.findByText('Follow a calendar to see events')).toBeVisible();
});

test('signing out removes the token and the account’s entries from the device', async () => {
  const { adapters } = await launchTestApp('/profile');
  await screen.findByText('maya@example.org');

  await pressButton('Sign out');

  await waitFor(async () => expect(await adapters.secureStorage.getAllKeys()).toEqual([]));
  expect((await adapters.storage.getAllKeys()).filter((key) => key.includes(USER_ID))).toEqual([]);
});

test('a rejected token leads to sign-in with an explanation', async () => {
  const { api, launchApp } = createTestApp();
  api.setHandler('getProfile', () => createErrorResponse(401, 'UNAUTHENTICATED'));

  await launchApp();

  expect(await screen.findByText('You were signed out')).toBeVisible();
});
