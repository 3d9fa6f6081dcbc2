export async function isOptedOut(client, phone) {
  const { rowCount } = await client.query('select from sms_opt_outs where phone = $1', [phone]);
  return rowCount > 0;
}

/** Returns false if the number had already opted out. */
export async function insertOptOut(client, phone) {
  const { rowCount } = await client.query(
    'insert into sms_opt_outs (phone) values ($1) on conflict do nothing',
    [phone],
  );
  return rowCount > 0;
}

export async function deleteOptOut(client, phone) {
  await client.query('delete from sms_opt_outs where phone = $1', [phone]);
}
