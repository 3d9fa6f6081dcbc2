import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Dimensions } from 'react-native';
import { AdaptersContext } from '../../src/adapters/context';
import { CREDENTIALS_KEY, HAS_ENTERED_KEY } from '../../src/api/session';
import { createFakeApiServer } from '../fakeApiServer';
import { buildCalendar, buildProfile } from './builders';
import { createFakeAdapters } from './fakeAdapters';

const ROUTE_DIRECTORY = path.join(__dirname, '../../app');
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// The shape of Metro's `require.context`.
const routes = Object.assign((file) => require(path.join(ROUTE_DIRECTORY, file)), {
  keys: () =>
    readdirSync(ROUTE_DIRECTORY, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => `./${file.replaceAll(path.sep, '/')}`),
});

const fakeServers = [];

afterEach(() => {
  const [error] = fakeServers.splice(0).flatMap((server) => server.errors);
  if (error) throw error;
});

/**
 * Creates one device with fake adapters and a fake API. `session` is "signedIn" (as `profile`),
 * "guest", or "none" for a fresh install.
 */
export function createTestApp({
  session = 'signedIn',
  profile = buildProfile(),
  calendars = [buildCalendar()],
  occurrences = [],
  window,
} = {}) {
  const api = createFakeApiServer({ profile, calendars, occurrences });
  const adapters = createFakeAdapters(api);
  fakeServers.push(api);
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });

  if (session !== 'none') adapters.storage.setItem(HAS_ENTERED_KEY, 'true');
  if (session === 'signedIn') {
    adapters.secureStorage.setItem(
      CREDENTIALS_KEY,
      JSON.stringify({ userId: profile.id, token: 'test-token' }),
    );
  }

  let rendering;
  return {
    api,
    adapters,

    /** Starts the whole app at `url`. A second call is a relaunch with the device's storage. */
    async launchApp(url = '/') {
      rendering?.unmount();
      rendering = render(
        <AdaptersContext value={adapters}>
          <ExpoRoot context={routes} location={url} />
        </AdaptersContext>,
      );
      await waitFor(() => screen.getAllByRole(/button|tab|header|heading/));
    },

    async setOnline(isOnline) {
      api.isReachable = isOnline;
      const [listener] = adapters.network.subscribeToConnectivity.mock.lastCall ?? [];
      await act(async () => listener?.(isOnline));
    },
  };
}

export async function launchTestApp(url, options) {
  const app = createTestApp(options);
  await app.launchApp(url);
  return app;
}

/** Waits for the control with this role and accessible name, and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Picks a YYYY-MM-DD date or an HH:mm time in the date or time control named `name`. */
export async function pickDateTime(name, value) {
  const control = await screen.findByRole('button', { name });
  await act(async () => void fireEvent(control, 'change', value));
}
