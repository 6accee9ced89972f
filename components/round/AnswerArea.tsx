import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { screenStyles } from '@/components/ui/Screen';

type AnswerAreaProps = { minHeight?: number; children: ReactNode };

/** The space between the prompt and the bottom panel. Below `minHeight`, the prompt scrolls instead. */
export function AnswerArea({ minHeight = 62, children }: AnswerAreaProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={[styles.area, { minHeight }]}
      contentContainerStyle={[screenStyles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1, gap: 6, paddingVertical: 6 },
});
