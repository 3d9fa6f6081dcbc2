import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildOccurrence, buildProfile, CALENDAR_ID } from '../../../dev/testing/builders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const SECOND_STEP = {
  step: 'secondStep',
  flowToken: 'flow-token',
  challenge: { channel: 'sms', destinationHint: '0142' },
  isCodeSent: true,
};

const SIGN_UP_STEP = { step: 'signUp', flowToken: 'flow-token', suggestedName: 'Eli' };

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const pressHardwareBack = () => act(async () => void addBackListener.mock.lastCall[1]());

const createSignInResult = (profile) => ({ token: 'new-token', user: buildProfile(profile) });
const findFeedHeading = () => screen.findByRole('heading', { name: 'Hello, Maya' });

/** Launches a fresh install whose API answers with `handlers`, by operationId. */
async function launchSignIn(url, handlers) {
  const app = createTestApp({ session: 'none' });
  Object.entries(handlers).forEach(([operationId, handler]) =>
    app.api.setHandler(operationId, handler),
  );
  await app.launchApp(url);
  return app;
}

async function submitCredentials() {
  await fillField('Email', 'maya@example.org');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

async function signInAsGuest(api) {
  api.setHandler('signInWithPassword', () => createSignInResult({ followedCalendarIds: [] }));
  await pressButton('Continue with email');
  await pressButton('Use a password instead');
  await submitCredentials();
}

async function openSecondStep(verifyCode) {
  const app = await launchSignIn('/sign-in/password', {
    signInWithPassword: () => SECOND_STEP,
    verifyCode,
  });
  await submitCredentials();
  return app;
}

async function submitCode(text) {
  await fillField('Code', text);
  await pressButton('Verify');
}

async function openSignUpEmailCode(email) {
  const challenge = { channel: 'email', destinationHint: email };
  await launchSignIn('/sign-in/phone', {
    startPhoneSignIn: () => ({ ...SECOND_STEP, step: 'code' }),
    verifyCode: () => ({ step: 'email', flowToken: 'email-token' }),
    addSignUpEmail: () => ({ step: 'code', flowToken: 'code-token', challenge, isCodeSent: true }),
  });
  await fillField('Mobile number', '319 555 0142');
  await pressButton('Text me a code');
  await submitCode('482913');
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByLabelText('Code');
}

async function signInWithGuestFollow() {
  const { api } = await launchTestApp('/calendars', { session: 'guest' });
  await pressButton('Follow Cedar Falls Chapter');
  await pressControl('tab', 'Profile');
  await pressButton('Sign in');
  await signInAsGuest(api);
  return api;
}

test('a guest who signs in returns to the event', async () => {
  const occurrence = buildOccurrence();
  const { api } = await launchTestApp(`/occurrences/${occurrence.id}`, {
    session: 'guest',
    occurrences: [occurrence],
  });
  await pressButton('Sign in to RSVP');

  await signInAsGuest(api);

  expect(await screen.findByRole('radio', { name: 'Going' })).toBeVisible();
});

test('pressing Continue as guest twice goes back once', async () => {
  await launchTestApp('/bookmarks', { session: 'guest' });
  await pressButton('Sign in');
  const button = await screen.findByRole('button', { name: 'Continue as guest' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await screen.findByRole('tab', { name: 'Bookmarks' })).toBeSelected();
});

test('Keep following adds the guest’s follows to the account', async () => {
  const api = await signInWithGuestFollow();

  await pressButton('Keep following');

  expect(api.listCalls('followCalendar')).toMatchObject([
    { params: { calendarId: CALENDAR_ID }, isSignedIn: true },
  ]);
});

test('No thanks adds no follow', async () => {
  const api = await signInWithGuestFollow();

  await pressButton('No thanks');

  expect(api.listCalls('followCalendar')).toEqual([]);
});

test('a wrong password is reported in the form', async () => {
  await launchSignIn('/sign-in/password', {
    signInWithPassword: () => createErrorResponse(401, 'INVALID_CREDENTIALS'),
  });

  await submitCredentials();

  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
});

test('methods that the server is not configured for are hidden', async () => {
  await launchSignIn('/', { getSignInMethods: () => ({ hasTexts: false, providers: ['google'] }) });

  await screen.findByRole('button', { name: 'Continue with Google' });

  expect(screen.queryByRole('button', { name: /phone|Apple/ })).toBeNull();
});

test('with the server unreachable, sign-in offers Retry and a guest still gets in', async () => {
  const { api, launchApp } = createTestApp({ session: 'none' });
  api.isReachable = false;
  await launchApp();
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Continue as guest');

  expect(await screen.findByText('Follow a calendar to see events')).toBeVisible();
});

test('an email link signs in', async () => {
  const { api } = await launchSignIn('/sign-in/link?token=abc', {
    verifyLink: () => createSignInResult(),
  });

  await findFeedHeading();

  expect(api.listCalls('verifyLink')).toMatchObject([
    { body: { linkToken: 'abc', deviceName: 'Test phone' } },
  ]);
});

test('a used link on a signed-in device does not ask for a new one', async () => {
  const { api, launchApp } = createTestApp();
  api.setHandler('verifyLink', () => createErrorResponse(400, 'LINK_EXPIRED'));

  await launchApp('/sign-in/link?token=abc');

  await screen.findByRole('button', { name: 'Got it' });
  expect(screen.getByText('You’re already signed in')).toBeVisible();
});

test('the code box takes a pasted recovery code', async () => {
  const { api } = await openSecondStep(() => createSignInResult());

  await submitCode(' k7m2q-x9dpa\n');

  await findFeedHeading();
  expect(api.listCalls('verifyCode')[0].body.code).toBe('K7M2QX9DPA');
});

test('the code box takes a pasted text message', async () => {
  await openSecondStep(() => createSignInResult());

  await fillField('Code', '482913 is your Trestle code. It expires in 10 minutes.');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('482913');
});

test('a wrong code shows the tries left and plays the error haptic', async () => {
  const { adapters } = await openSecondStep(() =>
    createErrorResponse(401, 'CODE_NOT_ACCEPTED', { remainingAttemptCount: 3 }),
  );

  await submitCode('482913');

  expect(await screen.findByText('Code not accepted')).toBeVisible();
  expect(screen.getByText('3 tries left')).toBeVisible();
  expect(adapters.haptics.playFailure).toHaveBeenCalledTimes(1);
});

test('an incomplete code uses up no attempt', async () => {
  const { api } = await openSecondStep(() => createSignInResult());

  await submitCode('4829');

  expect(await screen.findByText(/^Enter 6 digits/)).toBeVisible();
  expect(api.listCalls('verifyCode')).toEqual([]);
});

test('a lock shows its remaining time and disables Verify until it ends', async () => {
  await openSecondStep(() =>
    createErrorResponse(429, 'SIGN_IN_LOCKED', { retryAfterSeconds: 899 }),
  );
  await submitCode('482913');
  await screen.findByText(/try again in 15 minutes/);
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();

  jest.setSystemTime(new Date('2027-03-01T18:20:00Z'));

  expect(await screen.findByRole('button', { name: 'Verify', disabled: false })).toBeVisible();
});

test('a new code can be requested once the countdown ends', async () => {
  const { api } = await openSecondStep(() => createSignInResult());
  await screen.findByText(/^Send a new code in 0:\d\d/);
  jest.setSystemTime(new Date('2027-03-01T18:05:00Z'));

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(api.listCalls('resendCode')).toMatchObject([{ body: { flowToken: 'flow-token' } }]);
});

test('a new code empties the code box', async () => {
  await openSecondStep(() => createErrorResponse(401, 'CODE_NOT_ACCEPTED'));
  await submitCode('482913');
  jest.setSystemTime(new Date('2027-03-01T18:05:00Z'));

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test.each([
  ['Back', () => pressButton('Back')],
  ['Android’s back button', pressHardwareBack],
])('%s returns to a mistyped address during a sign-up by phone', async (_, goBack) => {
  await openSignUpEmailCode('maya@exmaple.org');

  await goBack();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@exmaple.org');
});

test('leaving a half-filled sign-up asks first', async () => {
  await launchSignIn('/sign-in/link?token=abc', { verifyLink: () => SIGN_UP_STEP });
  await fillField('Birth year', '2010');

  await pressButton('Back');

  expect(screen.getByText('Leave sign-up?')).toBeVisible();
});

test('a child who signs up is told that a parent adds them', async () => {
  await launchSignIn('/sign-in/link?token=abc', {
    verifyLink: () => SIGN_UP_STEP,
    signUp: () => createErrorResponse(403, 'UNDER_MINIMUM_AGE'),
  });
  await pressButton(/^Birth month/);
  await pressControl('radio', 'June');
  await fillField('Birth year', '2017');
  await pressControl('checkbox', 'I agree to the terms');

  await pressButton('Create account');

  expect(await screen.findByText('Ask a parent to add you')).toBeVisible();
});

test('a rejected token leads to sign-in with an explanation', async () => {
  const { api, launchApp } = createTestApp();
  api.setHandler('getProfile', () => createErrorResponse(401, 'UNAUTHENTICATED'));

  await launchApp();

  expect(await screen.findByText('You were signed out')).toBeVisible();
});
