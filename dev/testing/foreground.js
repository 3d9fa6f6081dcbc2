import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

export async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
