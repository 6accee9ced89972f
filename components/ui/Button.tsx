import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, layout, radii, spacing } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'honey' | 'correct' | 'miss' | 'soft' | 'muted' | 'link';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const PALETTES: Record<ButtonVariant, { face: string; edge: string; text: string }> = {
  primary: { face: colors.primary.solid, edge: colors.primary.edge, text: colors.textOnDark },
  honey: { face: colors.honey.solid, edge: colors.honey.edge, text: colors.text },
  correct: { face: colors.correct.text, edge: colors.correct.edge, text: colors.textOnDark },
  miss: { face: colors.miss.solid, edge: colors.miss.edge, text: colors.textOnDark },
  soft: { face: colors.primary.soft, edge: colors.primaryTint, text: colors.primary.text },
  muted: { face: colors.border, edge: colors.border, text: colors.textMuted },
  link: { face: colors.transparent, edge: colors.transparent, text: colors.primary.text },
};

const SMALL_EDGE_HEIGHT = 3;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const palette = PALETTES[isDisabled ? 'muted' : variant];
  const edgeHeight = isSmall ? SMALL_EDGE_HEIGHT : layout.buttonEdge;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        {
          backgroundColor: palette.face,
          marginBottom: edgeHeight,
          boxShadow: `0 ${edgeHeight}px 0 ${palette.edge}`,
        },
        style,
      ]}
      pressedStyle={{
        transform: [{ translateY: edgeHeight - 1 }],
        boxShadow: `0 1px 0 ${palette.edge}`,
      }}
    >
      {isLoading && <ActivityIndicator color={palette.text} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 22} color={palette.text} />}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={palette.text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: layout.buttonHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  small: { gap: 6, minHeight: layout.touchTarget, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
