import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, Fragment, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAdapters } from '../adapters/context';
import { selectIsOffline } from './connection';
import { acquireSession } from './sharedSession';

const SessionContext = createContext(null);

function AccountQueryProvider({ children }) {
  return <QueryClientProvider client={useAccount().queryClient}>{children}</QueryClientProvider>;
}

/** Renders nothing until the stored account and its cache are restored. */
export function SessionProvider({ children }) {
  const adapters = useAdapters();
  const [restoredSession, setRestoredSession] = useState(null);
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    const { session, restoration, releaseSession } = acquireSession(adapters);
    restoration.then(() => setRestoredSession(session), setRestoreError);
    const stopMonitoring = session.connection.startMonitoring();
    // iOS is "inactive" under a permission prompt or Control Center, which warrants no sync.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') focusManager.setFocused(status === 'active');
    });
    return () => {
      stopMonitoring();
      appStateSubscription.remove();
      releaseSession();
    };
  }, [adapters]);

  if (restoreError) throw restoreError;
  if (!restoredSession) return null;
  return (
    <SessionContext value={restoredSession}>
      <AccountQueryProvider>{children}</AccountQueryProvider>
    </SessionContext>
  );
}

/** Remounts its children when the account changes, so that no query or state carries over. */
export function AccountBoundary({ children }) {
  const generation = useSessionState((state) => state.generation);
  return <Fragment key={generation}>{children}</Fragment>;
}

/** @returns {ReturnType<typeof import('./session').createSession>} */
export function useSession() {
  return useContext(SessionContext);
}

export function useSessionState(selector) {
  return useStore(useSession().store, selector);
}

/** @returns {Awaited<ReturnType<typeof import('./account').openAccount>>} */
export function useAccount() {
  return useSessionState((state) => state.account);
}

export function useApi() {
  return useAccount().api;
}

export function useIsOffline() {
  return useStore(useSession().connection.store, selectIsOffline);
}
