import { diffChars } from 'diff';
import { useFocusEffect } from 'expo-router';
import sumBy from 'lodash/sumBy';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, TextInput } from 'react-native';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { colors, layout } from '@/constants/tokens';

import { AnswerArea } from '../AnswerArea';
import type { AnswerAreaProps } from '../answerModes';
import { CheckBar, RoundPanel } from '../RoundPanel';
import { SpellingBox, useFittedFont } from '../SpellingText';
import { BACKSPACE_KEY, LetterKeyboard } from './LetterKeyboard';

/** The same for every word, so that it does not reveal the length. */
const MAX_INPUT_LENGTH = 40;

function countAddedCharacters(previousText: string, text: string): number {
  return sumBy(diffChars(previousText, text), (change) => (change.added ? change.count : 0));
}

export function TypeAnswer({ prompt, modeButton, onCheck }: AnswerAreaProps) {
  const narrator = useNarrator();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  // A line height moves the text of an iOS text field off centre.
  const { fontFamily, fontSize, letterSpacing } = useFittedFont(input);

  const pressKey = useCallback(
    (key: string) => {
      setInput((text) =>
        key === BACKSPACE_KEY ? text.slice(0, -1) : (text + key).slice(0, MAX_INPUT_LENGTH),
      );
      inputRef.current?.focus();
      narrator.playTapFeedback();
    },
    [narrator],
  );

  /** A hardware keyboard adds one character at a time. More than that is a paste or dictation. */
  function acceptTypedText(typedText: string): void {
    setInput((text) => (countAddedCharacters(text, typedText) > 1 ? text : typedText));
  }

  // Android ignores `showSoftInputOnFocus` when the window regains focus or its keyboard is open.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        Keyboard.dismiss();
        inputRef.current?.focus();
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <>
      <AnswerArea>
        <SpellingBox borderColor={colors.primary.solid}>
          {/* The on-screen keys edit the end of the text, so a tap must not move the caret. */}
          <Pressable
            accessible={false}
            focusable={false}
            onPress={() => inputRef.current?.focus()}
            style={styles.inputContainer}
          >
            <TextInput
              ref={inputRef}
              aria-label="Your answer"
              value={input}
              onChangeText={acceptTypedText}
              onSubmitEditing={() => onCheck(input)}
              submitBehavior="submit"
              maxLength={MAX_INPUT_LENGTH}
              autoFocus
              showSoftInputOnFocus={false}
              contextMenuHidden
              disableKeyboardShortcuts
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              maxFontSizeMultiplier={1.2}
              style={[styles.input, { fontFamily, fontSize, letterSpacing }]}
            />
          </Pressable>
        </SpellingBox>
      </AnswerArea>
      <RoundPanel color={colors.track}>
        <CheckBar
          modeButton={modeButton}
          isDisabled={input.trim() === ''}
          onPress={() => onCheck(input)}
        />
        <DoubleTapGuard>
          <LetterKeyboard prompt={prompt} onKeyPress={pressKey} />
        </DoubleTapGuard>
      </RoundPanel>
    </>
  );
}

const styles = StyleSheet.create({
  inputContainer: { pointerEvents: 'box-only' },
  input: {
    minHeight: layout.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    textAlign: 'center',
  },
});
