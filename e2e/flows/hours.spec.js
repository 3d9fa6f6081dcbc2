import { readFile } from 'node:fs/promises';
import { createServiceFixture } from '../../server/test/support/hourFixtures.js';
import { expect, test } from '../support/test.js';

test('a service lead records and exports hours, and the member sees the total', async ({
  device,
  addDevice,
  server,
}) => {
  const { serviceLead, member, occurrence, calendarId } = await createServiceFixture(server);

  await device.launchAppAs(serviceLead, `/calendars/${calendarId}/manage/hours`);
  await device.pressButton('Take attendance');
  await device.pressButton(new RegExp(`^${occurrence.title}`));
  await device.getControl('checkbox', /^Max Meyer/).click();
  await device.pressButton('2.5 hours for Max Meyer');
  await device.pressButton('15 minutes more');
  await device.pressButton('Save');
  await expect(device.getControl('button', '2.75 hours for Max Meyer')).toBeVisible();

  await device.pressButton('Back');
  await expect(device.getControl('button', /^Max Meyer, 2.75 hours/)).toBeVisible();
  await device.pressButton('Export');
  const downloadPromise = device.page.waitForEvent('download');
  await device.pressButton(/^Service hours/);
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Date".*\r\n"2027-02-27","Max Meyer","Trail Cleanup",2.75,/);

  const memberDevice = await addDevice();
  await memberDevice.launchAppAs(member, '/profile');
  await memberDevice.pressButton(/^Service hours/);
  await expect(memberDevice.getText('2.75 hours')).toBeVisible();
  await expect(memberDevice.getText(/Recorded by Lee Lead/)).toBeVisible();
});
