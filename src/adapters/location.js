import * as Location from 'expo-location';
import { parsePermissionResponse } from './permissionStatus';

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

export const location = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(parsePermissionResponse),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(parsePermissionResponse),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
