export async function readStoredText({ storage }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

/** Everything that the fake device holds: storage, reminders and calendar entries. */
export async function readDeviceText(adapters) {
  const reminders = await adapters.notifications.listReminders();
  const entries = await adapters.phoneCalendar.listEntries();
  return (await readStoredText(adapters)) + JSON.stringify([reminders, entries]);
}
