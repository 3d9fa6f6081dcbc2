import { addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { fanOutPendingBatches } from '../../src/modules/notifications/fanOut.js';

/** Runs the queued fan-outs, backdates the results and marks those of new events read. */
export async function seedNotifications(client, { calendars, now }) {
  await client.query(`update users set time_zone = 'America/Chicago'`);
  for (const { id } of calendars) await fanOutPendingBatches(client, id);
  await client.query(
    `update notifications
     set read_at = case when type = 'created' then $1::timestamptz end,
       created_at = $1::timestamptz - interval '1 minute' * case
         when type = 'created' then 1500 + abs(hashtext(title) % 14000)
         else abs(hashtext(title) % 1400)
       end
     where occurrence_id is not null`,
    [addMilliseconds(now, -HOUR_MS)],
  );
  // The fake senders would print these over the test logins.
  await client.query('delete from deliveries');
}
