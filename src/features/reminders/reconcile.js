import { PROFILE_KEY } from '../../api/queryKeys';
import { createTaskQueue } from '../../lib/taskQueue';
import { readSavedOccurrences } from '../occurrences/savedOccurrences';
import { listExpectedReminders } from './expectedReminders';

const runTask = createTaskQueue();
// A force stop on Android cancels the alarms and leaves their reminders listed, so the first
// reconciliation after an account is opened schedules all of them again.
const reconciledAccounts = new WeakSet();

const isSameReminder = (a, b) => a.id === b.id && a.title === b.title && a.body === b.body;

function subtractReminders(reminders, otherReminders) {
  return reminders.filter((a) => !otherReminders.some((b) => isSameReminder(a, b)));
}

async function applyReminders(notifications, expectedReminders, { shouldRescheduleAll } = {}) {
  const scheduledReminders = await notifications.listReminders();
  for (const { id } of subtractReminders(scheduledReminders, expectedReminders)) {
    await notifications.cancelReminder(id);
  }

  if ((await notifications.getPermissionStatus()) !== 'granted') return;
  const missingReminders = shouldRescheduleAll
    ? expectedReminders
    : subtractReminders(expectedReminders, scheduledReminders);
  for (const reminder of missingReminders) await notifications.scheduleReminder(reminder);
}

/** Returns undefined until the profile and the saved occurrences have been fetched. */
export function readExpectedReminders(account) {
  const occurrences = readSavedOccurrences(account);
  const defaultOffsets = account.queryClient.getQueryData(PROFILE_KEY)?.defaultReminders;
  if (!occurrences || !defaultOffsets) return undefined;
  return listExpectedReminders({ occurrences, defaultOffsets, now: Date.now() });
}

/** Makes the scheduled reminders match the account's cache and queue. Needs no network. */
export function reconcileReminders(account, { notifications }) {
  return runTask(async () => {
    const expectedReminders = !account.isClosed && readExpectedReminders(account);
    if (!expectedReminders) return;

    const shouldRescheduleAll = !reconciledAccounts.has(account);
    await applyReminders(notifications, expectedReminders, { shouldRescheduleAll });
    reconciledAccounts.add(account);
  });
}

export function removeReminders({ notifications }) {
  return runTask(async () => {
    await applyReminders(notifications, []);
    await notifications.dismissDelivered();
  });
}
