import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { durations } from '@/constants/tokens';

/** Wraps controls that replace a button, so that they ignore the second tap of a double tap. */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const [isTappable, setIsTappable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTappable(true), durations.doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} collapsable={false} style={[style, !isTappable && styles.untappable]} />;
}

const styles = StyleSheet.create({
  untappable: { pointerEvents: 'none' },
});
