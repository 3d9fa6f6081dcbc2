import { handleSmsReply } from '../../server/src/modules/smsReplies/service.js';
import {
  createPhoneUser,
  createTwoStepUser,
  getLastLink,
  listMessages,
  PASSWORD,
  postAuth,
  verifyEmail,
} from '../../server/test/support/accounts.js';
import { createUser } from '../../server/test/support/fixtures.js';
import { captureScreen, captureWhenVisible } from '../support/screenshots.js';
import {
  enterCode,
  enterLastCode,
  enterPassword,
  openPasswordSignIn,
  requestEmailCode,
  submitSignUp,
} from '../support/signIn.js';
import { expect, test } from '../support/test.js';

/** Opens a screen from a button, captures it once `text` shows, and goes back. */
async function captureSubscreen(device, buttonName, text, name) {
  await device.pressButton(buttonName);
  await captureWhenVisible(device, text, name);
  await device.pressButton('Back');
}

test('sign-up by phone', async ({ device, server }) => {
  await device.launchApp();
  await captureWhenVisible(device, 'Continue with Google', 'sign-in');

  await device.pressButton('Continue with phone');
  await device.fillField('Mobile number', '(319) 555-0190');
  await captureScreen(device, 'sign-in-phone');
  const pendingRoute = new Promise((resolve) => {
    device.page.route(`${server.url}/v1/auth/phone`, resolve, { times: 1 });
  });
  await device.pressButton('Text me a code');
  await captureScreen(device, 'sign-in-saving', { isLoading: true });
  await (await pendingRoute).continue();
  await captureWhenVisible(device, 'Enter your code', 'sign-in-code');
  await enterLastCode(device, server, '+13195550190');
  await captureWhenVisible(device, 'Add your email', 'sign-up-email');
  await requestEmailCode(device, 'nora@example.org');
  await enterLastCode(device, server, 'nora@example.org');
  await device.fillField('First and last name', 'Nora Lind');
  await captureScreen(device, 'sign-up');
  await device.pressButton('Create account');
  await captureScreen(device, 'sign-up-errors');
  await device.pressButton(/^Birth month/);
  await captureWhenVisible(device, 'January', 'sign-up-birth-month');
  await device.pressButton('Close');
  await submitSignUp(device, { birthYear: '2017' });
  await captureWhenVisible(device, 'Ask a parent to add you', 'sign-up-under-13');
});

test('sign-in failures', async ({ device }) => {
  await device.launchApp('/sign-in/link?token=expired');
  await captureWhenVisible(device, 'That link didn’t work', 'sign-in-link-expired');
  await device.pressButton('Get a new link');
  await captureWhenVisible(device, 'What’s your email?', 'sign-in-email');

  await device.disconnectApi();
  await device.launchApp();
  await captureWhenVisible(device, 'We can’t reach Trestle', 'sign-in-unreachable');
});

test('a password reset after a device was signed out', async ({ device, server }) => {
  const user = await createUser(server);
  await device.launchAppAs({ ...user, token: 'expired' }, '/');
  await captureWhenVisible(device, 'You were signed out', 'sign-in-expired');

  await postAuth(server, 'email', { email: user.email, intent: 'passwordReset' });
  await device.launchApp(getLastLink(server, user.email));
  await captureWhenVisible(device, 'Choose a new one', 'sign-in-new-password');
});

test('second step', async ({ device, server }) => {
  const user = await createTwoStepUser(server, { email: 'eli@example.org' });
  await device.launchApp();
  await openPasswordSignIn(device);
  await captureScreen(device, 'sign-in-password');
  await captureSubscreen(device, 'Forgot your password?', 'Email me a code', 'sign-in-reset');
  await enterPassword(device, user.email);

  for (const text of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Too many tries',
  ]) {
    await enterCode(device, '482913');
    await expect(device.getText(text)).toBeVisible();
    if (text === '3 tries left') await captureScreen(device, 'sign-in-code-error');
  }
  await captureScreen(device, 'sign-in-code-locked');

  await device.pressButton('I lost my phone and my codes');
  await captureWhenVisible(device, 'Get back in', 'sign-in-recover');
  await requestEmailCode(device, user.email);
  await enterLastCode(device, server, user.email);
  await captureWhenVisible(device, 'Got it', 'sign-in-recover-scheduled');
});

test('profile', async ({ device, server }) => {
  const email = 'maya@example.org';
  const user = await createPhoneUser(server, {
    displayName: 'Maya Brandt',
    email,
    phone: '+13195550142',
  });
  const credentials = { email, password: PASSWORD, deviceName: 'Pixel 9' };
  await postAuth(server, 'platform', {
    provider: 'apple',
    idToken: `verified:${email}`,
    deviceName: 'iPad Air',
  });
  const { token } = (await postAuth(server, 'password', credentials)).body;
  await device.launchAppAs({ ...user, token }, '/profile');

  await device.getControl('switch', 'Two-step sign-in').click();
  await captureWhenVisible(device, 'Turn on', 'account-two-step');
  await device.pressButton('Turn on');
  await captureWhenVisible(device, 'Save these codes', 'account-new-codes');
  await device.pressButton('I’ve saved them');
  await captureWhenVisible(device, '10 left', 'profile');

  await device.pressButton(/^Email digest/);
  await captureWhenVisible(device, 'Weekly', 'profile-digest');
  await device.getControl('radio', /^Weekly/).click();
  await captureWhenVisible(device, 'Save changes', 'profile-unsaved');
  await device.selectTab('Feed');
  await captureWhenVisible(device, 'Discard your changes?', 'profile-leave-warning');
  await device.pressButton('Keep editing');
  await device.pressButton('Undo');

  await device.pressButton(/^Maya Brandt/);
  await captureWhenVisible(device, 'Your details', 'account-details');
  await captureSubscreen(device, /^Change email/, 'Change your email', 'account-email');
  await device.pressButton('Back');
  await captureSubscreen(device, /^\(319\)/, 'Change your number', 'account-phone');
  await device.getControl('switch', 'Two-step sign-in').click();
  await captureWhenVisible(device, 'Turn off', 'account-two-step-off');
  await device.pressButton('Back');
  await captureSubscreen(device, /^Recovery codes/, 'Get new codes', 'account-recovery-codes');
  await captureSubscreen(device, /^Password/, 'Change password', 'account-password');
  await captureSubscreen(device, /^Connected accounts/, 'Disconnect', 'account-connected');
  await captureSubscreen(device, 'Signed-in devices', 'iPad Air', 'account-devices');
  await captureSubscreen(device, 'Delete account', 'Delete my account', 'account-delete');
  await device.getControl('button', 'Delete account').evaluate((button) => button.scrollIntoView());
  await captureScreen(device, 'profile-end');
  await device.pressButton(/^Home ZIP code/);
  await captureWhenVisible(device, 'Save ZIP code', 'profile-zip-code');
});

test('security notices', async ({ device, server }) => {
  const user = await createTwoStepUser(server, {
    displayName: 'Theo Lindqvist',
    email: 'theo@example.org',
  });
  await verifyEmail(server, user.email, 'twoStepReset');
  await device.launchAppAs(user, '/profile');
  await captureWhenVisible(device, 'Keep two-step on', 'profile-reset-pending');

  await handleSmsReply(server.pool, { sender: user.phone, text: 'STOP' });
  server.adapters.clock.setTime('2027-03-01T19:00:00Z');
  await device.launchApp('/profile');
  await captureWhenVisible(device, 'Review two-step sign-in', 'profile-after-stop');
  await device.pressButton('Review');
  await captureWhenVisible(device, 'Confirm it’s you', 'account-confirm');
  await device.fillField('Password', PASSWORD);
  await device.pressButton('Confirm');
  await enterLastCode(device, server, user.email);
  await captureWhenVisible(device, 'Leave it off', 'account-two-step-review');
});

test('guest profile', async ({ device, server }) => {
  const user = await createUser(server, { email: 'robin@example.org', password: PASSWORD });
  await device.launchAppAs(null, '/calendars');
  await device.pressButton('Follow Cedar Falls Chapter');
  await device.selectTab('Profile');
  await captureWhenVisible(device, 'You’re browsing as a guest', 'profile-guest');

  await device.pressButton('Sign in');
  await openPasswordSignIn(device);
  await enterPassword(device, user.email);
  await captureWhenVisible(device, 'Keep following', 'sign-in-keep-follows');
});

test('the sign-in mail and the page of its link', async ({ device, server }) => {
  const email = 'ruby@example.org';
  await postAuth(server, 'email', { email });

  const [mail] = listMessages(server, email);
  await device.page.setContent(mail.html.replaceAll(server.config.PUBLIC_URL, server.url));
  await captureScreen(device, 'mail-sign-in');

  await device.page.goto(server.url + getLastLink(server, email));
  await captureScreen(device, 'web-sign-in-link');
});
