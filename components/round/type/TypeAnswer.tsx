import { useCallback, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { colors, layout } from '@/constants/tokens';

import { AnswerArea } from '../AnswerArea';
import type { AnswerAreaProps } from '../answerModes';
import { CheckBar, RoundPanel } from '../RoundPanel';
import { SpellingBox, useFittedFont } from '../SpellingText';
import { BACKSPACE_KEY, LetterKeyboard } from './LetterKeyboard';

/** The same for every word, so that it does not reveal the length. */
const MAX_INPUT_LENGTH = 40;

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
    setInput((text) => (typedText.length > text.length + 1 ? text : typedText));
  }

  return (
    <>
      <AnswerArea>
        <SpellingBox borderColor={colors.primary.solid}>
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
        </SpellingBox>
      </AnswerArea>
      <RoundPanel color={colors.track}>
        <CheckBar
          modeButton={modeButton}
          isDisabled={input.trim() === ''}
          onPress={() => onCheck(input)}
        />
        <LetterKeyboard prompt={prompt} onKeyPress={pressKey} />
      </RoundPanel>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    textAlign: 'center',
  },
});
