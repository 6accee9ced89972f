import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { screenStyles } from '@/components/ui/Screen';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { radii, spacing } from '@/constants/tokens';

type RoundPanelProps = { color?: string; isRounded?: boolean; children: ReactNode };

/** The full-width area at the bottom of a round. */
export function RoundPanel({ color, isRounded, children }: RoundPanelProps) {
  const insets = useSafeAreaInsets();
  const gap = useLayoutMetrics().isShort ? 6 : spacing.md;
  const padding = { paddingTop: isRounded ? gap + 6 : gap, paddingBottom: insets.bottom + gap };
  return (
    <View style={[{ backgroundColor: color }, padding, isRounded && styles.rounded]}>
      <View style={[screenStyles.column, { gap }]}>{children}</View>
    </View>
  );
}

export function CheckBar({
  modeButton,
  ...buttonProps
}: { modeButton: ReactNode } & Partial<ButtonProps> & Pick<ButtonProps, 'onPress'>) {
  const { isShort } = useLayoutMetrics();
  return (
    <Row gap={spacing.sm}>
      {modeButton}
      <Column isFlexible>
        <Button label="Check" icon="check" isSmall={isShort} {...buttonProps} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rounded: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
