import uniq from 'lodash/uniq';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/tokens';
import { normalizeAnswer } from '@/domain/answerCheck';
import type { Prompt } from '@/domain/prompt';
import { getCharacterName } from '@/domain/spelling';

import { useRoundSizes } from '../useRoundSizes';

export const BACKSPACE_KEY = 'Backspace';

const KEY_ROWS = [[...'qwertyuiop'], [...'asdfghjkl'], [..."'zxcvbnm-", BACKSPACE_KEY]];

type LetterKeyboardProps = { prompt: Prompt; onKeyPress: (key: string) => void };

/** Numbers need a space, and a letter such as ß or ø has no unaccented key. */
function listExtraKeys(prompt: Prompt): string[] {
  return prompt.kind === 'word' ? uniq(normalizeAnswer(prompt.text).match(/[^a-z'-]/g)) : [' '];
}

/** The app's own keyboard, because a system keyboard would suggest the answer. */
export const LetterKeyboard = memo(function LetterKeyboard({
  prompt,
  onKeyPress,
}: LetterKeyboardProps) {
  const height = useRoundSizes().keyHeight;
  return (
    <View style={styles.keyboard}>
      {[...KEY_ROWS, listExtraKeys(prompt)].map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              label={getCharacterName(key)}
              onPress={() => onKeyPress(key)}
              style={[styles.key, { height }, key === ' ' && styles.spaceKey]}
              pressedStyle={styles.pressedKey}
            >
              <View style={styles.keyFace}>
                <KeyLabel keyName={key} />
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

function KeyLabel({ keyName }: { keyName: string }) {
  if (keyName === BACKSPACE_KEY) return <Icon name="delete" size={20} />;
  return (
    <Text variant={keyName === ' ' ? 'label' : 'spelling'} maxFontSizeMultiplier={1.15}>
      {keyName === ' ' ? 'space' : keyName}
    </Text>
  );
}

const styles = StyleSheet.create({
  keyboard: { marginHorizontal: 2 - spacing.gutter },
  row: { flexDirection: 'row', justifyContent: 'center' },
  key: { width: '10%', paddingHorizontal: 2, paddingTop: 2, paddingBottom: 5 },
  spaceKey: { width: '60%' },
  pressedKey: { opacity: 0.6, transform: [{ translateY: 2 }] },
  keyFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    boxShadow: `0 2px 0 ${colors.border}`,
  },
});
