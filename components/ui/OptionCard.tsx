import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { PictureName } from '@/constants/pictures';
import { colors, layout, radii, spacing } from '@/constants/tokens';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

type OptionTileProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A selectable surface with centred content. */
export function OptionTile({ isSelected, role = 'radio', style, ...props }: OptionTileProps) {
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
    />
  );
}

type OptionCardProps = Pick<OptionTileProps, 'isSelected' | 'onPress'> & {
  title: string;
  subtitle: string;
  picture?: PictureName;
  trailing?: ReactNode;
};

/** One full-width choice of a radio group. */
export function OptionCard({
  title,
  subtitle,
  picture,
  trailing,
  isSelected,
  onPress,
}: OptionCardProps) {
  return (
    <OptionTile
      label={`${title}, ${subtitle}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      {picture && <Picture name={picture} size={40} />}
      <Column isFlexible>
        <Text variant="button">{title}</Text>
        <Text variant="small" color={colors.textMuted}>
          {subtitle}
        </Text>
      </Column>
      {trailing}
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? colors.primary.solid : colors.controlOff}
      />
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.track,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary.solid, backgroundColor: colors.primary.soft },
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
});
