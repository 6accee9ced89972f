import { router } from 'expo-router';

import { Otto } from '@/components/mascot/Otto';
import { useStartRound } from '@/components/round/useStartRound';
import { TouchableCard } from '@/components/ui/Card';
import { CardGrid } from '@/components/ui/CardGrid';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HoneyPill } from '@/components/ui/StatPill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { getLevelWords } from '@/data/builtInWords';
import { LEVELS } from '@/data/levels';
import { WORD_PACKS, type WordPack } from '@/data/wordPacks';
import { formatCount } from '@/domain/format';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors/base';
import { selectMostMissedWords } from '@/store/selectors/review';

import { NumberShortcuts } from './ShortcutCard';
import { WordSetCard } from './WordSetCard';

function describePackLevels({ words }: WordPack): string {
  const levels = words.map((word) => word.level);
  const [lowest, highest] = [Math.min(...levels), Math.max(...levels)];
  return lowest === highest ? `Level ${lowest}` : `Levels ${lowest}–${highest}`;
}

export function PracticeScreen() {
  const startRound = useStartRound();
  const profile = useAppSelector(selectProfile);
  return (
    <Screen
      header={<ScreenHeader title="Practice" trailing={<HoneyPill value={profile.honey} />} />}
      hasBottomInset={false}
    >
      <CoachFocusCard />
      <NumberShortcuts />
      <SectionHeader title="Levels" detail={`You're on level ${profile.level}`} />
      <CardGrid>
        {LEVELS.map(({ level, name, picture }) => (
          <WordSetCard
            key={level}
            title={`Level ${level}`}
            subtitle={name}
            picture={picture}
            words={getLevelWords(level)}
            isCurrent={level === profile.level}
            onPress={() => startRound({ kind: 'level', level })}
          />
        ))}
      </CardGrid>
      <SectionHeader title="Word packs" />
      <CardGrid>
        {WORD_PACKS.map((pack) => (
          <WordSetCard
            key={pack.id}
            title={pack.name}
            subtitle={describePackLevels(pack)}
            picture={pack.picture}
            words={pack.words}
            onPress={() => startRound({ kind: 'pack', pack })}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}

function CoachFocusCard() {
  const wordCount = useAppSelector(selectMostMissedWords).length;
  const subtitle =
    wordCount > 0 ? `Beat your ${formatCount(wordCount, 'trickiest word')}` : 'No tricky words yet';
  return (
    <TouchableCard
      label={`Coach focus, ${subtitle}`}
      color={colors.darkCard}
      onPress={() => router.navigate('/coach-focus')}
    >
      <Row gap={spacing.sm}>
        <Otto pose={wordCount > 0 ? 'greeting' : 'sleeping'} size={84} />
        <Column isFlexible gap={2}>
          <Text variant="subheading" color={colors.textOnDark}>
            Coach focus
          </Text>
          <Text variant="caption" color={colors.textOnDarkMuted}>
            {subtitle}
          </Text>
        </Column>
        <Icon name="chevron-right" color={colors.textOnDark} />
      </Row>
    </TouchableCard>
  );
}
