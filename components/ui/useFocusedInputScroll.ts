import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollViewProps, type View } from 'react-native';

/**
 * Returns scroll view props that centre the focused text input in the area above the keyboard.
 * iOS shrinks that area before `keyboardDidShow` and Android after it, so both events scroll.
 */
export function useFocusedInputScroll(
  scrollToOffset: (offset: number) => void,
): Pick<ScrollViewProps, 'innerViewRef' | 'onLayout'> {
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollToOffset(Math.max(0, top + (height - viewportHeight.current) / 2)),
      // Measuring fails when the input belongs to another scroll view.
      noop,
    );
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    innerViewRef: contentRef as RefObject<View>,
    onLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
}
