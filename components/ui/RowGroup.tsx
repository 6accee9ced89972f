import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap={6}>
      {title !== undefined && (
        <Text variant="overline" color={colors.textMuted} role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </View>
    </Column>
  );
}

type RowLabelProps = { icon: IconName; title: string; description?: string };

function RowLabel({ icon, title, description }: RowLabelProps) {
  return (
    <>
      <Icon name={icon} size={20} color={colors.primary.solid} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="small" color={colors.textMuted}>
            {description}
          </Text>
        )}
      </Column>
    </>
  );
}

type SwitchRowProps = RowLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ isOn, onChange, description, ...labelProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={labelProps.title}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      pressedStyle={styles.pressed}
    >
      <View style={styles.row}>
        <RowLabel {...labelProps} />
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </View>
      {description !== undefined && (
        <Text variant="small" color={colors.textMuted} style={styles.switchDescription}>
          {description}
        </Text>
      )}
    </Touchable>
  );
}

type ValueRowProps = RowLabelProps & { value?: string; onPress: () => void };

export function ValueRow({ value, onPress, ...labelProps }: ValueRowProps) {
  return (
    <Touchable
      label={value ? `${labelProps.title}, ${value}` : labelProps.title}
      accessibilityHint={labelProps.description}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <Text variant="caption" color={colors.textMuted} style={styles.value}>
          {value}
        </Text>
      )}
      <Icon name="chevron-right" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
  group: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.track },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.primary.soft },
  switchDescription: {
    marginTop: -spacing.sm,
    marginRight: spacing.lg,
    marginBottom: spacing.md,
    marginLeft: 48,
  },
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary.solid },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.card },
  value: { maxWidth: '45%', textAlign: 'right' },
});
