import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildPage,
  buildProfile,
  createId,
  USER_ID,
} from '../../../dev/testing/builders';
import { createTestApp, fillField, pressButton, pressControl } from '../../../dev/testing/testApp';
import { openAccountStorage } from '../../api/accountStorage';
import { storeDraft } from '../eventEditor/drafts';

const VERIFIED_PHONE = { phone: '+13195550142', phoneVerified: true };

async function launchProfile(profile, { hasTexts = true } = {}) {
  const app = createTestApp({ profile: buildProfile(profile) });
  const { api } = app;
  api.setHandler('getSignInMethods', () => ({ hasTexts, providers: [] }));
  api.setHandler('getCurrentAuthSession', () => ({ hasRecentSignIn: true }));
  api.setHandler('updateProfile', ({ body }) => Object.assign(api.data.profile, body));
  await app.launchApp('/profile');
  return app;
}

async function openSecondStepConfirmation() {
  const { api } = await launchProfile({ ...VERIFIED_PHONE, twoStep: true, recoveryCodeCount: 10 });
  const challenge = { channel: 'sms', destinationHint: '0142' };
  api.setHandler('getCurrentAuthSession', () => ({ hasRecentSignIn: false }));
  api.setHandler('startEmailSignIn', () => ({ step: 'secondStep', flowToken: 'token', challenge }));
  await pressButton(/^Recovery codes/);
  await pressButton('Email me a code');
  return api;
}

/** Holds back the empty response of an operation until the returned function is called. */
function deferResponse(api, operationId) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  api.setHandler(operationId, () => response);
  return () => act(async () => resolveResponse());
}

async function expectNoAccountOnDevice({ secureStorage, storage }) {
  await screen.findByRole('button', { name: 'Continue with email' });
  await waitFor(async () => expect(await secureStorage.getAllKeys()).toEqual([]));
  expect((await storage.getAllKeys()).filter((key) => key.includes(USER_ID))).toEqual([]);
}

test('Save changes sends only the changed settings', async () => {
  const { api } = await launchProfile();
  await pressControl('switch', 'New events');
  await pressButton(/^Email digest/);
  await pressControl('radio', /^Weekly/);

  await pressButton('Save changes');

  await screen.findByText('Settings saved');
  expect(api.listCalls('updateProfile')[0].body).toEqual({ notifyNew: true, digest: 'weekly' });
});

test('a failed save keeps the changes', async () => {
  const { api } = await launchProfile();
  api.setHandler('updateProfile', () => createErrorResponse(500, 'INTERNAL_ERROR'));
  await pressControl('switch', 'New events');

  await pressButton('Save changes');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByRole('switch', { name: 'New events' })).toBeChecked();
});

test('a new edit does not show the error of an earlier save', async () => {
  const { api } = await launchProfile();
  api.setHandler('updateProfile', () => createErrorResponse(500, 'INTERNAL_ERROR'));
  await pressControl('switch', 'New events');
  await pressButton('Save changes');
  await screen.findByText('Something went wrong. Try again.');

  await pressButton('Undo');
  await pressControl('switch', 'New events');

  expect(screen.queryByText('Something went wrong. Try again.')).toBeNull();
});

test('Keep editing cancels a tab switch with unsaved changes', async () => {
  await launchProfile();
  await pressControl('switch', 'New events');

  await pressControl('tab', 'Feed');
  await pressButton('Keep editing');

  expect(screen.getByRole('switch', { name: 'New events' })).toBeChecked();
});

test('Discard changes switches the tab and restores the setting', async () => {
  await launchProfile();
  await pressControl('switch', 'New events');

  await pressControl('tab', 'Feed');
  await pressButton('Discard changes');

  await screen.findByRole('tab', { name: 'Feed', selected: true });
  await pressControl('tab', 'Profile');
  expect(await screen.findByRole('switch', { name: 'New events' })).not.toBeChecked();
});

test('Android’s back button warns about unsaved changes', async () => {
  await launchProfile();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('switch', 'New events');
  const [, handleBackPress] = addListener.mock.lastCall;
  addListener.mockRestore();

  await act(async () => handleBackPress());

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('going back with an edited name warns', async () => {
  await launchProfile();
  await pressButton(/^Maya Brandt/);
  await fillField('First and last name', 'Maya Lind');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a phone number is verified with its code', async () => {
  const { api } = await launchProfile();
  api.setHandler('confirmContactChange', () => Object.assign(api.data.profile, VERIFIED_PHONE));
  await pressButton(/^Phone number/);
  await screen.findByRole('button', { name: 'Send code' });

  await fillField('Mobile number', '319 555 0142');
  await pressButton('Send code');
  await fillField('Code', '482913');
  await pressButton('Verify');

  expect(await screen.findByRole('button', { name: '(319) 555-0142, Verified' })).toBeVisible();
});

test('turning two-step on shows recovery codes to copy', async () => {
  const { api, adapters } = await launchProfile(VERIFIED_PHONE);
  api.setHandler('enableTwoStep', () => ({ recoveryCodes: ['K7M2QX9DPA', 'W4HT8ZRC3N'] }));
  await pressControl('switch', 'Two-step sign-in');
  await pressButton('Turn on');

  await pressButton('Copy');

  expect(adapters.sharing.copyText).toHaveBeenCalledWith(
    'Trestle recovery codes\nK7M2Q-X9DPA\nW4HT8-ZRC3N',
  );
});

test('after STOP, Profile shows that texts are off and asks for a review', async () => {
  await launchProfile({ ...VERIFIED_PHONE, smsOptOut: true, needsTwoStepReview: true });

  expect(await screen.findByText('Texts off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review' })).toBeVisible();
});

test('without a text gateway, phone and two-step are hidden', async () => {
  await launchProfile({}, { hasTexts: false });

  await screen.findByRole('button', { name: 'Signed-in devices' });

  expect(screen.queryByText(/Phone number|Two-step/)).toBeNull();
});

test('a change refused for an old sign-in keeps its text through the confirmation', async () => {
  const { api } = await launchProfile({ hasPassword: true });
  api.setHandler('changePassword', () => createErrorResponse(403, 'RECENT_SIGN_IN_REQUIRED'));
  api.setHandler('signInWithPassword', () => ({ token: 'test-token', user: api.data.profile }));
  await pressButton(/^Password/);
  await fillField('New password', 'a brand new password');
  await pressButton('Save password');

  await fillField('Password', 'correct horse');
  await pressButton('Confirm');

  expect(await screen.findByLabelText('New password')).toHaveDisplayValue('a brand new password');
});

test('Profile counts a recovery code that confirmed a change', async () => {
  const api = await openSecondStepConfirmation();
  const user = { ...api.data.profile, recoveryCodeCount: 9 };
  api.setHandler('verifyCode', () => ({ token: 'test-token', user }));

  await fillField('Code', 'K7M2Q-X9DPA');
  await pressButton('Verify');

  expect(await screen.findByText(/codes left/)).toHaveTextContent('9 codes left');
});

test('a two-step reset requested on this device refetches the profile', async () => {
  const api = await openSecondStepConfirmation();
  const twoStepResetAt = '2027-03-04T18:00:00.000Z';
  api.setHandler('verifyCode', () => ({ step: 'twoStepResetScheduled', twoStepResetAt }));
  const callCount = api.listCalls('getProfile').length;

  await fillField('Code', '482913');
  await pressButton('Verify');

  await screen.findByRole('button', { name: 'Got it' });
  expect(api.listCalls('getProfile')).toHaveLength(callCount + 1);
});

test('a save that finishes after its screen was left does not go back again', async () => {
  const { api } = await launchProfile();
  const releaseResponse = deferResponse(api, 'changePassword');
  await pressButton(/^Password/);
  await fillField('New password', 'a brand new password');
  await pressButton('Save password');
  await pressButton('Back');

  await releaseResponse();

  await screen.findByText('Password saved');
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('another device is signed out from the device list', async () => {
  const { api } = await launchProfile();
  const tablet = {
    id: createId(),
    deviceName: 'iPad Air',
    lastUsedAt: '2027-02-20T18:00:00.000Z',
    isCurrent: false,
  };
  api.setHandler('listAuthSessions', () => buildPage([tablet]));
  await pressButton('Signed-in devices');

  await pressButton('Sign out iPad Air');
  await pressButton('Yes, sign out');

  await screen.findByText('Signed out');
  expect(api.listCalls('deleteAuthSession')[0].params).toEqual({ authSessionId: tablet.id });
});

test('signing out removes the account from the device', async () => {
  const { adapters } = await launchProfile();
  await screen.findByText('maya@example.org');

  await pressButton('Sign out');

  await expectNoAccountOnDevice(adapters);
});

test('signing out does not wait for the server', async () => {
  const { api, adapters } = await launchProfile();
  const releaseResponse = deferResponse(api, 'signOut');
  await screen.findByText('maya@example.org');

  await pressButton('Sign out');

  expect(await adapters.secureStorage.getAllKeys()).toEqual([]);
  await releaseResponse();
});

test('signing out with an event draft warns first', async () => {
  const { adapters, launchApp } = createTestApp();
  const storage = await openAccountStorage(adapters.storage, USER_ID);
  storeDraft({ storage }, { key: 'draft' });
  await launchApp('/profile');
  await screen.findByText('maya@example.org');

  await pressButton('Sign out');

  expect(screen.getByText('Sign out and lose 1 draft?')).toBeVisible();
});

test('deleting the account removes it from the device', async () => {
  const { api, adapters } = await launchProfile();
  await pressButton('Delete account');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await expectNoAccountOnDevice(adapters);
  expect(api.listCalls('deleteAccount')).toHaveLength(1);
});

test('a chapter of the user opens from the profile', async () => {
  await launchProfile(buildAdvisorProfile());

  await pressButton('Cedar Falls Chapter, Advisor');

  expect(await screen.findByRole('button', { name: 'Manage' })).toBeVisible();
});
