import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is "%s"', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermissionStatus()).toBe(expected);
});

test('without a recent position, getPosition reads the current one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 42.5, longitude: -92.4 },
  });

  expect(await location.getPosition()).toEqual({ lat: 42.5, lng: -92.4 });
});
