import { createOccurrenceSql, IS_VISIBLE } from '../occurrences/occurrenceSql.js';

// $3 is the current time; $4 and $5 are the cursor.
function createPeriodSql({ endOperator, cursorOperator, direction }) {
  return createOccurrenceSql(`
    select * from occurrences o
    where o.calendar_id = $2 and o.ends_at ${endOperator} $3 and ${IS_VISIBLE}
      and ($4::timestamptz is null or (o.starts_at, o.id) ${cursorOperator} ($4, $5::uuid))
    order by o.starts_at ${direction}, o.id ${direction} limit $6`);
}

const PERIOD_SQL = {
  upcoming: createPeriodSql({ endOperator: '>', cursorOperator: '>', direction: 'asc' }),
  past: createPeriodSql({ endOperator: '<=', cursorOperator: '<', direction: 'desc' }),
};

/** Lists upcoming occurrences soonest first, or past ones latest first. */
export async function listPeriodOccurrences(client, { userId, now }, query) {
  const { calendarId, period, afterKey, limit } = query;
  const [afterStartsAt, afterId] = afterKey ?? [];
  const values = [userId, calendarId, now, afterStartsAt, afterId, limit];
  const { rows } = await client.query(PERIOD_SQL[period], values);
  // createOccurrenceSql returns the selected rows in ascending order.
  return period === 'past' ? rows.reverse() : rows;
}
