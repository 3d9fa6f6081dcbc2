import { screen } from '@testing-library/react-native';
import { createTestApp, launchTestApp, pressButton } from '../../../dev/testing/testApp';
import * as logoModule from '../../components/ui/Logo';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('unreadable credentials lead to sign-in', async () => {
  const { adapters, launchApp } = createTestApp();
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

  await launchApp();

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('a launch that cannot read the storage can be tried again', async () => {
  const { adapters, launchApp } = createTestApp();
  jest.spyOn(adapters.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  await launchApp();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a screen that fails to render leaves a way back', async () => {
  await launchTestApp('/profile', { session: 'guest' });
  jest.spyOn(logoModule, 'Logo').mockImplementation(() => {
    throw new Error('Render failed');
  });

  await pressButton(/^About Trestle/);
  await screen.findByRole('heading', { name: 'Something went wrong' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeVisible();
});
