import { StyleSheet } from 'react-native';

import { colors, layout, radii } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'card' | 'soft' | 'plain';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
};

const PALETTES: Record<IconButtonVariant, { background: string; icon: string }> = {
  card: { background: colors.card, icon: colors.text },
  soft: { background: colors.primary.soft, icon: colors.primary.text },
  plain: { background: colors.transparent, icon: colors.textMuted },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled,
}: IconButtonProps) {
  const palette = PALETTES[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: palette.background },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={palette.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
});
