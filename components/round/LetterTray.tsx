import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, layout, radii, spacing } from '@/constants/tokens';

import { SpellingText, useFittedFont } from './SpellingText';
import { useRoundSizes } from './useRoundSizes';

/** The width that the tray's border and padding take from its letters. */
export const TRAY_INSET = 2 * (spacing.sm + 2);
export const TRAY_GAP = spacing.xs;

type LetterTrayProps = { isEmpty: boolean; onRemoveLast?: () => void; children: ReactNode };

/** The dashed box that collects tapped or spoken letters. */
export function LetterTray({ isEmpty, onRemoveLast, children }: LetterTrayProps) {
  const minHeight = useRoundSizes().trayHeight;
  return (
    <View style={[styles.tray, { minHeight }]}>
      <View style={styles.letters}>
        {isEmpty ? (
          <Text variant="caption" color={colors.placeholder}>
            Your letters go here
          </Text>
        ) : (
          children
        )}
      </View>
      {onRemoveLast && !isEmpty && (
        <IconButton
          icon="delete"
          label="Remove last letter"
          variant="soft"
          onPress={onRemoveLast}
        />
      )}
    </View>
  );
}

/** Shows an answer that is too long for hexagons. */
export function TrayText({ text }: { text: string }) {
  const font = useFittedFont(text, layout.touchTarget);
  return <SpellingText text={text} style={{ ...font, maxWidth: '100%', textAlign: 'center' }} />;
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primaryTint,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  letters: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: TRAY_GAP,
  },
});
