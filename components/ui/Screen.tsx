import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, spacing } from '@/constants/tokens';

import { FormScrollView } from './FormScrollView';

type ScreenProps = {
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False when the content scrolls itself; it then applies `screenStyles.content`. */
  isScrollable?: boolean;
  /** False when a tab bar or a panel below the content covers the bottom inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

/** Owns the safe-area insets, scrolling, keyboard avoidance and the maximum content width. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasBottomInset = true,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, safeArea]}>
        {header && <View style={[screenStyles.column, styles.header]}>{header}</View>}
        {isScrollable ? (
          <FormScrollView contentContainerStyle={screenStyles.content}>{children}</FormScrollView>
        ) : (
          children
        )}
        {footer && <View style={[screenStyles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const column = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: layout.maxContentWidth,
  paddingHorizontal: spacing.gutter,
} as const;

export const screenStyles = StyleSheet.create({
  column,
  content: {
    ...column,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
