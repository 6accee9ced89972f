import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { screenStyles } from '@/components/ui/Screen';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { radii, spacing } from '@/constants/tokens';

export const DOUBLE_TAP_INTERVAL_MS = 350;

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

/** Appears where the previous button was, so it lets the second tap of a double tap pass. */
export function ContinueButton(props: ButtonProps) {
  const { isShort } = useLayoutMetrics();
  const [isTappable, setIsTappable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTappable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={!isTappable && styles.untappable}>
      <Button isSmall={isShort} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  untappable: { pointerEvents: 'none' },
});
