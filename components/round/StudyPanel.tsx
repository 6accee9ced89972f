import { StyleSheet } from 'react-native';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { Button } from '@/components/ui/Button';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/tokens';
import type { Prompt } from '@/domain/prompt';

import { AnswerArea } from './AnswerArea';
import { RoundPanel } from './RoundPanel';
import { BoxedSpelling } from './SpellingText';
import { listStudySounds } from './stepSounds';

export function StudyPanel({ prompt, onCover }: { prompt: Prompt; onCover: () => void }) {
  const narrator = useNarrator();
  return (
    <>
      <AnswerArea>
        <Column gap={spacing.md} style={styles.card}>
          <Text variant="overline" color={colors.honey.text} isCentered>
            Say each letter with Otto
          </Text>
          <BoxedSpelling text={prompt.text} />
          <Button
            label="Spell it for me"
            icon="volume-2"
            variant="honey"
            isSmall
            onPress={() => narrator.play(listStudySounds(prompt))}
            style={styles.button}
          />
        </Column>
      </AnswerArea>
      <RoundPanel>
        <ContinueButton label="Cover it and spell" icon="eye-off" onPress={onCover} />
      </RoundPanel>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.honey.soft,
  },
  button: { alignSelf: 'center', paddingHorizontal: spacing.gutter },
});
