export async function insertOffices(client, calendarId, titles) {
  await client.query(
    `insert into offices (calendar_id, title, sort_order)
     select $1, title, sort_order
     from unnest($2::text[]) with ordinality as office (title, sort_order)`,
    [calendarId, titles],
  );
}
