import Constants from 'expo-constants';
import { createNativeAdapters } from '../src/adapters';
import { fakePlatformSignIn } from './fakePlatformSignIn';
import { createFakePushGateway } from './fakePushGateway';

export function createDevAdapters({ apiPort }) {
  // The API runs on the machine that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

  return {
    ...createNativeAdapters({ apiUrl: `http://${hostname}:${apiPort}` }),
    platformSignIn: fakePlatformSignIn,
    pushGateway: createFakePushGateway(),
  };
}
