import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** The focused input is 100 points high and 600 points down the content. */
function renderFocusedInput() {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 600, 300, 100),
  });
  const scrollToOffset = jest.fn();
  const { result } = renderHook(() => useFocusedInputScroll(scrollToOffset));
  result.current.innerViewRef.current = {};
  const resizeViewport = (height) =>
    result.current.onLayout({ nativeEvent: { layout: { height } } });
  return { scrollToOffset, resizeViewport };
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

it('centres the input when the viewport shrinks before the keyboard event', () => {
  const { scrollToOffset, resizeViewport } = renderFocusedInput();

  resizeViewport(300);
  showKeyboard();

  expect(scrollToOffset.mock.calls).toEqual([[500]]);
});

it('centres the input when the viewport shrinks after the keyboard event', () => {
  const { scrollToOffset, resizeViewport } = renderFocusedInput();

  showKeyboard();
  resizeViewport(300);

  expect(scrollToOffset).toHaveBeenLastCalledWith(500);
});
