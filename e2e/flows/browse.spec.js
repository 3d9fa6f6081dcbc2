import {
  createCalendarFixture,
  createEventFixture,
  createUser,
  GUEST,
  publishEvent,
} from '../../server/test/support/fixtures.js';
import { expect, test } from '../support/test.js';

/** A virtualized list recycles its rows, so document order is not the order on screen. */
function getTopmostText(locator) {
  return locator.evaluateAll((elements) => {
    const getTop = (element) => element.getBoundingClientRect().top;
    return elements.sort((a, b) => getTop(a) - getTop(b))[0]?.textContent ?? '';
  });
}

async function followCalendar(device, name) {
  await device.selectTab('Calendars');
  await device.getControl('searchbox', 'Search calendars').fill(name);
  await device.pressButton(`Follow ${name}`);
}

test('a guest who allows location sees the nearest calendar first, under its region', async ({
  addDevice,
  server,
}) => {
  await createCalendarFixture(server, { name: 'Desert Chapter', city: 'Tucson', state: 'AZ' });
  await createCalendarFixture(server, { name: 'Inland Chapter', city: 'Spokane', state: 'WA' });
  await createCalendarFixture(server, { name: 'Sound Chapter', city: 'Tacoma', state: 'WA' });
  const device = await addDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 47.25, longitude: -122.44 },
  });
  await device.launchApp();

  await device.pressButton('Continue as guest');
  await device.selectTab('Calendars');

  await expect
    .poll(() => getTopmostText(device.getControl('heading', / · \d+$/)))
    .toMatch(/^Washington/);
  await expect
    .poll(() => getTopmostText(device.getControl('button', / mi$/)))
    .toContain('Sound Chapter');
});

test('a user with no follows sees the empty feed and its button to Calendars', async ({
  device,
  server,
}) => {
  await device.launchAppAs(await createUser(server));
  await expect(device.getText('Follow a calendar to see events')).toBeVisible();

  await device.pressButton('Find calendars');

  await expect(device.getControl('heading', 'Calendars')).toBeVisible();
});

test('following a calendar shows its two events in Feed and Month', async ({ device, server }) => {
  const fixture = await createEventFixture(
    server,
    { title: 'Bake Sale' },
    { name: 'Maple Chapter' },
  );
  await publishEvent(server, fixture, { title: 'Car Wash' });
  await device.launchAppAs(await createUser(server));
  const eventCards = device.getControl('button', /^(Bake Sale|Car Wash)/);

  await followCalendar(device, 'Maple Chapter');

  await device.selectTab('Feed');
  await expect(eventCards).toHaveCount(2);
  await device.selectTab('Month');
  await device.pressButton('13 March, Saturday, 2 events');
  await expect(eventCards).toHaveCount(2);
});

test('going with 2 guests counts 3 and persists after a relaunch', async ({ device, server }) => {
  const { member, occurrence } = await createEventFixture(server);
  await device.launchAppAs(member, `/occurrences/${occurrence.id}`);
  await device.getControl('radio', 'Going').click();
  await device.pressButton('Add a guest');
  await device.pressButton('Add a guest');
  await expect(device.getText('3 going, including your 3')).toBeVisible();

  await device.launchApp(`/occurrences/${occurrence.id}`);

  await expect(device.getText('3 going, including your 3')).toBeVisible();
});

test('a device in another zone shows the event’s own day and time', async ({
  addDevice,
  server,
}) => {
  const series = {
    title: 'Evening Meeting',
    startDate: '2027-03-09',
    endDate: '2027-03-09',
    startTime: '18:00',
    endTime: '19:00',
    rrule: 'FREQ=WEEKLY',
  };
  const fixture = await createEventFixture(server, series, {
    name: 'Pacific Chapter',
    city: 'Fresno',
    state: 'CA',
  });
  await publishEvent(server, fixture, {
    title: 'Founders Day',
    allDay: true,
    startDate: '2027-03-16',
    endDate: '2027-03-16',
  });
  const device = await addDevice({ timezoneId: 'Asia/Tokyo' });
  await device.launchAppAs(GUEST);
  await followCalendar(device, 'Pacific Chapter');

  await device.selectTab('Month');
  await device.pressButton('16 March, Tuesday, 2 events');

  await expect(device.getControl('button', /^Evening Meeting, 6:00 – 7:00 PM PDT/)).toBeVisible();
  await expect(device.getControl('button', /^Founders Day, All day/)).toBeVisible();
});

test('an advisor publishes a series, and a new user finds it by ZIP code and RSVPs', async ({
  addDevice,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server, {
    name: 'Prairie Chapter',
    city: 'Fargo',
    state: 'ND',
  });

  await test.step('the advisor publishes the 2nd and 4th Tuesday at 7 PM', async () => {
    const device = await addDevice();
    await device.launchAppAs(advisor, `/calendars/${calendarId}`);
    await device.pressButton('New event');
    await device.fillField('Title', 'Stated Meeting');
    await device.page.getByLabel('Start date').fill('2027-03-09');
    await device.page.getByLabel('Start time').fill('19:00');
    await device.pressButton('Does not repeat');
    await device.getControl('radio', 'Monthly').click();
    await device.getControl('checkbox', '4th').click();
    await expect(device.getText(/^Next: Mar 9, Mar 23, Apr 13, Apr 27/)).toBeVisible();
    await device.pressButton('Done');
    await device.pressButton('Publish');
    await expect(device.getControl('button', /^Stated Meeting, Tue, Mar 9/)).toBeVisible();
  });

  const device = await addDevice();
  await test.step('the new user follows the nearest chapter', async () => {
    await device.launchAppAs(await createUser(server), '/calendars');
    await device.pressButton('Enter ZIP code');
    await device.fillField('ZIP code', '58102');
    await device.pressButton('Show nearest');
    await device.pressButton('Follow Prairie Chapter');
  });

  await test.step('the meetings are at 7 PM before and after March 14', async () => {
    await device.selectTab('Feed');
    await expect(
      device.getControl('button', /^Stated Meeting, Tue, Mar 9 · 7:00 PM/),
    ).toBeVisible();
    await expect(
      device.getControl('button', /^Stated Meeting, 7:00 – 8:30 PM,/).first(),
    ).toBeVisible();
    await device.selectTab('Month');
    for (const day of [9, 23]) {
      await device.pressButton(`${day} March, Tuesday, 1 event`);
      await expect(device.getControl('button', /^Stated Meeting, 7:00 – 8:30 PM,/)).toBeVisible();
    }
  });

  await device.pressButton(/^Stated Meeting/);
  await device.getControl('radio', 'Going').click();
  await expect(device.getText('1 going, including you')).toBeVisible();
});
