import { acquireSession } from '../../api/sharedSession';
import { syncAccount } from '../sync/syncAccount';

async function syncStoredAccount(adapters) {
  const { session, restoration, releaseSession } = acquireSession(adapters);
  try {
    await restoration;
    const { account } = session.store.getState();
    if (!account.isGuest) await syncAccount(account, adapters);
  } finally {
    releaseSession();
  }
}

/** Reconciles reminders and exported events on a background push while the app is closed. */
export function registerBackgroundSync(adapters) {
  adapters.pushGateway.onBackgroundReceive(() => syncStoredAccount(adapters));
}
