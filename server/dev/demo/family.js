import { addDays } from '../../src/lib/time.js';
import { createDependent } from '../../src/modules/dependents/service.js';
import { insertGuardianship } from '../../src/modules/guardianships/repository.js';
import { createEntries } from '../../src/modules/hours/service.js';
import { activateMembership } from '../../src/modules/memberships/lifecycle.js';
import { insertUserRecord } from '../records.js';

const DEPENDENTS = [
  { displayName: 'Eli Brandt', age: 13, calendarIndex: 0, title: 'Raking leaves', hours: 3 },
  { displayName: 'Nora Brandt', age: 11, calendarIndex: 1, title: 'Coat drive', hours: 2.25 },
];

const SECOND_GUARDIAN = { displayName: 'Daniel Brandt', email: 'daniel@example.org', age: 43 };

async function seedDependent(client, { calendars, logins, today, now }, dependent) {
  const { displayName, age, calendarIndex, ...hourEntry } = dependent;
  const { id: calendarId, advisorId } = calendars[calendarIndex];
  const fields = { displayName, birthYear: now.getUTCFullYear() - age - 1, birthMonth: 12 };

  const { id } = await createDependent(client, { userId: logins.guardian, now }, fields);
  await activateMembership(client, { calendarId, userId: id, now });
  await createEntries(
    client,
    { userId: advisorId, now },
    { ...hourEntry, calendarId, userIds: [id], date: addDays(today, -9) },
  );
  return id;
}

/** Must run before `seedRsvps`, which answers for the dependents as for any other member. */
export async function seedFamily(client, demo) {
  const dependentIds = [];
  for (const dependent of DEPENDENTS) {
    dependentIds.push(await seedDependent(client, demo, dependent));
  }
  const guardianId = await insertUserRecord(client, SECOND_GUARDIAN, demo.now);
  await insertGuardianship(client, { guardianId, dependentId: dependentIds[0] });
}
