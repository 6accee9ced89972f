import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, spacing } from '@/constants/tokens';

import { FocusedStoreProvider } from './FocusedStoreProvider';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'practice', label: 'Practice', icon: 'play-circle' },
  { routeName: 'lists', label: 'Lists', icon: 'list' },
  { routeName: 'adventures', label: 'Adventures', icon: 'map' },
  { routeName: 'badges', label: 'Badges', icon: 'award' },
];

export function TabLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? colors.primary.solid : colors.textMuted;
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} />
              <Text
                variant="tab"
                color={color}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    paddingHorizontal: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: layout.touchTarget,
    minHeight: 58,
  },
});
