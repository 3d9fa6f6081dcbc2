import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  // Without `queue`, each announcement on iOS interrupts the previous one.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  /** `element` is the value of a host component's ref. Null or an unmounted one is ignored. */
  focusElement(element) {
    if (element?.isConnected) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
