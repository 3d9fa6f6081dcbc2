import { Buffer } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildAdvisorProfile, CALENDAR_ID } from '../../../dev/testing/builders';
import { readStoredText } from '../../../dev/testing/deviceState';
import { buildLargeAccount } from '../../../dev/testing/largeAccount';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';
import { createSession } from '../../api/session';
import * as skeletonModule from '../../components/ui/Skeleton';
import * as textInputModule from '../../components/ui/TextInputBox';
import * as thumbnailModule from '../occurrences/components/EventThumbnail';
import { syncAccount } from '../sync/syncAccount';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
const largeAccount = buildLargeAccount();

const pendingReads = [];

afterEach(() => {
  // Settling a request clears its timeout.
  for (const { reject } of pendingReads.splice(0)) reject(new Error('Test has ended'));
  jest.restoreAllMocks();
});

async function createCachedApp() {
  const app = createTestApp(largeAccount);
  const session = createSession(app.adapters);
  await session.restoreAccount();
  const { account } = session.store.getState();
  await syncAccount(account, app.adapters);
  account.close();
  return app;
}

/** Launches with 2,000 cached occurrences and a server that answers writes but no read. */
async function launchFromCache(url) {
  const app = await createCachedApp();
  app.adapters.network.fetch = (request) =>
    request.method === 'GET'
      ? new Promise((resolve, reject) => pendingReads.push({ reject }))
      : app.api.fetch(request);
  await app.launchApp(url);
  return app;
}

/** Returns the distinct values of `getName(props)` over the renders that `spy` recorded. */
function listRenderedNames(spy, getName) {
  return [...new Set(spy.mock.calls.map(([props]) => getName(props)))];
}

test('Feed shows the cache before any response, without a loading state', async () => {
  const skeletonSpy = jest.spyOn(skeletonModule, 'SkeletonRows');

  await launchFromCache('/');

  expect(await screen.findByText('Event 2')).toBeVisible();
  expect(skeletonSpy).not.toHaveBeenCalled();
});

test('an event opens without a loading state', async () => {
  await launchFromCache('/');
  const skeletonSpy = jest.spyOn(skeletonModule, 'SkeletonRows');

  await pressButton(/^Event 2,/);

  expect(await screen.findByRole('heading', { name: 'Event 2' })).toBeVisible();
  expect(skeletonSpy).not.toHaveBeenCalled();
});

test('the next month opens without a loading state', async () => {
  await launchFromCache('/month');
  const skeletonSpy = jest.spyOn(skeletonModule, 'SkeletonRows');

  await pressButton('Next month');

  expect(await screen.findByText('Event 501')).toBeVisible();
  expect(skeletonSpy).not.toHaveBeenCalled();
});

test('Feed renders fewer than 50 of 2,000 cards', async () => {
  const thumbnailSpy = jest.spyOn(thumbnailModule, 'EventThumbnail');

  await launchFromCache('/');
  await screen.findByText('Event 10');

  expect(listRenderedNames(thumbnailSpy, ({ event }) => event.title).length).toBeLessThan(50);
});

test('Feed shows posters as thumbnails only', async () => {
  await launchFromCache('/');
  await screen.findByText('Event 10');

  const queries = screen
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => new URL(props.source.uri).search);

  expect(new Set(queries)).toEqual(new Set(['?size=thumbnail']));
});

test('an RSVP renders one card again', async () => {
  const { api, adapters } = await launchFromCache('/');
  await pressButton(/^Event 2,/);
  await screen.findByRole('heading', { name: 'Event 2' });
  const thumbnailSpy = jest.spyOn(thumbnailModule, 'EventThumbnail');

  await pressControl('radio', 'Going');
  await waitFor(() => expect(api.listCalls('saveRsvp')).toHaveLength(1));
  await waitFor(async () => expect(await readStoredText(adapters)).toMatch(/entries\W+\[\]/));

  expect(listRenderedNames(thumbnailSpy, ({ event }) => event.title)).toEqual(['Event 2']);
});

test('a keystroke in the editor and its autosave render one field again', async () => {
  await launchTestApp(`/calendars/${CALENDAR_ID}/events/new`, { profile: buildAdvisorProfile() });
  await screen.findByLabelText('Title');
  const inputSpy = jest.spyOn(textInputModule, 'TextInputBox');

  await fillField('Title', 'P');
  await screen.findByText('Draft saved');

  expect(listRenderedNames(inputSpy, ({ label }) => label)).toEqual(['Title']);
});

test('each stored entry is below Android’s limit', async () => {
  const { storage } = (await createCachedApp()).adapters;

  const entries = await storage.multiGet(await storage.getAllKeys());

  const byteCounts = entries.map(([, text]) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});
