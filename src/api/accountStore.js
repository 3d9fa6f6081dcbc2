import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useAccount } from './SessionProvider';

/**
 * Defines state that each account keeps on the device. When the shape of a released store changes,
 * raise `version` and pass zustand's `migrate`.
 */
export function defineAccountStore({ name, initialState, version = 1, migrate }) {
  const storesByAccount = new WeakMap();

  function getStore(account) {
    if (!storesByAccount.has(account)) {
      const storage = createJSONStorage(() => account.storage);
      const store = createStore(persist(() => initialState, { name, storage, version, migrate }));
      storesByAccount.set(account, store);
    }
    return storesByAccount.get(account);
  }

  function useStoreState(selector) {
    return useStore(getStore(useAccount()), selector);
  }

  return { getStore, useStoreState };
}
