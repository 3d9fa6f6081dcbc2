// `i` is a row of `interests`. event_viewers has no row for a deleted event, so the visibility in
// its change record decides.
const CAN_SEE_EVENT = `
  case when i.event_exists
    then exists (
      select from event_viewers v where v.event_id = i."eventId" and v.user_id = u.id offset 0
    )
    else i.is_public or exists (
      select from member_viewers m where m.calendar_id = i."calendarId" and m.user_id = u.id offset 0
    )
  end`;

/**
 * Lists the users who can see an event of `changes` and who follow its calendar, or answered or
 * saved a changed date. A guardian stands in for a dependent. Users with the same settings and
 * interests form one group, so that each message is written once.
 */
export async function listInterestGroups(client, changes) {
  const targets = changes.map(({ calendarId, eventId, occurrenceId, oldValue, newValue }) => ({
    calendarId,
    eventId,
    occurrenceId,
    visibility: (newValue ?? oldValue).visibility,
  }));
  const { rows } = await client.query(
    `with targets as (
       select t."calendarId", t."eventId", t."occurrenceId",
         t.visibility = 'public' and c.visibility = 'public' as is_public,
         exists (select from events e where e.id = t."eventId") as event_exists
       from jsonb_to_recordset($1)
         as t ("calendarId" uuid, "eventId" uuid, "occurrenceId" uuid, visibility text)
       join calendars c on c.id = t."calendarId" and c.taken_down_at is null
     ), interests as (
       select t.*, participant.user_id, participant.is_going
       from targets t
       cross join lateral (
         select user_id, answer = 'going' as is_going from rsvps where occurrence_id = t."occurrenceId"
         union all
         select user_id, false from bookmarks where occurrence_id = t."occurrenceId"
         union all
         select user_id, false from reminders
         where occurrence_id = t."occurrenceId" and offset_minutes <> '{}'
         union all
         select p.user_id, p.is_going from event_changes deletion
         join event_change_participants p on p.change_id = deletion.id
         where deletion.occurrence_id = t."occurrenceId"
       ) participant
       union all
       select t.*, f.user_id, false
       from (select distinct "calendarId", "eventId", null::uuid, is_public, event_exists from targets) t
       join follows f on f.calendar_id = t."calendarId"
       -- Only a guardian's own follow counts, so that unfollowing silences the calendar.
       where not exists (select from guardianships where dependent_id = f.user_id)
     ), recipients as (
       select u.id, jsonb_build_object(
         'notifyNew', u.notify_new, 'notifyChanges', u.notify_changes, 'timeZone', u.time_zone,
         'followedEventIds', array_agg(distinct i."eventId") filter (where i."occurrenceId" is null),
         'savedIds', array_agg(distinct i."occurrenceId") filter (where i."occurrenceId" is not null),
         'goingIds', array_agg(distinct i."occurrenceId") filter (where i.is_going)
       ) as interest
       from interests i
       left join guardianships g on g.dependent_id = i.user_id
       cross join lateral (
         select * from users where id = coalesce(g.guardian_id, i.user_id) and deleted_at is null
         -- Keeps the planner from hashing the whole table.
         offset 0
       ) u
       where ${CAN_SEE_EVENT}
       group by u.id, u.notify_new, u.notify_changes, u.time_zone
     )
     select interest, json_agg(id) as "userIds" from recipients group by interest`,
    [JSON.stringify(targets)],
  );
  return rows.map(({ interest, userIds }) => ({
    ...interest,
    userIds,
    followedEventIds: new Set(interest.followedEventIds),
    savedIds: new Set(interest.savedIds),
    goingIds: new Set(interest.goingIds),
  }));
}

export async function listPermissionHolderIds(client, { calendarId, permission, now }) {
  const { rows } = await client.query(
    'select user_id as id from effective_permissions($3) where calendar_id = $1 and $2 = any (permissions)',
    [calendarId, permission, now],
  );
  return rows.map(({ id }) => id);
}

export async function listAdminIds(client) {
  const { rows } = await client.query('select id from users where is_admin');
  return rows.map(({ id }) => id);
}

/** Returns a Map from each of `userIds` to its `{ displayName, isDependent }`. */
export async function findSubjects(client, userIds) {
  const { rows } = await client.query(
    `select id, display_name as "displayName", is_dependent as "isDependent"
     from users where id = any ($1)`,
    [userIds],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
