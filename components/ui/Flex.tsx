import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/tokens';

type FlexProps = ViewProps & {
  gap?: number;
  /** Takes the remaining space along the parent's main axis. */
  isFlexible?: boolean;
};

export function Row({ gap = spacing.md, isFlexible, style, ...props }: FlexProps) {
  return (
    <View
      {...props}
      style={[styles.row, { columnGap: gap }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Column({ gap = 0, isFlexible, style, ...props }: FlexProps) {
  return <View {...props} style={[{ gap }, isFlexible && styles.flexible, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
});
