import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApiServer/responses';
import { buildAdvisorProfile, buildEvent, createId } from '../../../../dev/testing/builders';
import { createTestApp, fillField, pressButton } from '../../../../dev/testing/testApp';

const POSTER_ID = createId();
const POSTER_URL = `/v1/posters/${POSTER_ID}`;
const PICKED_FILE = { file: {}, size: 1000, mimeType: 'image/png' };

async function launchEditor(eventOverrides) {
  const event = buildEvent(eventOverrides);
  const app = createTestApp({ profile: buildAdvisorProfile() });
  app.api.setHandler('getEvent', () => event);
  app.api.setHandler('uploadPoster', () => ({ posterUrl: POSTER_URL }));
  app.adapters.posterPicker.pickDocument.mockResolvedValue(PICKED_FILE);
  await app.launchApp(`/events/${event.id}/edit`);
  return app;
}

async function chooseFile() {
  await pressButton(/^Add a poster/);
  await pressButton(/^Choose a file/);
}

/** Starts an upload that never completes, and returns the options that the adapter received. */
async function startPendingUpload({ fileUploader }) {
  fileUploader.sendFile.mockReturnValue(new Promise(() => {}));
  await chooseFile();
  await screen.findByRole('progressbar', { name: 'Uploading poster' });
  return fileUploader.sendFile.mock.lastCall[2];
}

test('an upload shows its progress and blocks publishing', async () => {
  const { adapters } = await launchEditor();
  const { onProgress } = await startPendingUpload(adapters);

  act(() => onProgress(0.4));

  expect(screen.getByText('40%')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Uploading…' })).toBeBusy();
});

test('cancelling aborts the upload and allows publishing', async () => {
  const { adapters } = await launchEditor();
  const { signal } = await startPendingUpload(adapters);

  await pressButton('Cancel upload');

  expect(signal.aborted).toBe(true);
  expect(await screen.findByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('a failed upload keeps the draft and succeeds on retry', async () => {
  const { adapters } = await launchEditor();
  adapters.fileUploader.sendFile.mockRejectedValueOnce(new TypeError('Network request failed'));
  await fillField('Title', 'Car Wash');
  await chooseFile();

  await screen.findByText('The poster wasn’t added.');
  await pressButton('Retry upload');

  expect(await screen.findByRole('img', { name: 'Poster preview' })).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Car Wash');
});

test.each([
  ['POSTER_UNREADABLE', /^That file is damaged or incomplete/],
  ['UNSUPPORTED_POSTER_FORMAT', /^That file isn’t a JPEG, PNG or PDF/],
])('the refusal %s is explained and offers no retry', async (code, message) => {
  const { api } = await launchEditor();
  api.setHandler('uploadPoster', () => createErrorResponse(400, code));

  await chooseFile();

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry upload' })).not.toBeOnTheScreen();
});

test('an 11 MB file is refused without being sent', async () => {
  const { adapters } = await launchEditor();
  adapters.posterPicker.pickDocument.mockResolvedValue({ ...PICKED_FILE, size: 11_000_000 });

  await chooseFile();

  expect(await screen.findByText(/^That file is over 10 MB/)).toBeVisible();
  expect(adapters.fileUploader.sendFile).not.toHaveBeenCalled();
});

test('denied camera access links to Settings', async () => {
  const { adapters } = await launchEditor();
  adapters.posterPicker.requestCameraPermission.mockResolvedValue('blocked');
  await pressButton(/^Add a poster/);

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

test('removing a poster also clears its description', async () => {
  const { api } = await launchEditor({ posterUrl: POSTER_URL, posterDescription: 'Pancakes' });

  await pressButton('Remove poster');
  await pressButton('Publish');

  await screen.findByText('Event published');
  expect(api.listCalls('updateEvent')[0].body).toMatchObject({
    posterUrl: null,
    posterDescription: '',
  });
});

test('opening a form with a poster restarts its retention', async () => {
  const { api } = await launchEditor({ posterUrl: POSTER_URL });

  await screen.findByRole('img', { name: 'Poster preview' });

  expect(api.listCalls('retainPoster')[0].params).toEqual({ posterId: POSTER_ID });
});
