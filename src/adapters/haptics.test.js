import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('a selection plays the touch feedback of the system', () => {
  haptics.playSelection();

  const expectedFunction = Platform.select({
    ios: Haptics.selectionAsync,
    android: Haptics.performAndroidHapticsAsync,
  });
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
