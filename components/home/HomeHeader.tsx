import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarImage } from '@/components/family/AvatarImage';
import { ProfileSwitchSheet } from '@/components/family/ProfileSwitchSheet';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { HoneyPill, StatPill } from '@/components/ui/StatPill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors, layout, spacing } from '@/constants/tokens';
import { getDisplayName } from '@/domain/profileIndex';
import { getRank } from '@/domain/ranks';
import { useAppSelector } from '@/store/hooks';
import { selectActiveIdentity, selectHoney } from '@/store/selectors/base';
import { selectDailyWordStreak } from '@/store/selectors/rewards';

/** A longer name leaves no room for the greeting. */
const MAX_GREETED_NAME_LENGTH = 5;

export function HomeHeader() {
  const identity = useAppSelector(selectActiveIdentity);
  const honey = useAppSelector(selectHoney);
  const streak = useAppSelector(selectDailyWordStreak);
  const { isNarrow } = useLayoutMetrics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!identity) return null;

  const name = getDisplayName(identity);
  return (
    <Row gap={6}>
      <Touchable
        label={`${name}, switch child`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.identity}
      >
        <AvatarImage avatar={identity.avatar} size={layout.touchTarget} />
        <Column isFlexible>
          <Text variant="small" color={colors.textMuted} numberOfLines={1}>
            {getRank(honey).name}
          </Text>
          <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
            {name.length > MAX_GREETED_NAME_LENGTH ? name : `Hi, ${name}!`}
          </Text>
        </Column>
      </Touchable>
      <HoneyPill value={honey} />
      {!isNarrow && <StatPill picture="fire" value={streak} label="day streak" tone="streak" />}
      <IconButton
        icon="lock"
        label="Parent view and settings"
        onPress={() => router.navigate('/parent')}
      />
      {isSheetOpen && <ProfileSwitchSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
