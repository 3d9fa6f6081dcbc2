import { runTransaction } from '../../src/database/transaction.js';
import { getLocalDate } from '../../src/lib/time.js';
import { insertFollow } from '../../src/modules/follows/repository.js';
import { insertCalendarRecord } from '../records.js';
import { CHAPTERS } from './chapters.js';
import { seedBookmarks, seedEvents, seedRsvps } from './events.js';
import { seedFamily } from './family.js';
import { seedHours } from './hours.js';
import { seedMemberships } from './memberships.js';
import { seedAdminQueue } from './moderation.js';
import { seedNotifications } from './notifications.js';
import { seedOfficeHistory } from './offices.js';
import { seedRoster, seedTestLogins } from './people.js';
import { seedSuggestions } from './suggestions.js';

const DEMO_TIME_ZONE = 'America/Chicago';

async function seedCalendars(client, { logins, today, now }) {
  const calendars = [];
  for (const [index, chapter] of CHAPTERS.entries()) {
    const calendar = { ...chapter, index, id: await insertCalendarRecord(client, chapter, now) };
    const roster = await seedRoster(client, {
      calendar,
      logins: index === 0 ? logins : null,
      today,
      now,
    });
    calendars.push({ ...calendar, ...roster });
  }
  return calendars;
}

async function seedActivity(client, { calendars, logins, adapters, today, now }) {
  for (const calendar of calendars) {
    await seedEvents(client, { calendar, posterStore: adapters.posterStore, today, now });
  }

  const memberLoginIds = [logins.advisor, logins.officer, logins.member, logins.guardian];
  for (const userId of memberLoginIds) {
    await insertFollow(client, { userId, calendarId: calendars[1].id });
    await insertFollow(client, { userId, calendarId: calendars[2].id });
  }
  await seedRsvps(client, today);
  await seedBookmarks(client, memberLoginIds);
}

/** Adds the demo data, dated from today, unless the database already has a user. */
export async function seedEmptyDatabase(pool, adapters) {
  await runTransaction(pool, async (client) => {
    await client.query('lock table users in exclusive mode');
    const { rowCount } = await client.query('select from users limit 1');
    if (rowCount > 0) return;

    const now = adapters.clock.getTime();
    const today = getLocalDate(now, DEMO_TIME_ZONE);
    const logins = await seedTestLogins(client, now);
    const calendars = await seedCalendars(client, { logins, today, now });
    const demo = { calendars, logins, adapters, today, now };

    await seedFamily(client, demo);
    await seedActivity(client, demo);
    await seedOfficeHistory(client, demo);
    await seedAdminQueue(client, demo);
    await seedMemberships(client, demo);
    await seedSuggestions(client, demo);
    await seedHours(client, demo);
    await seedNotifications(client, demo);
  });
}
