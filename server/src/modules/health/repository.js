export async function pingDatabase(client) {
  await client.query('select 1');
}
