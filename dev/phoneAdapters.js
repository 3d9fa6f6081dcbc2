import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createNativeAdapters } from '../src/adapters';
import { createFakePhoneCalendar } from './fakePhoneCalendar';
import { fakePlatformSignIn } from './fakePlatformSignIn';
import { createFakePushGateway } from './fakePushGateway';

export function createDevAdapters({ apiPort }) {
  // The API runs on the machine that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

  return {
    ...createNativeAdapters({ apiUrl: `http://${hostname}:${apiPort}` }),
    platformSignIn: fakePlatformSignIn,
    pushGateway: createFakePushGateway(),
    // Expo Go lacks the native module of expo-calendar.
    ...(isRunningInExpoGo() && { phoneCalendar: createFakePhoneCalendar() }),
  };
}
