import { addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { createInvite } from '../../src/modules/invites/service.js';
import { declineJoinRequest } from '../../src/modules/joinRequests/service.js';
import { joinCalendar } from '../../src/modules/memberships/service.js';
import { insertUserRecord } from '../records.js';

const REQUESTERS = [
  {
    user: { displayName: 'Tyler Novak', email: 'tyler.novak@example.org', age: 14 },
    note: 'Jonah told me about the chapter at school. I came to the car wash last month.',
    elapsedHours: 26,
    isInvited: true,
  },
  {
    user: { displayName: 'Renée Castillo', email: 'renee.castillo@example.org', age: 44 },
    note: 'We just moved to town and my son would like to visit.',
    elapsedHours: 3,
  },
];

const DECLINE_REASON =
  'We only add people we’ve met. Come to our open house next month, then ask again!';

/** Adds an invite and two requests to the first calendar, and a pending and a declined request of the member login. */
export async function seedMemberships(client, { calendars, logins, now }) {
  const calendarId = calendars[0].id;
  const invite = await createInvite(
    client,
    { userId: logins.advisor, now },
    { calendarId, kind: 'standard' },
  );

  for (const { user, note, elapsedHours, isInvited } of REQUESTERS) {
    const userId = await insertUserRecord(client, user, now);
    const caller = { userId, now: addMilliseconds(now, -elapsedHours * HOUR_MS) };
    const inviteCode = isInvited ? invite.code : undefined;
    await joinCalendar(client, caller, { calendarId, userId, note, inviteCode });
  }

  const userId = logins.member;
  const [, pendingCalendar, declinedCalendar] = calendars.filter(
    ({ visibility }) => visibility === 'members',
  );
  for (const { id } of [pendingCalendar, declinedCalendar]) {
    await joinCalendar(client, { userId, now }, { calendarId: id, userId, note: '' });
  }
  await declineJoinRequest(
    client,
    { userId: declinedCalendar.advisorId, now },
    { calendarId: declinedCalendar.id, userId, reason: DECLINE_REASON, isBlocked: false },
  );
}
