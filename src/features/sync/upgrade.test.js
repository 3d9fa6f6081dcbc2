import { screen, waitFor } from '@testing-library/react-native';
import { buildAdvisorProfile, buildOccurrence, CALENDAR_ID } from '../../../dev/testing/builders';
import releasedDevice from '../../../dev/testing/releasedDevices/1.0.0.json';
import { createTestApp, pressButton } from '../../../dev/testing/testApp';

const STORED_OCCURRENCE_ID = '00000000-0000-4000-8000-000000000003';

/** Starts without a network, on the storage that release 1.0.0 wrote. */
async function launchUpgradedApp(url) {
  const occurrences = [buildOccurrence({ id: STORED_OCCURRENCE_ID })];
  const app = createTestApp({ session: 'none', profile: buildAdvisorProfile(), occurrences });
  await app.adapters.storage.multiSet(Object.entries(releasedDevice.storage));
  await app.adapters.secureStorage.multiSet(Object.entries(releasedDevice.secureStorage));
  app.api.isReachable = false;
  await app.launchApp(url);
  return app;
}

test('the cache of release 1.0.0 opens with its queued writes applied', async () => {
  await launchUpgradedApp('/bookmarks');

  expect(await screen.findByRole('button', { name: /^Stated Meeting.*Going/ })).toBeVisible();
});

test('a queued RSVP of release 1.0.0 is sent', async () => {
  const { api, setOnline } = await launchUpgradedApp('/');
  await screen.findByText('Stated Meeting');

  await setOnline(true);

  await waitFor(() => expect(api.listCalls('saveRsvp').at(-1).body.answer).toBe('going'));
});

test('an event draft of release 1.0.0 opens', async () => {
  await launchUpgradedApp(`/calendars/${CALENDAR_ID}/events/new`);

  await pressButton('Continue draft');

  expect(await screen.findByDisplayValue('Car Wash')).toBeVisible();
});

test('a paste review of release 1.0.0 opens', async () => {
  await launchUpgradedApp(`/calendars/${CALENDAR_ID}/events/review?source=paste`);

  expect(await screen.findByText('Spring Formal')).toBeVisible();
});
