import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Opens the keyboard for a 48-point input in a 300-point viewport; returns the scroll calls. */
function showKeyboard({ inputTop, isInContent = true }) {
  const scrollTo = jest.fn();
  const { scrollRef, contentRef, onLayout } = renderHook(useFocusedInputScroll).result.current;
  scrollRef.current = { scrollTo };
  contentRef.current = { contains: () => isInContent };
  onLayout({ nativeEvent: { layout: { height: 300 } } });
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (content, onSuccess) => onSuccess(0, inputTop, 358, 48),
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo.mock.calls;
}

test('an input below the viewport scrolls into view with its error line', () => {
  expect(showKeyboard({ inputTop: 500 })).toEqual([[{ y: 296 }]]);
});

test('a visible input causes no scroll', () => {
  expect(showKeyboard({ inputTop: 100 })).toEqual([]);
});

test('an input of another sheet causes no scroll', () => {
  expect(showKeyboard({ inputTop: 500, isInContent: false })).toEqual([]);
});
