import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { launchTestApp, pressButton, pressControl } from '../../../dev/testing/testApp';

beforeAll(() => {
  Constants.expoConfig.version = '2.3.4';
});

test('a guest reaches the version from Profile', async () => {
  await launchTestApp('/profile', { session: 'guest' });

  await pressButton(/^About Trestle/);

  expect(await screen.findByText('Version 2.3.4')).toBeVisible();
});

test.each([
  ['Contact support', 'https://api.example.org/support'],
  ['Terms of Use', 'https://api.example.org/terms'],
  ['Privacy Policy', 'https://api.example.org/privacy'],
])('%s opens %s', async (name, expectedUrl) => {
  const { adapters } = await launchTestApp('/about');

  await pressControl('link', name);

  expect(adapters.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a device without a browser says so', async () => {
  const { adapters } = await launchTestApp('/about');
  adapters.links.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressControl('link', 'Terms of Use');

  expect(await screen.findByText('No app on this device can open that link.')).toBeOnTheScreen();
});
