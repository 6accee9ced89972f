import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';

import { Touchable } from './Touchable';

type CardProps = { color?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ color = colors.card, style, children }: CardProps) {
  return <View style={[styles.card, { backgroundColor: color }, style]}>{children}</View>;
}

type TouchableCardProps = CardProps & { label: string; onPress: () => void };

export function TouchableCard({ color = colors.card, style, ...props }: TouchableCardProps) {
  return <Touchable {...props} style={[styles.card, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
