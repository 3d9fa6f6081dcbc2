import { createFamilyFixture, TEEN_FIELDS } from '../../server/test/support/familyFixtures.js';
import { createEventFixture, fetchBody } from '../../server/test/support/fixtures.js';
import { expect, test } from '../support/test.js';

async function answerGoing(device, displayName) {
  await device.pressButton('RSVP for your family');
  await device.getControl('radio', `Going, ${displayName}`).click();
  await device.pressButton('Done');
}

test('a parent answers for two children in different organizations', async ({
  device,
  addDevice,
  server,
}) => {
  const chapter = await createFamilyFixture(server, TEEN_FIELDS);
  const assembly = await createEventFixture(
    server,
    { title: 'Starlight Formal', startDate: '2027-03-20', endDate: '2027-03-20' },
    { name: 'Riverbend Assembly', organization: 'rainbow', visibility: 'members' },
  );
  const assemblyPath = `/calendars/${assembly.calendarId}`;

  await device.launchAppAs(chapter.guardian, '/profile');
  await device.pressButton(/^Family/);
  await device.pressButton('Add a child');
  await device.fillField('First and last name', 'Nora Brandt');
  await device.pressButton(/^Birth month/);
  await device.getControl('radio', 'June').click();
  await device.fillField('Birth year', '2015');
  await device.pressButton('Add to family');
  await expect(device.getControl('button', /^Nora Brandt, Age 11/)).toBeVisible();

  await device.launchApp(assemblyPath);
  await device.pressButton(/^Request to join/);
  await device.getControl('checkbox', 'Nora').click();
  await device.pressButton('Send');
  await expect(device.getText('Nora’s request is pending')).toBeVisible();

  const advisorDevice = await addDevice();
  await advisorDevice.launchAppAs(assembly.advisor, `${assemblyPath}/manage/requests`);
  await expect(advisorDevice.getText('Guardian: Maya Brandt')).toBeVisible();
  await expect(advisorDevice.getText(chapter.guardian.email)).toBeVisible();
  await advisorDevice.pressButton('Approve Nora Brandt');
  await expect(advisorDevice.getText('Nora Brandt is now a member')).toBeVisible();

  await device.launchApp('/');
  await expect(device.getControl('button', /^Starlight Formal/)).toBeVisible();
  await answerGoing(device, 'Eli Brandt');
  await device.disconnectApi();
  await device.pressButton(/^Starlight Formal/);
  await answerGoing(device, 'Nora Brandt');
  await device.pressButton('Back');
  await expect(device.getControl('button', /Going: Nora, waiting to send/)).toBeVisible();
  await device.reconnectApi();
  await device.launchApp('/');

  async function listAttendeeNames({ advisor, occurrence }) {
    const url = `/v1/occurrences/${occurrence.id}/rsvps`;
    return (await fetchBody(server, advisor, 'GET', url)).items.map((rsvp) => rsvp.displayName);
  }
  await expect.poll(() => listAttendeeNames(chapter)).toEqual(['Eli Brandt']);
  await expect.poll(() => listAttendeeNames(assembly)).toEqual(['Nora Brandt']);
});
