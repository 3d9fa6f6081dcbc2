import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { maps } from './maps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

test('openAddress passes the encoded address to the platform’s maps app', async () => {
  await maps.openAddress('5th & Main #2');

  const searchUrl = Platform.select({ ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' });
  expect(Linking.openURL).toHaveBeenCalledWith(`${searchUrl}5th%20%26%20Main%20%232`);
});
