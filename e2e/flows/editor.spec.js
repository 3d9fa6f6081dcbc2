import { createEditor } from '../../server/test/support/eventEdits.js';
import { createEventFixture, createMember } from '../../server/test/support/fixtures.js';
import { expect, test } from '../support/test.js';

test('the second save of version 4 gets the merge view and loses nothing', async ({
  addDevice,
  server,
}) => {
  const fixture = await createEventFixture(server);
  const { calendarId, advisor, event, occurrence } = fixture;
  const editor = createEditor(server, fixture);
  for (const version of [2, 3, 4]) {
    await editor.saveEdit(occurrence, 'all', { description: `Version ${version}` });
  }
  const officer = await createMember(server, calendarId, { preset: 'officer' });

  async function startEdit(user, title) {
    const device = await addDevice();
    await device.launchAppAs(user, `/events/${event.id}/edit`);
    await device.fillField('Title', title);
    return device;
  }

  const firstDevice = await startEdit(advisor, 'Waffle Breakfast');
  const secondDevice = await startEdit(officer, 'Spring Brunch');
  await firstDevice.fillField('Description', 'Tickets are $8.');
  await secondDevice.getControl('radio', 'Social').click();

  await firstDevice.pressButton('Publish');
  await expect(firstDevice.getText('Event published')).toBeVisible();
  await secondDevice.pressButton('Publish');

  await expect(secondDevice.getText('Merge changes')).toBeVisible();
  await expect(secondDevice.getText('Tickets are $8.')).toBeVisible();
  await secondDevice.getControl('radio', 'Yours, Spring Brunch').click();
  await secondDevice.pressButton('Publish merged event');
  await expect(secondDevice.getText('Event published')).toBeVisible();

  expect(await editor.reloadOccurrence(occurrence)).toMatchObject({
    version: 6,
    title: 'Spring Brunch',
    type: 'social',
    description: 'Tickets are $8.',
  });
});

test('a second time change asks to correct or move, and leaves one card', async ({
  device,
  server,
}) => {
  const fixture = await createEventFixture(server);
  const editor = createEditor(server, fixture);
  await editor.saveEdit(fixture.occurrence, 'all', { startTime: '09:00' });
  const cards = device.getControl('button', /^Pancake Breakfast/);

  await device.launchAppAs(fixture.advisor, '/');
  await cards.click();
  await device.pressButton('Manage event');
  await device.pressButton('Edit');
  await device.page.getByLabel(/Start time$/).fill('09:30');
  await device.pressButton('Publish');
  await expect(device.getControl('button', /^Move again/)).toBeVisible();
  await device.pressButton(/^Correct announced time/);
  await expect(device.getText('Event published')).toBeVisible();
  await device.pressButton('Back');

  await expect(cards).toHaveCount(1);
  await expect(cards).toHaveAccessibleName(/9:30 AM/);
  expect(await editor.listValues('startTime', 'rescheduledFromTime')).toEqual(['09:30 08:00']);
});

test('an autosaved edit survives a killed app', async ({ device, server }) => {
  const { advisor, event } = await createEventFixture(server);
  const path = `/events/${event.id}/edit`;
  await device.launchAppAs(advisor, path);
  await device.fillField('Title', 'Waffle Breakfast');
  await expect(device.getText('Draft saved')).toBeVisible();

  await device.launchApp(path);

  await expect(device.getControl('textbox', 'Title')).toHaveValue('Waffle Breakfast');
});
