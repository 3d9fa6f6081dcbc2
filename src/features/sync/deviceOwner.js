import { removeExports } from '../phoneCalendar/reconcile';
import { removeReminders } from '../reminders/reconcile';

const DEVICE_OWNER_KEY = 'trestle/deviceOwner';

/**
 * Removes the reminders and exported events of the user who was signed in before `account`. The
 * record of that user outlasts a failure or a kill, so the next launch finishes the removal.
 */
export async function claimDevice(account, adapters) {
  const { storage } = adapters;
  const ownerId = await storage.getItem(DEVICE_OWNER_KEY);
  if (ownerId === account.userId) return;

  if (ownerId) await Promise.all([removeReminders(adapters), removeExports(adapters)]);
  if (account.isGuest) await storage.removeItem(DEVICE_OWNER_KEY);
  else await storage.setItem(DEVICE_OWNER_KEY, account.userId);
}
