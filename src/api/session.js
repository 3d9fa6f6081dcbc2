import { createStore } from 'zustand';
import { openAccount } from './account';
import { createConnection } from './connection';
import { removeStoredCache } from './queryClient';

export const CREDENTIALS_KEY = 'trestle.credentials';
export const HAS_ENTERED_KEY = 'trestle/hasEntered';

/**
 * Tracks which account is open. State: `account` (null until restored), `generation` (rises with
 * each account opened), `hasEntered` (signed in, or chose to continue as a guest) and `wasExpired`.
 */
export function createSession({ network, storage, secureStorage, imageCache }) {
  const connection = createConnection(network);
  const store = createStore(() => ({
    account: null,
    generation: 0,
    hasEntered: false,
    wasExpired: false,
  }));
  let currentCredentials = null;

  /** Opens the account of `credentials`; returns the previous account, which it closes. */
  async function switchAccount(credentials, state) {
    currentCredentials = credentials;
    const onTokenRejected = () => {
      if (credentials && credentials === currentCredentials) expireAccount();
    };
    const account = await openAccount(credentials, { storage, connection, onTokenRejected });

    const { account: previousAccount, generation } = store.getState();
    store.setState({ account, generation: generation + 1, wasExpired: false, ...state });
    previousAccount?.close();
    return previousAccount;
  }

  /** Removes what the server sent, and keeps drafts and queued writes for the next sign-in. */
  async function expireAccount() {
    const expiredAccount = await switchAccount(null, { hasEntered: false, wasExpired: true });
    await Promise.all([
      removeCredentials(),
      removeStoredCache(expiredAccount.storage),
      imageCache.clear(),
    ]);
  }

  function removeCredentials() {
    return Promise.all([
      secureStorage.removeItem(CREDENTIALS_KEY),
      storage.removeItem(HAS_ENTERED_KEY),
    ]);
  }

  async function readStoredSession() {
    // The iOS keychain outlives an uninstall, so a token without this flag is a leftover.
    if ((await storage.getItem(HAS_ENTERED_KEY)) === null) return { credentials: null };
    try {
      const credentials = JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
      return { credentials, hasEntered: true };
    } catch {
      // The keystore is locked or has lost its key. A later launch or sign-in finds the stored data.
      return { credentials: null, wasExpired: true };
    }
  }

  async function restoreAccount() {
    const { credentials, ...state } = await readStoredSession();
    await switchAccount(credentials, state);
  }

  async function signIn(credentials) {
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    await storage.setItem(HAS_ENTERED_KEY, 'true');
    await switchAccount(credentials, { hasEntered: true });
  }

  async function continueAsGuest() {
    await storage.setItem(HAS_ENTERED_KEY, 'true');
    store.setState({ hasEntered: true, wasExpired: false });
  }

  /** Sign-out and account deletion both end here, which empties every store of the account. */
  async function signOut() {
    const signedOutAccount = await switchAccount(null, { hasEntered: false });
    await Promise.all([
      removeCredentials(),
      signedOutAccount.storage.removeAllItems(),
      imageCache.clear(),
    ]);
  }

  return { store, connection, restoreAccount, signIn, continueAsGuest, signOut };
}
