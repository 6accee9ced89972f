import { StyleSheet, View } from 'react-native';

import type { PictureName } from '@/constants/pictures';
import { colors, layout, radii, spacing } from '@/constants/tokens';

import { Picture } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Segment<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  picture?: PictureName;
};

type SegmentedControlProps<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The colour of the unselected segments. */
  color?: string;
};

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  color = colors.card,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, { backgroundColor: isSelected ? colors.darkCard : color }]}
          >
            {segment.picture && <Picture name={segment.picture} size={20} />}
            <Text
              variant="label"
              color={isSelected ? colors.textOnDark : colors.textMuted}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', gap: 6 },
  label: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
