import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatIsoDate, MINUTE_MS } from './dates';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

export const getToday = () => formatIsoDate(new Date());

/** Returns the start of the current minute in epoch milliseconds, and re-renders as it changes. */
export function useNow() {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** Returns the device's date, and re-renders at midnight. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}
