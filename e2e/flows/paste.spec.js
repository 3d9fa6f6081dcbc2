import { buildCalendarFile, SERIES_LINES } from '../../server/test/support/calendarFiles.js';
import { createCalendarFixture, listOccurrences } from '../../server/test/support/fixtures.js';
import { chooseCalendarFile } from '../support/files.js';
import { expect, test } from '../support/test.js';

const THREE_LINES = [
  'Car Wash, Apr 10, 9am-1pm at Fareway',
  'Highway Cleanup, Apr 24, 8:30am',
  'May 8 - Spring Formal, 7pm at Grand Hall',
].join('\n');

test('three pasted lines give three drafts, and nothing exists until Create', async ({
  device,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const listCreated = () => listOccurrences(server, advisor, { calendarIds: calendarId });
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage/events`);
  await device.pressButton('Smart paste');
  await device.fillField('Your schedule', THREE_LINES);
  await device.pressButton('Find events');

  await expect(device.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  expect(await listCreated()).toEqual([]);

  await device.pressButton('Create 3 selected');

  await expect(device.getControl('button', 'Smart paste')).toBeVisible();
  await expect(device.getText('Highway Cleanup')).toBeVisible();
  expect(await listCreated()).toMatchObject([
    { title: 'Car Wash', startDate: '2027-04-10', endTime: '13:00', source: 'paste' },
    { title: 'Highway Cleanup', startTime: '08:30', source: 'paste' },
    { title: 'Spring Formal', venue: { name: 'Grand Hall' }, source: 'paste' },
  ]);
});

test('a file is imported with its exceptions, and a second import finds nothing new', async ({
  device,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  async function previewFile() {
    await device.pressButton(/^Import/);
    await chooseCalendarFile(device, buildCalendarFile(SERIES_LINES));
    await device.pressButton('Find events');
  }
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage/events`);
  await previewFile();
  await device.pressButton('Create 1 selected');
  await previewFile();

  await expect(device.getText(/^Already imported/)).toBeVisible();
  expect(await listOccurrences(server, advisor, { calendarIds: calendarId })).toMatchObject([
    { startDate: '2027-03-09', source: 'import' },
    { startDate: '2027-03-24', title: 'Elections' },
    { startDate: '2027-03-30', status: 'cancelled' },
    { startDate: '2027-04-06' },
  ]);
});
