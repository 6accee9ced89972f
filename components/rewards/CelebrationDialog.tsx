import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import type { PhraseName } from '@/components/audio/sounds';
import { Otto } from '@/components/mascot/Otto';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Confetti } from '@/components/ui/motion/Confetti';
import { PulseView } from '@/components/ui/motion/PulseView';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { LEVELS } from '@/data/levels';
import { WORLDS } from '@/data/worlds';
import type { Celebration } from '@/domain/celebration';
import { celebrationSeen } from '@/store/events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPendingCelebration } from '@/store/selectors/rewards';

import { Emblem, RANK_EMBLEMS, type EmblemDesign } from './Emblem';

type CelebrationContent = {
  heading: string;
  title: string;
  message: string;
  emblem: EmblemDesign;
  phrase: PhraseName;
};

function describeCelebration(celebration: Celebration): CelebrationContent {
  switch (celebration.kind) {
    case 'rank':
      return {
        heading: 'New rank',
        title: celebration.rank.name,
        message: `You have collected ${celebration.rank.minHoney.toLocaleString('en-US')} honey. The whole hive is proud!`,
        emblem: RANK_EMBLEMS[celebration.rank.name],
        phrase: 'newRank',
      };
    case 'level':
      return {
        heading: 'Level up',
        title: `Level ${celebration.level}`,
        message: 'Three great days in a row. New words are waiting!',
        emblem: { picture: LEVELS[celebration.level - 1]?.picture ?? 'ladder', tone: 'primary' },
        phrase: 'newLevel',
      };
    case 'world': {
      const { name, finaleMessage, picture } = WORLDS[celebration.worldId];
      return {
        heading: 'Adventure complete',
        title: name,
        message: finaleMessage,
        emblem: { picture, tone: 'rank' },
        phrase: 'worldDone',
      };
    }
  }
}

/** Shows each pending celebration in turn. */
export function CelebrationDialog() {
  const dispatch = useAppDispatch();
  const celebration = useAppSelector(selectPendingCelebration);
  const isFocused = useIsFocused();
  if (!celebration || !isFocused) return null;

  const dismissCelebration = () => dispatch(celebrationSeen(celebration));
  return (
    <Overlay placement="center" onClose={dismissCelebration}>
      <CelebrationMessage celebration={celebration} onDismiss={dismissCelebration} />
    </Overlay>
  );
}

type CelebrationMessageProps = { celebration: Celebration; onDismiss: () => void };

function CelebrationMessage({ celebration, onDismiss }: CelebrationMessageProps) {
  const { heading, title, message, emblem, phrase } = describeCelebration(celebration);
  useSpokenPhrase(phrase, 'reward');

  return (
    <>
      <Row gap={0} style={styles.artwork}>
        <Otto pose="cheering" size={140} />
        <PulseView maxScale={1.07}>
          <Emblem {...emblem} width={96} />
        </PulseView>
      </Row>
      <Column gap={spacing.xs}>
        <Text variant="overline" color={colors.rank.text} isCentered>
          {heading}
        </Text>
        <Text variant="display" role="heading" isCentered>
          {title}
        </Text>
        <Text color={colors.textMuted} isCentered>
          {message}
        </Text>
      </Column>
      <Button label="Yay!" icon="thumbs-up" onPress={onDismiss} />
      <Confetti key={title} />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { justifyContent: 'center' },
});
