import { buildSample } from '../fakeApiServer/openapi';

let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const USER_ID = createId();
export const CALENDAR_ID = createId();

export function buildCalendar(overrides) {
  return buildSample('Calendar', {
    id: CALENDAR_ID,
    name: 'Cedar Falls Chapter',
    organization: 'demolay',
    city: 'Cedar Falls',
    state: 'IA',
    region: 'Iowa',
    geo: { lat: 42.528, lng: -92.445 },
    timeZone: 'America/Chicago',
    visibility: 'public',
    version: 1,
    description: 'Leadership and service.',
    address: '410 Alder St, Cedar Falls, IA',
    meetingSchedule: '2nd and 4th Tuesdays, 7:00 PM',
    memberCount: 28,
    ...overrides,
  });
}

/** `permissions` lists the names that are granted. */
export function buildMembership({ permissions = [], ...overrides } = {}) {
  const flags = Object.fromEntries(permissions.map((name) => [name, true]));
  return buildSample('Membership', {
    calendarId: CALENDAR_ID,
    status: 'active',
    permissions: buildSample('Permissions', flags),
    ...overrides,
  });
}

function listMemberCalendarIds({ memberships = [], dependents = [] }) {
  return [...memberships, ...dependents.flatMap((dependent) => dependent.memberships)]
    .filter(({ status }) => status === 'active')
    .map(({ calendarId }) => calendarId);
}

export function buildProfile(overrides = {}) {
  return buildSample('Profile', {
    id: USER_ID,
    displayName: 'Maya Brandt',
    email: 'maya@example.org',
    followedCalendarIds: [CALENDAR_ID],
    memberCalendarIds: listMemberCalendarIds(overrides),
    ...overrides,
  });
}

export function buildAdvisorProfile(overrides) {
  const permissions = Object.keys(buildSample('Permissions'));
  return buildProfile({
    memberships: [buildMembership({ permissions, isAdvisor: true })],
    ...overrides,
  });
}

export function buildEvent(overrides = {}) {
  const { startDate = '2027-03-13', allDay = false } = overrides;
  return buildSample('Event', {
    id: createId(),
    calendarId: CALENDAR_ID,
    version: 1,
    title: 'Pancake Breakfast',
    type: 'fundraiser',
    startDate,
    startTime: allDay ? null : '08:00',
    endDate: startDate,
    endTime: allDay ? null : '11:00',
    timeZone: 'America/Chicago',
    description: '',
    ...overrides,
  });
}

/** Unless overridden, the instants are those of the wall-clock times in the device's zone. */
export function buildOccurrence(overrides) {
  const event = buildEvent(overrides);
  const sample = buildSample('Occurrence');
  return {
    ...sample,
    ...Object.fromEntries(Object.entries(event).filter(([name]) => name in sample)),
    eventId: createId(),
    calendarName: 'Cedar Falls Chapter',
    startsAt: new Date(`${event.startDate}T${event.startTime ?? '00:00'}`).toISOString(),
    endsAt: new Date(`${event.endDate}T${event.endTime ?? '24:00'}`).toISOString(),
    ...overrides,
  };
}

/** The only page of one of the API's lists. */
export const buildPage = (items) => ({ items, nextCursor: null });
