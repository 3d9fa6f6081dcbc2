import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

/** Monday noon in Chicago, as in the server's tests. */
const INITIAL_TIME = new Date('2027-03-01T18:00:00Z');
const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./fakeBottomSheet'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(844),
    measureFirstChildLayout: createLayout(844),
    measureItemLayout: createLayout(60),
  };
});

// With an empty cache, opening a screen also transforms its modules.
configure({ asyncUtilTimeout: 60_000 });

// The timers of a query cache outlive the app that a test unmounts.
const queryTimeouts = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    queryTimeouts.push(setTimeout(callback, delayMs).unref());
    return queryTimeouts.at(-1);
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(() => {
  // Only Date is fake. It keeps running, and a test moves it with jest.setSystemTime.
  jest.useFakeTimers({ now: INITIAL_TIME, advanceTimers: true, doNotFake: TIMER_APIS });
  // The whole app runs on real timers, so updates outside act() are expected. Tests await them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => queryTimeouts.splice(0).forEach(clearTimeout));
