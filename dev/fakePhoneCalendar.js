import { createFakePermission } from './fakePermission';

/** Keeps the Trestle calendar's entries in memory. */
export function createFakePhoneCalendar(permissionStatus = 'granted') {
  const entriesById = new Map();
  const subscriptionUrls = [];
  let entryCount = 0;
  let isHidden = false;

  return {
    ...createFakePermission(permissionStatus),
    subscriptionUrls,
    listEntries: async () => (isHidden ? null : [...entriesById.values()]),
    hideCalendar: () => void (isHidden = true),
    showCalendar: async () => void (isHidden = false),

    async applyChanges({ createdEntries = [], updatedEntries = [], deletedIds = [] }) {
      for (const id of deletedIds) entriesById.delete(id);
      for (const entry of updatedEntries) entriesById.set(entry.id, entry);
      for (const entry of createdEntries) {
        entryCount += 1;
        entriesById.set(String(entryCount), { ...entry, id: String(entryCount) });
      }
    },

    deleteCalendar: async () => entriesById.clear(),
    openSubscription: async (url) => void subscriptionUrls.push(url),
  };
}
