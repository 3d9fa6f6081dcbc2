import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

let listeners = [];

beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter((other) => other !== listener);
      },
    };
  });
});

/** Android's back action: calls the listeners, newest first, until one returns true. */
export function pressHardwareBack() {
  return act(async () => void listeners.some((listener) => listener()));
}
