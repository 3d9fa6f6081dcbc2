import { addDays, addMonths } from '../../src/lib/time.js';
import { insertInstallationRecord, insertMemberRecord, insertUserRecord } from '../records.js';
import { testLogins } from '../testLogins.js';

const LOGIN_PROFILES = {
  admin: { displayName: 'Priya Raman', age: 38, isAdmin: true },
  advisor: { displayName: 'Dale Whitaker', age: 52, homeZipCode: '50613' },
  officer: { displayName: 'Jonah Okafor', age: 17, homeZipCode: '50613' },
  member: { displayName: 'Sam Ruiz', age: 15, homeZipCode: '50613' },
  guardian: { displayName: 'Maya Brandt', age: 41, homeZipCode: '50613' },
  newUser: { displayName: 'Alex Morgan', age: 16 },
};

const splitNames = (text) => text.split(' ');
const BOY_NAMES = splitNames(
  'Theo Marcus Owen Diego Caleb Henry Isaiah Leo Noah Ravi Wyatt André Miles Ben Felix Gabe Hugo Ian Jude Kai Luke Nolan Omar',
);
const GIRL_NAMES = splitNames(
  'Ava Zoë Harper Lucía Imani Grace Mei Tessa Josie Amara Ruby Elena Wren',
);
const ADULT_NAMES = splitNames('Karen Robert Denise Luis Patrice Greg Joanne');
const LAST_NAMES = splitNames(
  'Lindqvist Bell Nguyen Alvarez Foster Kowalski Greene Patel Sorensen Hayes Muñoz Tanaka Doyle Abara Schultz Rivera O’Neill',
);

// Role presets of the first offices, in office order.
const OFFICE_PRESETS = [
  'officer',
  'officer',
  'serviceLead',
  'scribe',
  'member',
  'member',
  'member',
];

export async function seedTestLogins(client, now) {
  const userIdsByLogin = {};
  for (const [login, credentials] of Object.entries(testLogins)) {
    const user = { ...LOGIN_PROFILES[login], ...credentials };
    userIdsByLogin[login] = await insertUserRecord(client, user, now);
  }
  return userIdsByLogin;
}

function createPerson(firstNames, serialNumber, age) {
  const firstName = firstNames[serialNumber % firstNames.length];
  const lastName = LAST_NAMES[serialNumber % LAST_NAMES.length];
  const mailbox = `${firstName}.${lastName}`
    .normalize('NFD')
    .replace(/[^\w.]/g, '')
    .toLowerCase();
  return {
    displayName: `${firstName} ${lastName}`,
    email: `${mailbox}${serialNumber}@example.org`,
    age,
  };
}

/** Returns the half year that contains `today`. */
function getCurrentTerm(today) {
  const termStart = `${today.slice(0, 4)}-${today.slice(5, 7) <= '06' ? '01' : '07'}-01`;
  return { termStart, termEnd: addDays(addMonths(termStart, 6), -1) };
}

/** Adds an advisor, youth members and a slate. `logins` holds the test logins to include. */
export async function seedRoster(client, { calendar, logins, today, now }) {
  const calendarId = calendar.id;
  const firstSerialNumber = calendar.index * 31;
  const firstNames = calendar.organization === 'demolay' ? BOY_NAMES : GIRL_NAMES;
  const youthCount = logins ? 23 : 8 + (calendar.index % 7);

  const youthIds = logins ? [logins.officer] : [];
  for (let index = 0; index < youthCount; index += 1) {
    const person = createPerson(firstNames, firstSerialNumber + index, 14 + (index % 4));
    youthIds.push(await insertUserRecord(client, person, now));
  }
  const advisorId =
    logins?.advisor ??
    (await insertUserRecord(client, createPerson(ADULT_NAMES, firstSerialNumber + 30, 47), now));
  const memberIds = logins ? [...youthIds, logins.member, logins.guardian] : youthIds;

  await insertMemberRecord(client, { calendarId, userId: advisorId, preset: 'advisor' }, now);
  for (const userId of memberIds) await insertMemberRecord(client, { calendarId, userId }, now);

  const slate = { calendarId, slateId: crypto.randomUUID(), ...getCurrentTerm(today) };
  for (const [index, preset] of OFFICE_PRESETS.entries()) {
    const office = { userId: youthIds[index], sortOrder: index + 1, preset };
    await insertInstallationRecord(client, { ...slate, ...office });
  }
  return { advisorId, memberIds };
}
