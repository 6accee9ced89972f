import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { findHint, listPromptSounds, type SpokenText } from '@/components/audio/sounds';
import { Row } from '@/components/ui/Flex';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import type { PictureName } from '@/constants/pictures';
import { colors, layout, radii, spacing } from '@/constants/tokens';
import type { Prompt } from '@/domain/prompt';
import { chooseLabel, maskWord } from '@/domain/wordMask';

import { useRoundSizes } from './useRoundSizes';

export function HintButtons({ prompt }: { prompt: Prompt }) {
  const narrator = useNarrator();
  const [hintText, setHintText] = useState<string>();
  const definition = findHint(prompt, 'definition');
  const sentence = findHint(prompt, 'sentence');

  function showHint(hint: SpokenText): void {
    setHintText(maskWord(hint.text, prompt.text));
    narrator.play([hint.sound]);
  }

  return (
    <>
      <Row gap={6}>
        <HintButton
          label={chooseLabel('Slowly', 'Half speed', prompt.text)}
          picture="turtle"
          onPress={() => narrator.play(listPromptSounds(prompt, true))}
        />
        {definition && (
          <HintButton
            label={chooseLabel('Meaning', 'Definition', prompt.text)}
            picture="openBook"
            onPress={() => showHint(definition)}
          />
        )}
        {sentence && (
          <HintButton
            label={chooseLabel('Sentence', 'Example', prompt.text)}
            picture="speechBubble"
            onPress={() => showHint(sentence)}
          />
        )}
      </Row>
      {hintText !== undefined && (
        <Text variant="caption" color={colors.textMuted} isCentered>
          {hintText}
        </Text>
      )}
    </>
  );
}

function HintButton({
  label,
  picture,
  onPress,
}: {
  label: string;
  picture: PictureName;
  onPress: () => void;
}) {
  const { isShort } = useLayoutMetrics();
  const sizes = useRoundSizes();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, !isShort && styles.tallButton]}
    >
      <Picture name={picture} size={sizes.hintPicture} />
      <Text variant={isShort ? 'tab' : 'label'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
  tallButton: { paddingVertical: spacing.sm },
});
