import { createEventFixture, getOccurrence } from '../../server/test/support/fixtures.js';
import {
  createSuggestionFixture,
  editEvent,
  WEEKLY_SERIES,
} from '../../server/test/suggestions/fixtures.js';
import { expect, test } from '../support/test.js';

test('a member suggests a time for one date, and the manager declines the diff with a reason', async ({
  addDevice,
  server,
}) => {
  const { calendarId, advisor, member, occurrences } = await createEventFixture(
    server,
    WEEKLY_SERIES,
  );
  const memberDevice = await addDevice();
  await memberDevice.launchAppAs(member, `/occurrences/${occurrences[1].id}`);
  await memberDevice.pressButton(/^Suggest a change/);
  await memberDevice.pressButton(/^This date/);
  await memberDevice.page.getByLabel(/^8:00 AM, /).fill('09:00');
  await memberDevice.pressButton('Send suggestion');
  await expect(memberDevice.getText('Waiting for review')).toBeVisible();

  const advisorDevice = await addDevice();
  await advisorDevice.launchAppAs(advisor, `/calendars/${calendarId}/manage/suggestions`);
  await advisorDevice.pressButton(/^Pancake Breakfast, March 20 only/);
  await expect(advisorDevice.getText('8:00 – 11:00 AM')).toBeVisible();
  await expect(advisorDevice.getText('9:00 AM – 12:00 PM')).toBeVisible();
  await advisorDevice.pressButton('Decline');
  await advisorDevice.pressButton('Decline suggestion');
  await expect(advisorDevice.getText('Give a reason for declining.')).toBeVisible();
  await advisorDevice.fillField('Reason', 'The hall closes at 11.');
  await advisorDevice.pressButton('Decline suggestion');
  await expect(advisorDevice.getText('Declined by Ada Albright')).toBeVisible();
  await expect(advisorDevice.page.getByRole('dialog')).toBeHidden();

  await memberDevice.pressButton('Back');
  await memberDevice.pressButton(/^Your suggestion/);
  await expect(memberDevice.getText('The hall closes at 11.')).toBeVisible();
});

test('a stale suggestion applies after a re-diff and keeps the other edit', async ({
  device,
  server,
}) => {
  const fixture = await createSuggestionFixture(server);
  await editEvent(server, fixture, { title: 'Waffle Breakfast' });
  await device.launchAppAs(fixture.advisor, `/suggestions/${fixture.suggestion.id}`);

  await device.pressButton('Compare again');
  await expect(device.getText('Applying this will notify 1 person.')).toBeVisible();
  await device.pressButton('Apply');

  await expect(device.getText('Applied by Ada Albright')).toBeVisible();
  expect(await getOccurrence(server, fixture.member, fixture.occurrence.id)).toMatchObject({
    title: 'Waffle Breakfast',
    startTime: '09:00',
  });
});
