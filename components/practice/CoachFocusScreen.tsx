import { SpellingText } from '@/components/round/SpellingText';
import { useStartRound } from '@/components/round/useStartRound';
import { navigateBack } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hexagon } from '@/components/ui/Hexagon';
import { EmptyState } from '@/components/ui/MascotMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectMostMissedWords } from '@/store/selectors/review';

export function CoachFocusScreen() {
  const startRound = useStartRound('replace');
  const words = useAppSelector(selectMostMissedWords);
  const header = <ScreenHeader title="Coach focus" onBack={navigateBack} />;

  if (words.length === 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button label="Let's spell" icon="play" onPress={() => startRound({ kind: 'daily' })} />
        }
      >
        <EmptyState
          pose="sleeping"
          title="No tricky words yet"
          message="When you miss a word, Otto keeps it here for another try."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Start" icon="play" onPress={() => startRound({ kind: 'focus' })} />}
    >
      <EmptyState
        pose="greeting"
        title="Your tricky words"
        message="Take a good look, then beat them one by one."
      />
      <Card>
        {words.map(({ word }, index) => (
          <Row key={word.text} accessible aria-label={`Tricky word ${index + 1}: ${word.text}`}>
            <Hexagon width={32} color={colors.honey.soft}>
              <Text variant="label" color={colors.honey.text} allowFontScaling={false}>
                {index + 1}
              </Text>
            </Hexagon>
            <Column isFlexible>
              <SpellingText text={word.text} />
            </Column>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
