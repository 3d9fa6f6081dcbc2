import { createSession } from './session';

const sharedSessions = new WeakMap();

function createSharedSession(adapters) {
  const session = createSession(adapters);
  return { session, restoration: session.restoreAccount(), referenceCount: 0 };
}

/**
 * Returns the device's one session, whose account is open once `restoration` resolves. The app and a
 * background sync can overlap, and two sessions would overwrite each other's stored data. The last
 * call of `releaseSession` closes the account.
 */
export function acquireSession(adapters) {
  if (!sharedSessions.has(adapters)) sharedSessions.set(adapters, createSharedSession(adapters));
  const sharedSession = sharedSessions.get(adapters);
  const { session, restoration } = sharedSession;
  sharedSession.referenceCount += 1;

  function releaseSession() {
    sharedSession.referenceCount -= 1;
    if (sharedSession.referenceCount > 0) return;
    sharedSessions.delete(adapters);
    session.store.getState().account?.close();
  }

  return { session, restoration, releaseSession };
}
