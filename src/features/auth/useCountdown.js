import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

/** "0:24", "14:59". */
export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

function createCountdown(remainingSeconds) {
  return { remainingSeconds, endsAt: Date.now() + remainingSeconds * 1000 };
}

/** Returns `[remainingSeconds, startCountdown]`. Time in the background counts. */
export function useCountdown(initialSeconds = 0) {
  const [{ remainingSeconds, endsAt }, setCountdown] = useState(() =>
    createCountdown(initialSeconds),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => {
      setCountdown({
        endsAt,
        remainingSeconds: Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
      });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [endsAt, isRunning]);

  return [remainingSeconds, (secondCount) => setCountdown(createCountdown(secondCount))];
}
