import { createSession } from '../../api/session';
import { syncAccount } from '../sync/syncAccount';

async function syncStoredAccount(adapters) {
  const session = createSession(adapters);
  await session.restoreAccount();
  const { account } = session.store.getState();
  try {
    if (!account.isGuest) await syncAccount(account, adapters);
  } finally {
    // A rejected token replaces `account` with the guest.
    session.store.getState().account.close();
  }
}

/** Reconciles reminders and exported events on a background push while the app is closed. */
export function registerBackgroundSync(adapters) {
  adapters.pushGateway.onBackgroundReceive(() => syncStoredAccount(adapters));
}
