import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Hexagon } from '@/components/ui/Hexagon';
import { LabeledProgress } from '@/components/ui/LabeledProgress';
import { Picture } from '@/components/ui/Picture';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectBadges, type BadgeStatus } from '@/store/selectors/rewards';

import { Emblem } from './Emblem';

export function BadgeGrid() {
  const badges = useAppSelector(selectBadges);
  const [openBadge, setOpenBadge] = useState<BadgeStatus>();
  const earnedCount = badges.filter((badge) => badge.isEarned).length;
  return (
    <Card>
      <SectionHeader
        title={`${earnedCount} of ${badges.length} earned`}
        detail="Tap one to see how"
      />
      <Grid columnCount={3}>
        {badges.map((badge) => (
          <Touchable
            key={badge.id}
            label={`${badge.name}, ${badge.isEarned ? 'earned' : 'locked'}`}
            onPress={() => setOpenBadge(badge)}
            style={styles.centered}
          >
            <BadgeEmblem badge={badge} width={68} />
            <Text
              variant="small"
              color={badge.isEarned ? colors.text : colors.textMuted}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {badge.name}
            </Text>
          </Touchable>
        ))}
      </Grid>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(undefined)} />}
    </Card>
  );
}

function BadgeEmblem({ badge, width }: { badge: BadgeStatus; width: number }) {
  if (badge.isEarned) return <Emblem picture={badge.picture} tone="honey" width={width} />;
  return (
    <Hexagon width={width} edgeColor={colors.border}>
      <Picture name={badge.picture} size={width * 0.56} style={styles.lockedPicture} />
    </Hexagon>
  );
}

function BadgeSheet({ badge, onClose }: { badge: BadgeStatus; onClose: () => void }) {
  const progress = badge.isEarned ? badge.target : badge.progress;
  return (
    <BottomSheet title={badge.name} onClose={onClose}>
      <Column style={styles.centered}>
        <BadgeEmblem badge={badge} width={120} />
      </Column>
      <Text variant="button" isCentered>
        {badge.requirement}
      </Text>
      <LabeledProgress
        label={badge.isEarned ? 'Earned!' : 'So far'}
        valueText={`${progress} / ${badge.target}`}
        value={progress / badge.target}
        color={badge.isEarned ? colors.correct.solid : colors.honeyDeep}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: spacing.xs },
  lockedPicture: { opacity: 0.35 },
});
