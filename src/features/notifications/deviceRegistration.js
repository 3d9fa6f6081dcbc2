import { createTaskQueue } from '../../lib/taskQueue';

const REGISTRATION_KEY = 'trestle/pushRegistration';

const runTask = createTaskQueue();

/** The stored record outlasts a failure, so a sign-out while offline is completed later. */
async function unregisterPreviousAccount({ userId, api }, { storage, pushGateway }) {
  const registration = JSON.parse(await storage.getItem(REGISTRATION_KEY));
  if (!registration || registration.userId === userId) return;

  await pushGateway.unregister(registration.token, api);
  await storage.removeItem(REGISTRATION_KEY);
}

async function registerToken(
  { userId, api },
  { storage, pushGateway, notifications },
  deviceToken,
) {
  const canAlert = (await notifications.getPermissionStatus()) === 'granted';
  const token = { ...deviceToken, canAlert };
  await storage.setItem(REGISTRATION_KEY, JSON.stringify({ userId, token }));
  await pushGateway.register(token, api);
}

async function movePushToken(account, adapters) {
  function runWhileOpen(task, token) {
    return runTask(async () => {
      if (!account.isClosed) await task(account, adapters, token);
    });
  }

  await runWhileOpen(unregisterPreviousAccount);
  // getToken can stay pending while the device is offline, so it runs outside the queue.
  if (!account.isGuest) await runWhileOpen(registerToken, await adapters.pushGateway.getToken());
}

async function reportTimeZone({ isGuest, api }) {
  if (isGuest) return;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await api.PUT('/v1/me/time-zone', { body: { timeZone } });
}

/** Gives the push token to the open account and reports the time zone. Never rejects. */
export function registerDevice(account, adapters) {
  return Promise.allSettled([movePushToken(account, adapters), reportTimeZone(account)]);
}
