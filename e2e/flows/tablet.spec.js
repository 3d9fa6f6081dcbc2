import {
  createCalendarFixture,
  createEventFixture,
  createMember,
  createUser,
  publishEvent,
} from '../../server/test/support/fixtures.js';
import { expect, test } from '../support/test.js';
import { waitForStableDocument } from '../support/variants.js';

const LATER_EVENT = { title: 'Car Wash', startDate: '2027-03-27', endDate: '2027-03-27' };

test.use({ initialVariant: 'tablet-landscape' });

test('rotating keeps the selected event and the search text', async ({ device, server }) => {
  const fixture = await createEventFixture(server);
  await publishEvent(server, fixture, LATER_EVENT);
  await device.launchAppAs(fixture.member);
  await device.pressButton('Search');
  await device.getControl('searchbox', 'Search events').fill('wash');
  await device.pressButton(/^Car Wash/);

  await device.applyVariant('tablet-portrait');
  await expect(device.getControl('heading', 'Car Wash')).toBeHidden();
  await device.applyVariant('tablet-landscape');

  await expect(device.getControl('heading', 'Car Wash')).toBeVisible();
  await expect(device.getControl('searchbox', 'Search events')).toHaveValue('wash');
});

test('rotating keeps a sheet of the detail pane and its text', async ({ device, server }) => {
  await createEventFixture(server, {}, { name: 'Turning Point Chapter' });
  await device.launchAppAs(await createUser(server), '/calendars');
  await device.getControl('searchbox', 'Search calendars').fill('Turning Point');
  await device.pressButton(/^Turning Point Chapter/);
  await expect(device.getControl('heading', 'Turning Point Chapter')).toBeVisible();
  await device.pressButton(/^Request to join/);
  await device.fillField('Note (optional)', 'We just moved to town.');

  await device.applyVariant('tablet-portrait');

  await expect(device.getControl('textbox', 'Note (optional)')).toHaveValue(
    'We just moved to town.',
  );
  await expect(device.getControl('dialog', /./)).toBeInViewport({ ratio: 0.99 });
});

test('a sheet that fills the window stays inside it when the window shrinks', async ({
  device,
  server,
}) => {
  await device.launchAppAs(await createUser(server), '/family/new');
  await device.applyVariant('tablet-portrait');
  await device.pressButton(/^Birth month/);
  await expect(device.getControl('radio', 'December')).toBeInViewport({ ratio: 1 });

  await device.applyVariant('small');

  await expect(device.getControl('button', 'Close')).toBeInViewport({ ratio: 1 });
  await expect(device.getControl('radio', 'July')).toBeInViewport({ ratio: 1 });
});

test('a sheet that fills the window in both orientations stays inside it', async ({
  device,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  for (let count = 0; count < 15; count += 1) await createMember(server, calendarId);
  await device.applyVariant('tablet-portrait');
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage/offices/hand-over`);
  await device.pressButton('Choose, next Scribe');
  await expect(device.getControl('radio', 'Ada Albright')).toBeVisible();
  await waitForStableDocument(device.page);

  await device.applyVariant('tablet-landscape');

  await expect(device.getControl('button', 'Close')).toBeInViewport({ ratio: 1 });
});

test('deleting the selected event shows the next one', async ({ device, server }) => {
  const fixture = await createEventFixture(server);
  await publishEvent(server, fixture, LATER_EVENT);
  await device.launchAppAs(fixture.advisor);
  await device.pressButton(/^Car Wash/);
  await expect(device.getControl('heading', 'Car Wash')).toBeVisible();

  await device.pressButton('Manage event');
  await device.pressButton('Delete');
  await device
    .getControl('dialog', /^Delete/)
    .getByRole('button', { name: /^Delete/ })
    .click();

  await expect(device.getControl('heading', 'Pancake Breakfast')).toBeVisible();
});
