import { screen, userEvent } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import {
  enterText,
  getControl,
  renderRound,
  runAndSettle,
  tapControls,
  typeAnswer,
} from '@/test/helpers/renderApp';

it('edits the answer with the on-screen keys', async () => {
  await renderRound(["it's"]);

  await tapControls('i', 't', 's', 'Backspace', 'apostrophe', 's');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue("it's");
});

it('cannot check a blank answer', async () => {
  await renderRound(['cat']);

  await enterText('Your answer', ' ');

  expect(getControl('Check')).toBeDisabled();
});

it('rejects a paste, even one that replaces text of the same length', async () => {
  await renderRound(['cat']);
  await tapControls(...'xxx');

  await enterText('Your answer', 'cat');

  expect(screen.getByLabelText('Your answer')).toHaveProp('value', 'xxx');
});

it('types nothing on the second tap of a double tap that opened the keyboard', async () => {
  await renderRound(['cat']);
  await typeAnswer('kat');

  await userEvent.press(getControl('Hide it and try again'));
  await userEvent.press(getControl('v'));

  expect(screen.getByLabelText('Your answer')).toHaveProp('value', '');
});

// iOS sends the same event for the empty input view that replaces its keyboard.
it('dismisses a system keyboard on Android only', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderRound(['cat']);

  await runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );

  expect(dismissKeyboard).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
