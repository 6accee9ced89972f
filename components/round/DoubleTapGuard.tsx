import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Wraps controls that replace a button, so that they ignore the second tap of a double tap. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isTappable, setIsTappable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTappable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={!isTappable && styles.untappable}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  untappable: { pointerEvents: 'none' },
});
