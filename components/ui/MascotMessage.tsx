import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Otto } from '@/components/mascot/Otto';
import type { OttoPose } from '@/components/mascot/poses';
import { colors, spacing } from '@/constants/tokens';

import { Column } from './Flex';
import { Hexagon } from './Hexagon';
import { Text } from './Text';
import { useLayoutMetrics } from './useLayoutMetrics';

type MascotMessageProps = { pose: OttoPose; title: string; message: string; isSmall?: boolean };

/** Otto on a honey hexagon, above a title and one sentence. */
export function MascotMessage({ pose, title, message, isSmall }: MascotMessageProps) {
  const { isShort } = useLayoutMetrics();
  const isCompact = isSmall || isShort;
  const size = isCompact ? 124 : 190;
  return (
    <Column gap={spacing.xs} style={styles.message}>
      <Hexagon width={size * 0.88} color={colors.honey.soft}>
        <Otto pose={pose} size={size} />
      </Hexagon>
      <Text
        variant={isCompact ? 'heading' : 'display'}
        role="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} color={colors.textMuted} isCentered>
        {message}
      </Text>
    </Column>
  );
}

/** A mascot message that fills the free space, with the next action as `children`. */
export function EmptyState({ children, ...props }: MascotMessageProps & { children?: ReactNode }) {
  return (
    <View style={styles.emptyState}>
      <MascotMessage {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center' },
  title: { marginTop: spacing.xs },
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
