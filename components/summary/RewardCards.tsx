import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { HoneyHexagon } from '@/components/ui/Hexagon';
import { FadeInView } from '@/components/ui/motion/FadeInView';
import { PulseView } from '@/components/ui/motion/PulseView';
import { useCountUp } from '@/components/ui/motion/useCountUp';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import type { BadgeDefinition } from '@/data/badges';
import { getRankProgress } from '@/domain/ranks';
import { useAppSelector } from '@/store/hooks';
import { selectHoney } from '@/store/selectors/base';

export function HoneyCard({ earnedHoney }: { earnedHoney: number }) {
  const rankProgress = getRankProgress(useAppSelector(selectHoney));
  const displayedHoney = useCountUp(earnedHoney);
  return (
    <Card>
      <Row>
        <Picture name="honeyPot" size={48} />
        <Column isFlexible gap={6}>
          <Row style={styles.honeyLabels}>
            <Text
              variant="subheading"
              color={colors.honey.text}
              aria-label={`${earnedHoney} honey earned`}
            >
              +{displayedHoney} honey
            </Text>
            <Text variant="small" color={colors.textMuted}>
              {rankProgress.description}
            </Text>
          </Row>
          <ProgressBar value={rankProgress.fraction} color={colors.honeyDeep} />
        </Column>
      </Row>
    </Card>
  );
}

export function NewBadgeCard({ badge }: { badge: BadgeDefinition }) {
  return (
    <FadeInView>
      <Card color={colors.rank.solid} style={styles.badgeCard}>
        <Row>
          <PulseView maxScale={1.08}>
            <HoneyHexagon width={48}>
              <Picture name={badge.picture} size={30} />
            </HoneyHexagon>
          </PulseView>
          <Column isFlexible>
            <Text variant="overline" color={colors.textOnDark}>
              New badge
            </Text>
            <Text variant="subheading" color={colors.textOnDark}>
              {badge.name}
            </Text>
          </Column>
        </Row>
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  honeyLabels: { flexWrap: 'wrap', justifyContent: 'space-between' },
  badgeCard: { paddingVertical: spacing.md },
});
