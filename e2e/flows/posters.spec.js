import { createPdf } from '../../server/test/posters/files.js';
import { createCalendarFixture } from '../../server/test/support/fixtures.js';
import { chooseFile } from '../support/files.js';
import { expect, test } from '../support/test.js';

async function addPdfPoster(device, buffer) {
  await device.pressButton(/^Add a poster/);
  await chooseFile(device, /^Choose a file/, {
    name: 'flyer.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(device.page.getByRole('dialog')).toBeHidden();
}

test('a draft survives a refused poster, and publishes with the next one', async ({
  device,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage/events`);
  await device.pressButton('New event');
  await device.fillField('Title', 'Car Wash');

  await addPdfPoster(device, createPdf({ hasPassword: true }));
  await expect(device.getText(/^That PDF needs a password/)).toBeVisible();
  await addPdfPoster(device, createPdf());
  await device.fillField('Poster description', 'A red flyer');
  await device.pressButton('Publish');

  await device.pressButton(/^Car Wash, /);
  await expect(device.getControl('button', 'View poster, A red flyer')).toBeVisible();
});
