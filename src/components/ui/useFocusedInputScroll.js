import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Leaves a focused field's error line visible above the keyboard. */
export const FOCUSED_FIELD_MARGIN = 48;

/**
 * For a scroll view that shrinks when the keyboard opens, after which iOS leaves the focused input
 * out of view. Pass `scrollRef` and `onLayout` to the scroll view, and `contentRef` to its child.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    function scrollToInput(left, top, width, height) {
      const offset = top + height + FOCUSED_FIELD_MARGIN - viewportHeightRef.current;
      if (offset > 0) scrollRef.current.scrollTo({ y: Math.min(offset, top) });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current.contains(input)) {
        input.measureLayout(contentRef.current, scrollToInput);
      }
    });
    return () => subscription.remove();
  }, []);

  function onLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  return { scrollRef, contentRef, onLayout };
}
