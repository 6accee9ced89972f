import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '@/constants/tokens';

import { SpringUpView } from './motion/SpringUpView';

type OverlayProps = { placement: 'bottom' | 'center'; onClose: () => void; children: ReactNode };

/** The modal surface under sheets and dialogs. It is visible while it is mounted. */
export function Overlay({ placement, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isSheet = placement === 'bottom';
  const bottomPadding = { paddingBottom: insets.bottom + spacing.gutter };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, !isSheet && styles.centered, { paddingTop: insets.top + spacing.md }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SpringUpView style={[styles.surface, isSheet ? styles.sheet : styles.dialog]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onAccessibilityEscape={onClose}
            contentContainerStyle={[styles.content, isSheet && bottomPadding]}
          >
            {children}
          </ScrollView>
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
