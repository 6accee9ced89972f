import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Flex';
import { screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { HoneyPill } from '@/components/ui/StatPill';
import { colors, spacing } from '@/constants/tokens';
import { WORLD_SCENES } from '@/constants/worldScenes';
import { WORLDS } from '@/data/worlds';
import { worldIdSchema, type WorldId } from '@/domain/adventure';
import { FREE_WORLD_ID, isWorldLocked } from '@/domain/freeLimits';
import { useAppSelector } from '@/store/hooks';
import { selectHoney } from '@/store/selectors/base';
import { selectIsPremium } from '@/store/selectors/premium';

import { WorldMap } from './WorldMap';

export function AdventuresScreen() {
  const worldId = worldIdSchema.catch(FREE_WORLD_ID).parse(useLocalSearchParams().world);
  const honey = useAppSelector(selectHoney);
  const isPremium = useAppSelector(selectIsPremium);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isDark } = WORLD_SCENES[worldId];

  const segments = Object.values(WORLDS).map<Segment<WorldId>>(({ id, name }) =>
    isWorldLocked(id, isPremium)
      ? { value: id, label: name, accessibilityLabel: `${name}, Premium`, picture: 'crown' }
      : { value: id, label: name },
  );

  return (
    <View style={styles.screen}>
      {isDark && isFocused && <StatusBar style="light" />}
      <WorldMap key={worldId} worldId={worldId} />
      <Column
        gap={spacing.sm}
        style={[screenStyles.column, { paddingTop: insets.top + spacing.sm }]}
      >
        <ScreenHeader
          title="Adventures"
          titleColor={isDark ? colors.textOnDark : colors.text}
          trailing={<HoneyPill value={honey} />}
        />
        <SegmentedControl
          label="World"
          segments={segments}
          value={worldId}
          onChange={(world) => router.setParams({ world })}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
