import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [value]);

  return debouncedValue;
}
