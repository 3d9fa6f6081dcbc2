import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screenReader';

beforeEach(() => jest.clearAllMocks());

test('an announcement is queued behind earlier speech', () => {
  screenReader.announceMessage('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Saved', { queue: true }],
  ]);
});

test('a mounted element receives the focus', () => {
  const element = { isConnected: true };

  screenReader.focusElement(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});

test.each([null, { isConnected: false }])('focusElement ignores %j', (element) => {
  screenReader.focusElement(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
