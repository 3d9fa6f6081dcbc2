import { createFakePermission } from './fakePermission';

/** Keeps reminders in memory and shows none. */
export function createFakeNotifications(permissionStatus = 'granted') {
  const remindersById = new Map();
  let tapListener = null;
  let launchOccurrenceId = null;

  return {
    ...createFakePermission(permissionStatus),
    listReminders: async () => [...remindersById.values()],
    scheduleReminder: async (reminder) => void remindersById.set(reminder.id, reminder),
    cancelReminder: async (id) => void remindersById.delete(id),
    dismissDelivered: async () => {},

    subscribeToReminderTaps(listener) {
      tapListener = listener;
      if (launchOccurrenceId) listener(launchOccurrenceId);
      launchOccurrenceId = null;
      return () => {
        tapListener = null;
      };
    },

    /** While the app is closed, the tap is delivered at the next launch. */
    tapReminder(occurrenceId) {
      if (tapListener) tapListener(occurrenceId);
      else launchOccurrenceId = occurrenceId;
    },
  };
}
