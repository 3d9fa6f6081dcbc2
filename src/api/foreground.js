import { focusManager } from '@tanstack/react-query';

/** Calls `listener` each time the app returns to the foreground. Returns the function that stops. */
export function subscribeToForeground(listener) {
  return focusManager.subscribe((isFocused) => {
    if (isFocused) listener();
  });
}
