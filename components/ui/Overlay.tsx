import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '@/constants/tokens';

import { DoubleTapGuard } from './DoubleTapGuard';
import { FormScrollView } from './FormScrollView';
import { SpringUpView } from './motion/SpringUpView';
import { useIsFirstOverlay } from './OverlayQueueProvider';

type OverlayProps = { placement: 'bottom' | 'center'; onClose: () => void; children: ReactNode };

/** The modal surface under sheets and dialogs. Mounted overlays are visible one at a time. */
export function Overlay({ placement, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isSheet = placement === 'bottom';
  const bottomPadding = { paddingBottom: insets.bottom + spacing.gutter };
  const isFirstOverlay = useIsFirstOverlay();
  // The recovery screen has no navigator above it.
  const navigation = use(NavigationContext);

  // A modal is its own window, and would stay above a screen that a deep link opens.
  const handleBlur = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  // `KeyboardAvoidingView` does not react to a keyboard that was open before it mounted.
  useEffect(() => {
    if (isFirstOverlay && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isFirstOverlay]);

  if (!isFirstOverlay) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, !isSheet && styles.centered, { paddingTop: insets.top + spacing.md }]}
      >
        <DoubleTapGuard style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </DoubleTapGuard>
        <SpringUpView style={[styles.surface, isSheet ? styles.sheet : styles.dialog]}>
          <FormScrollView
            bounces={false}
            onAccessibilityEscape={onClose}
            contentContainerStyle={[styles.content, isSheet && bottomPadding]}
          >
            {children}
          </FormScrollView>
        </SpringUpView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  surface: { flexShrink: 1, width: '100%', backgroundColor: colors.card, overflow: 'hidden' },
  sheet: {
    maxWidth: layout.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: { maxWidth: 400, marginBottom: spacing.xl, borderRadius: radii.sheet },
  content: { gap: spacing.md, padding: spacing.gutter },
});
